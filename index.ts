import { registerRootComponent } from 'expo';
import { createMMKV } from 'react-native-mmkv';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createApp } from '@/createApp';
import { createHomeKitGateway } from '@/services/homeKit/createHomeKitGateway';
import { createICloudPlanStore } from '@/services/iCloud/createICloudPlanStore';
import { createPlanImageService } from '@/services/planImages/createPlanImageService';
import { phoneImageDevice } from '@/services/planImages/phoneImageDevice';
import { phoneSystemService } from '@/services/system/phoneSystemService';
import { phoneWidgetService } from '@/services/widgets/phoneWidgetService';

import { homeKitModule } from './modules/home-kit';
import { iCloudModule } from './modules/icloud-store';

registerRootComponent(
  createApp({
    homeGateway: createHomeKitGateway(homeKitModule),
    planStore: createICloudPlanStore(iCloudModule),
    planImages: createPlanImageService(phoneImageDevice),
    storage: createMMKV(),
    system: phoneSystemService,
    widgets: phoneWidgetService,
    SafeAreaProvider,
  }),
);
