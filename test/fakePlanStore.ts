import { createICloudPlanStore } from '@/services/iCloud/createICloudPlanStore';
import { createPlanImageService } from '@/services/planImages/createPlanImageService';

import { createFakeICloud } from '../dev/plans/fakeICloud';
import { createFakeImageDevice } from '../dev/plans/fakeImageDevice';

/**
 * Returns one device's real `planStore` and `planImages` over in-memory stand-ins. Devices that share
 * iCloud sync with each other; `iCloudDevice` has the offline and account switches.
 */
export function createFakePlanStore(iCloud = createFakeICloud()) {
  const fakeImages = createFakeImageDevice();
  const iCloudDevice = iCloud.addDevice(fakeImages.files);
  return {
    planStore: createICloudPlanStore(iCloudDevice.iCloudModule),
    planImages: createPlanImageService(fakeImages.device),
    iCloud,
    iCloudDevice,
    fakeImages,
  };
}
