import { mapValues, noop } from 'es-toolkit';

import { createICloudPlanStore } from '@/services/iCloud/createICloudPlanStore';
import { createHomeState } from '@/state/createHomeState';
import { createLiveState } from '@/state/createLiveState';
import { createSettingsState } from '@/state/createSettingsState';
import { createTimelineState } from '@/state/createTimelineState';
import { createPlanState } from '@/state/plans/createPlanState';

import { createLight } from '../../dev/fixtures/accessories';
import { createHome } from '../../dev/fixtures/homes';
import { createTestServices } from '../createTestServices';
import { reidentifyHome } from './reidentifyHome';

export const SAMPLE_HOUSE = { source: 'sampleHouse', width: 800, height: 900 };
export const CENTER = { x: 0.5, y: 0.5 };

export const lamp = createLight('Lamp', { serialNumber: 'SERIAL-1' });
export const pendant = createLight('Pendant', { serialNumber: 'SERIAL-2', room: 'Kitchen' });

export const waitForSync = () => jest.advanceTimersByTimeAsync(2000);

/** Returns a module whose calls never settle once signal has aborted, as in a terminated process. */
function bindToProcess(iCloudModule, signal) {
  return mapValues(
    iCloudModule,
    (_method, name) =>
      (...parameters) =>
        signal.aborted ? new Promise(noop) : iCloudModule[name](...parameters),
  );
}

/** Returns a device that runs the plan state. Its HomeKit identifiers derive from name. */
export function createPlanDevice({
  name = 'iPhone',
  iCloud,
  accessories = [lamp, pendant],
  homes = [createHome({ accessories })],
} = {}) {
  const reidentifyHomes = (sources) => sources.map((home) => reidentifyHome(home, name));
  let process = new AbortController();

  const device = {
    ...createTestServices({ homes: reidentifyHomes(homes), iCloud }),

    restartApp() {
      process.abort();
      process = new AbortController();
      const iCloudModule = bindToProcess(device.iCloudDevice.iCloudModule, process.signal);
      const planStore = createICloudPlanStore(iCloudModule);
      const services = { ...device.services, planStore };
      device.home = createHomeState(services, createSettingsState(services.storage));
      device.live = createLiveState(
        services,
        device.home,
        createTimelineState(services, device.home),
      );
      device.plans = createPlanState(services, { home: device.home, live: device.live });
      void device.home.loadHome();
    },

    setHomes: (newHomes) => device.fakeHome.setHomes(reidentifyHomes(newHomes)),
    setAccessories: (items) => device.setHomes([createHome({ accessories: items })]),
    getPlans: () => device.plans.store.getState().plans,
    getPlanNames: () => device.getPlans().map((plan) => plan.name),
    getSyncState: () => device.plans.store.getState().syncState,
    getEndpoints: () => device.home.store.getState().snapshot.endpoints,

    getEndpointId: (endpointName, index = 0) =>
      device.getEndpoints().filter((item) => item.name === endpointName && item.kind !== 'other')[
        index
      ].id,

    /** Returns the first plan's markers as `[endpoint name or status, x, y]`. */
    getMarkers: () =>
      device
        .getPlans()[0]
        .markers.map(({ endpointId, status, x, y }) => [
          endpointId ? device.getEndpoints().find(({ id }) => id === endpointId).name : status,
          x,
          y,
        ]),

    async importPhoto() {
      const { file } = await device.plans.pickFile('library');
      return (await device.plans.importFile(file)).image;
    },

    addSamplePlan: async (planName = 'Ground floor') =>
      (await device.plans.addPlan(planName, SAMPLE_HOUSE)).planId,

    addPhotoPlan: async (planName = 'Ground floor') =>
      (await device.plans.addPlan(planName, await device.importPhoto())).planId,

    placeMarker: (planId, endpointName, position = CENTER) =>
      device.plans.placeMarker(planId, device.getEndpointId(endpointName), position).markerId,
  };

  device.restartApp();
  return device;
}

/** Returns a device whose home has loaded and whose first sync has ended. */
export async function launchDevice(options) {
  const device = createPlanDevice(options);
  await waitForSync();
  return device;
}

/** Returns two devices of one account that both have a photo plan. */
export async function launchSyncedDevices(options) {
  const phone = await launchDevice(options);
  const planId = await phone.addPhotoPlan();
  const tablet = await launchDevice({ ...options, name: 'iPad', iCloud: phone.iCloud });
  return { phone, tablet, planId, iCloud: phone.iCloud };
}
