import { sha256 } from '@noble/hashes/sha2';

import { createLight, createStrip } from '../../../dev/fixtures/accessories';
import { createHome } from '../../../dev/fixtures/homes';
import {
  createPlanDevice,
  lamp,
  launchDevice,
  launchSyncedDevices,
  pendant,
  waitForSync,
} from '../../../test/plans/createPlanDevice';

jest.mock('@noble/hashes/sha2', () => ({
  sha256: jest.fn(jest.requireActual('@noble/hashes/sha2').sha256),
}));

/** Two lights with the same room, name and serial number. */
const identicalLights = ['first', 'second'].map((room) => ({
  ...createLight('Spot', { room, serialNumber: '000000' }),
  roomId: 'Hall',
}));

/** Places endpointName on one device, and returns a second device with tabletAccessories. */
async function syncMarker(endpointName, accessories, tabletAccessories = accessories) {
  const phone = await launchDevice({ accessories });
  const markerId = phone.placeMarker(await phone.addSamplePlan(), endpointName);
  const tablet = await launchDevice({
    name: 'iPad',
    iCloud: phone.iCloud,
    accessories: tabletAccessories,
  });
  return { phone, tablet, markerId };
}

describe('a marker on a second device', () => {
  const [left, right] = ['Left', 'Right'].map((name) =>
    createLight(name, { serialNumber: '000000' }),
  );
  const renamedLamp = createLight('Reading light', { serialNumber: 'SERIAL-1', room: 'Study' });
  const newLamp = createLight('Lamp', { serialNumber: 'SERIAL-3' });
  const strip = createStrip('Strip', ['Kettle', 'Radio']);

  test.each([
    [
      'prefers the serial number to the name',
      'Lamp',
      [lamp],
      [newLamp, renamedLamp],
      'Reading light',
    ],
    ['uses the name if no serial number matches', 'Lamp', [lamp], [newLamp], 'Lamp'],
    [
      'uses the name if serial numbers are duplicates',
      'Right',
      [left, right],
      [left, right],
      'Right',
    ],
    ['uses the name if a duplicate was added later', 'Right', [right], [left, right], 'Right'],
    [
      'finds a renamed socket of a strip',
      'Radio',
      [strip],
      [createStrip('Strip', ['A', 'B'])],
      'B',
    ],
    ['ignores the remaining duplicate serial number', 'Right', [left, right], [left], 'removed'],
    ['ignores the remaining namesake', 'Spot', identicalLights, [identicalLights[1]], 'removed'],
    [
      'does not guess among identical lights',
      'Spot',
      [identicalLights[0]],
      identicalLights,
      'removed',
    ],
  ])('%s', async (_description, name, accessories, tabletAccessories, expected) => {
    const { tablet } = await syncMarker(name, accessories, tabletAccessories);
    expect(tablet.getMarkers()).toEqual([[expected, 0.5, 0.5]]);
  });

  test('is "finding" while serial numbers are being read', async () => {
    const { phone } = await syncMarker('Lamp', [lamp]);
    const slowDevice = createPlanDevice({ name: 'Slow iPad', iCloud: phone.iCloud });
    slowDevice.fakeHome.behavior.readLatencyMs = 3000;
    await waitForSync();
    expect(slowDevice.getMarkers()).toEqual([['finding', 0.5, 0.5]]);
  });

  test('resolves when its accessory is added later', async () => {
    const { tablet } = await syncMarker('Lamp', [lamp], [pendant]);
    tablet.setAccessories([pendant, renamedLamp]);
    await waitForSync();
    expect(tablet.getMarkers()).toEqual([['Reading light', 0.5, 0.5]]);
  });

  test('resolves without an edit in iCloud', async () => {
    const { phone } = await syncMarker('Lamp', [lamp]);
    const device = createPlanDevice({ name: 'New iPad', iCloud: phone.iCloud });
    const writeValue = jest.spyOn(device.iCloudDevice.iCloudModule, 'writeValue');
    await waitForSync();
    expect(device.getMarkers()).toEqual([['Lamp', 0.5, 0.5]]);
    expect(writeValue).not.toHaveBeenCalled();
  });
});

describe('relinking', () => {
  test('applies to every device', async () => {
    const { phone, tablet, markerId } = await syncMarker('Lamp', [lamp, pendant]);
    phone.plans.relinkMarker(markerId, phone.getEndpointId('Pendant'));
    await waitForSync();
    expect(tablet.getMarkers()).toEqual([['Pendant', 0.5, 0.5]]);
  });

  test('replaces the marker that the endpoint had', async () => {
    const { phone, markerId } = await syncMarker('Lamp', [lamp, pendant]);
    phone.placeMarker(phone.getPlans()[0].id, 'Pendant', { x: 0, y: 0 });
    phone.fakeSystem.behavior.clockOffsetMs = -1000;
    phone.plans.relinkMarker(markerId, phone.getEndpointId('Pendant'));
    expect(phone.getMarkers()).toEqual([['Pendant', 0.5, 0.5]]);
  });

  test('among identical lights leaves the first device linked', async () => {
    const { phone, tablet, markerId } = await syncMarker('Spot', identicalLights);
    tablet.plans.relinkMarker(markerId, tablet.getEndpointId('Spot'));
    await waitForSync();
    expect(phone.getMarkers()).toEqual([['Spot', 0.5, 0.5]]);
    expect(tablet.getMarkers()).toEqual([['Spot', 0.5, 0.5]]);
  });
});

describe('the home of a plan', () => {
  const cottage = createHome({ name: 'Cottage', isPrimary: false });

  test('is undefined if no name matches, and can be assigned', async () => {
    const { iCloud, planId } = await launchSyncedDevices();
    const device = await launchDevice({ name: 'Other iPad', iCloud, homes: [cottage] });
    expect(device.getPlans()).toMatchObject([{ homeId: undefined }]);
    const homeId = device.fakeHome.getHomes()[0].id;
    device.plans.assignPlan(planId, homeId);
    expect(device.getPlans()).toMatchObject([{ homeId }]);
  });

  test('follows an assignment on another device, also to a home that is not selected', async () => {
    const { phone, tablet, planId } = await launchSyncedDevices({ homes: [createHome(), cottage] });
    phone.plans.assignPlan(planId, phone.fakeHome.getHomes()[1].id);
    await waitForSync();
    expect(tablet.getPlans()[0].homeId).toBe(tablet.fakeHome.getHomes()[1].id);
  });

  test('is remembered when the home is renamed', async () => {
    const { tablet } = await launchSyncedDevices();
    tablet.setHomes([createHome({ id: 'Maple House', name: 'Oak House' })]);
    tablet.restartApp();
    await waitForSync();
    expect(tablet.getPlans()[0].homeId).toBe(tablet.fakeHome.getHomes()[0].id);
  });

  test('an empty home list deletes nothing', async () => {
    const { tablet } = await syncMarker('Lamp', [lamp]);
    const expectedPlans = tablet.getPlans();
    tablet.setHomes([]);
    tablet.restartApp();
    await waitForSync();
    expect(tablet.getPlanNames()).toEqual(['Ground floor']);
    tablet.setAccessories([lamp]);
    await waitForSync();
    expect(tablet.getPlans()).toEqual(expectedPlans);
  });
});

describe('hashing', () => {
  test('is skipped for remembered ids', async () => {
    const { tablet } = await syncMarker('Lamp', [lamp]);
    sha256.mockClear();
    tablet.restartApp();
    await waitForSync();
    expect(tablet.getMarkers()).toEqual([['Lamp', 0.5, 0.5]]);
    expect(sha256).not.toHaveBeenCalled();
  });

  test('starts only after the first snapshot has been published', async () => {
    const { tablet } = await syncMarker('Lamp', [lamp]);
    tablet.storage.remove('plans.aliases');
    sha256.mockClear();
    tablet.restartApp();
    const hashCounts = [];
    tablet.home.store.subscribe(() => hashCounts.push(sha256.mock.calls.length));
    await waitForSync();
    expect([...hashCounts, sha256.mock.calls.length]).toEqual([0, 2]);
  });

  test('is not repeated for an unresolved marker on a live event', async () => {
    const { tablet } = await syncMarker('Spot', [identicalLights[0]], identicalLights);
    sha256.mockClear();
    tablet.fakeHome.setValue(tablet.fakeHome.getHomes()[0].accessories[0], 'power', true);
    await waitForSync();
    expect(sha256).not.toHaveBeenCalled();
  });
});
