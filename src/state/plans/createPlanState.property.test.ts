import { isEqual, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { DAY_MS } from '@/domain/time/durations';

import { createFakeICloud, DEFAULT_ACCOUNT_ID } from '../../../dev/plans/fakeICloud';
import { createPlanDevice, waitForSync } from '../../../test/plans/createPlanDevice';

const selectItem = (items, number) => items[number % items.length];
const selectPlanId = (device, number) => selectItem(device.getPlans(), number)?.id;
const selectMarkerId = (device, number) =>
  selectItem(
    device.getPlans().flatMap(({ markers }) => markers),
    number,
  )?.id;
const selectLightName = (number) => (number < 50 ? 'Lamp' : 'Pendant');
const createPosition = (number) => ({ x: number / 100, y: 0.5 });

const EDITS = {
  addPlan: (device, number) => device.addPhotoPlan(`Plan ${number}`),
  renamePlan: (device, number) =>
    device.plans.renamePlan(selectPlanId(device, number), `Name ${number}`),
  deletePlan: (device, number) => device.plans.deletePlan(selectPlanId(device, number)),
  placeMarker: (device, number) =>
    device.placeMarker(
      selectPlanId(device, number),
      selectLightName(number),
      createPosition(number),
    ),
  moveMarker: (device, number) =>
    device.plans.moveMarker(selectMarkerId(device, number), createPosition(number)),
  relinkMarker: (device, number) =>
    device.plans.relinkMarker(
      selectMarkerId(device, number),
      device.getEndpointId(selectLightName(number)),
    ),
  removeMarker: (device, number) => device.plans.removeMarker(selectMarkerId(device, number)),
};

const EVENTS = {
  setOnline: (device, number) => device.iCloudDevice.setOnline(number < 50),
  setSignedIn: (device, number) =>
    device.iCloudDevice.setAccount(number < 70 ? DEFAULT_ACCOUNT_ID : undefined),
  setDelays: (device, number) =>
    device.iCloudDevice.setDelays({ values: number < 60, files: number % 2 === 0 }),
  skewClock(device, number) {
    device.fakeSystem.behavior.clockOffsetMs = selectItem(
      [-30 * DAY_MS, -500, 0, 500, 30 * DAY_MS],
      number,
    );
  },
  async restartApp(device) {
    device.restartApp();
    await jest.advanceTimersByTimeAsync(20);
  },
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  operation: fc.constantFrom(...Object.keys({ ...EDITS, ...EVENTS })),
  number: fc.nat(99),
  elapsedMs: fc.constantFrom(0, 0, 120, 500),
});

function readStoredRecords({ storage }) {
  const keys = storage.getAllKeys().filter((key) => key.startsWith('plans.record.'));
  return keys.map((key) => JSON.parse(storage.getString(key)).value);
}

/** Returns the records that edit stores. No timer runs meanwhile, so none comes from a sync. */
async function captureWrites(device, edit) {
  const previousRecords = readStoredRecords(device);
  await edit();
  return readStoredRecords(device).filter(
    (record) => !previousRecords.some((previous) => isEqual(previous, record)),
  );
}

function selectNewestWrites(writes) {
  const orderedWrites = sortBy(writes, ['updatedAt', (record) => JSON.stringify(record)]);
  return [...new Map(orderedWrites.map((record) => [record.id, record])).values()];
}

function omitDeletedRecords(records) {
  const planIds = records.filter(({ kind }) => kind === 'plan').map(({ id }) => id);
  return sortBy(
    records.filter(({ id, planId }) => planIds.includes(planId ?? id)),
    ['id'],
  );
}

/** Returns what the user sees, without local identifiers. */
function describePlans(device) {
  return device.getPlans().map(({ name, image, markers }) => ({
    name,
    imageStatus: image.status,
    markers: sortBy(markers, ['id']).map(({ endpointId, ...marker }) => ({
      ...marker,
      endpointName: device.getEndpoints().find(({ id }) => id === endpointId).name,
    })),
  }));
}

async function checkConvergence(steps) {
  jest.clearAllTimers();
  const iCloud = createFakeICloud();
  const devices = ['iPhone', 'iPad', 'iPad mini'].map((name) => createPlanDevice({ name, iCloud }));
  await waitForSync();
  const writes = await captureWrites(devices[0], async () => {
    devices[0].placeMarker(await devices[0].addPhotoPlan(), 'Lamp');
  });
  await waitForSync();

  for (const { deviceIndex, operation, number, elapsedMs } of steps) {
    const device = devices[deviceIndex];
    if (operation in EVENTS) await EVENTS[operation](device, number);
    else writes.push(...(await captureWrites(device, () => EDITS[operation](device, number))));
    await jest.advanceTimersByTimeAsync(elapsedMs);
  }

  for (const { iCloudDevice } of devices) {
    iCloudDevice.setAccount(DEFAULT_ACCOUNT_ID);
    iCloudDevice.setOnline(true);
    iCloudDevice.setDelays({});
  }
  await waitForSync();

  const expectedRecords = omitDeletedRecords(selectNewestWrites(writes));
  const cloudRecords = [...iCloud.account.values.values()].map((text) => JSON.parse(text).value);
  expect(omitDeletedRecords(cloudRecords)).toEqual(expectedRecords);
  for (const device of devices) {
    expect(omitDeletedRecords(readStoredRecords(device))).toEqual(expectedRecords);
    expect(describePlans(device)).toEqual(describePlans(devices[0]));
    expect(device.getSyncState()).toEqual({ status: 'syncing' });
  }
}

// Ids break ties, so random ones would make a failure irreproducible.
jest.mock('react-native-uuid', () => {
  let idCount = 0;
  return { v4: () => String(++idCount).padStart(8, '0') };
});

test('three devices converge on the newest write of every record', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  await fc.assert(fc.asyncProperty(stepsArbitrary, checkConvergence), {
    seed: 20270108,
    numRuns: 100,
  });
});
