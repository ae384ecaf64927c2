import { DEFAULT_ACCOUNT_ID } from '../../../dev/plans/fakeICloud';
import { launchSyncedDevices, waitForSync } from '../../../test/plans/createPlanDevice';

let phone, tablet, planId, iCloud;

beforeEach(async () => {
  ({ phone, tablet, planId, iCloud } = await launchSyncedDevices());
});

const spyOnModule = (name) => jest.spyOn(phone.iCloudDevice.iCloudModule, name);

test('with nothing to send the state is "syncing", and iCloud is not polled', async () => {
  const readValues = spyOnModule('readValues');
  await jest.advanceTimersByTimeAsync(120_000);
  expect(phone.getSyncState()).toEqual({ status: 'syncing' });
  expect(readValues).not.toHaveBeenCalled();
});

test('offline changes wait across a restart and upload later', async () => {
  phone.iCloudDevice.setOnline(false);
  phone.plans.renamePlan(planId, 'Attic');
  phone.placeMarker(planId, 'Lamp');
  phone.placeMarker(planId, 'Pendant');
  phone.restartApp();
  await waitForSync();
  expect(phone.getSyncState()).toEqual({ status: 'waiting', changeCount: 3 });
  phone.iCloudDevice.setOnline(true);
  await waitForSync();
  expect(phone.getSyncState()).toEqual({ status: 'syncing' });
  expect(tablet.getPlans()).toMatchObject([{ name: 'Attic', markers: [{}, {}] }]);
});

test('an image that has not been uploaded is a waiting change', async () => {
  phone.iCloudDevice.setDelays({ files: true });
  await phone.addPhotoPlan('Loft');
  await waitForSync();
  expect(phone.getSyncState()).toEqual({ status: 'waiting', changeCount: 1 });
});

test('signed out, plans stay local until the user signs in again', async () => {
  phone.iCloudDevice.setAccount(undefined);
  await phone.addPhotoPlan('Loft');
  await waitForSync();
  expect(phone.getSyncState()).toEqual({ status: 'notSyncing', reason: 'signedOut' });
  expect([phone.getPlans().length, tablet.getPlans().length]).toEqual([2, 1]);
  phone.iCloudDevice.setAccount(DEFAULT_ACCOUNT_ID);
  await waitForSync();
  expect(tablet.getPlanNames()).toEqual(['Ground floor', 'Loft']);
});

test('a record over the quota is "full", and is pushed again only on foreground', async () => {
  const writeValue = spyOnModule('writeValue');
  iCloud.account.maxKeyCount = 1;
  phone.placeMarker(planId, 'Lamp');
  await waitForSync();
  expect(phone.getSyncState()).toEqual({ status: 'full' });
  expect(writeValue).toHaveBeenCalledTimes(1);
  iCloud.account.maxKeyCount = 2;
  phone.fakeSystem.enterForeground();
  await waitForSync();
  expect(tablet.getMarkers()).toEqual([['Lamp', 0.5, 0.5]]);
});

test('an image over the quota is "full"', async () => {
  iCloud.account.maxFileCount = 1;
  await phone.addPhotoPlan('Loft');
  await waitForSync();
  expect(phone.getSyncState()).toEqual({ status: 'full' });
});

test.each([
  ['writeValue', { status: 'waiting', changeCount: 1 }],
  ['readValues', { status: 'notSyncing', reason: 'failed' }],
])('a failed %s is reported and retried after 30 s', async (name, expectedState) => {
  spyOnModule(name).mockRejectedValueOnce(new Error('Unavailable'));
  phone.plans.renamePlan(planId, 'Attic');
  await waitForSync();
  expect(phone.getSyncState()).toEqual(expectedState);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(tablet.getPlanNames()).toEqual(['Attic']);
});

test('an unusable key-value store is "notSyncing"', async () => {
  spyOnModule('synchronizeValues').mockResolvedValue(false);
  phone.restartApp();
  await waitForSync();
  expect(phone.getSyncState()).toEqual({ status: 'notSyncing', reason: 'failed' });
});
