import { DAY_MS } from '@/domain/time/durations';

import { DEFAULT_ACCOUNT_ID } from '../../../dev/plans/fakeICloud';
import {
  launchDevice,
  launchSyncedDevices,
  waitForSync,
} from '../../../test/plans/createPlanDevice';

let phone, tablet, planId, iCloud;

beforeEach(async () => {
  ({ phone, tablet, planId, iCloud } = await launchSyncedDevices());
});

describe('two devices with different HomeKit identifiers', () => {
  test('show a photo plan with its two markers at the same positions', async () => {
    phone.placeMarker(planId, 'Lamp', { x: 0.25, y: 0.75 });
    phone.placeMarker(planId, 'Pendant', { x: 0.6, y: 0.1 });
    await waitForSync();
    expect(tablet.getEndpointId('Lamp')).not.toBe(phone.getEndpointId('Lamp'));
    expect(tablet.getPlans()).toMatchObject([
      { width: 2000, height: 1000, image: { status: 'ready' } },
    ]);
    expect(tablet.getMarkers()).toEqual([
      ['Lamp', 0.25, 0.75],
      ['Pendant', 0.6, 0.1],
    ]);
  });

  test('exchange no readable home data', async () => {
    phone.placeMarker(planId, 'Lamp');
    await waitForSync();
    expect(iCloud.account.values.size).toBe(2);
    expect([...iCloud.account.values].join()).not.toMatch(/Maple|Living|Lamp|Acme|A1|SERIAL/);
  });

  test('both delete a plan and its image', async () => {
    phone.plans.deletePlan(planId);
    await waitForSync();
    expect(tablet.getPlans()).toEqual([]);
    expect([tablet.fakeImages.files.size, iCloud.account.files.size]).toEqual([0, 0]);
  });

  test('accept an edit from a device whose clock is behind', async () => {
    tablet.fakeSystem.behavior.clockOffsetMs = -DAY_MS;
    tablet.plans.renamePlan(planId, 'Attic');
    await waitForSync();
    expect(phone.getPlanNames()).toEqual(['Attic']);
  });

  test('push again when iCloud kept the older value', async () => {
    tablet.iCloudDevice.setDelays({ values: true });
    tablet.plans.renamePlan(planId, 'Older');
    await waitForSync();
    phone.plans.renamePlan(planId, 'Newer');
    await waitForSync();
    tablet.iCloudDevice.setDelays({});
    await waitForSync();
    expect([phone.getPlanNames(), tablet.getPlanNames()]).toEqual([['Newer'], ['Newer']]);
  });

  test('restore a deleted plan whole when a later edit arrives', async () => {
    phone.placeMarker(planId, 'Lamp');
    await waitForSync();
    tablet.iCloudDevice.setOnline(false);
    phone.plans.deletePlan(planId);
    await waitForSync();
    tablet.plans.renamePlan(planId, 'Attic');
    tablet.iCloudDevice.setOnline(true);
    await waitForSync();
    expect(phone.getPlans()).toMatchObject([
      { name: 'Attic', image: { status: 'ready' }, markers: [{ x: 0.5 }] },
    ]);
  });

  test('remove a tombstone after a year, although one clock disagrees', async () => {
    phone.plans.deletePlan(planId);
    await waitForSync();
    phone.fakeSystem.behavior.clockOffsetMs = 366 * DAY_MS;
    phone.fakeSystem.enterForeground();
    await waitForSync();
    expect(iCloud.account.values.size).toBe(0);
    expect(phone.storage.getString(`plans.record.${planId}`)).toBeUndefined();
  });
});

describe('where two devices place the same light', () => {
  beforeEach(async () => {
    tablet.iCloudDevice.setOnline(false);
    phone.placeMarker(planId, 'Lamp', { x: 0.1, y: 0.1 });
    await waitForSync();
    tablet.placeMarker(planId, 'Lamp', { x: 0.9, y: 0.9 });
    tablet.iCloudDevice.setOnline(true);
    await waitForSync();
  });

  test('the newer marker is shown', () => {
    expect(phone.getMarkers()).toEqual([['Lamp', 0.9, 0.9]]);
    expect(tablet.getMarkers()).toEqual([['Lamp', 0.9, 0.9]]);
  });

  test('removing it does not reveal the older one', async () => {
    phone.plans.removeMarker(phone.getPlans()[0].markers[0].id);
    await waitForSync();
    expect([phone.getMarkers(), tablet.getMarkers()]).toEqual([[], []]);
  });
});

describe('order of arrival', () => {
  test('a plan is "downloading" until its image arrives', async () => {
    tablet.iCloudDevice.setDelays({ files: true });
    await phone.addPhotoPlan('Loft');
    await waitForSync();
    expect(tablet.getPlans()[1].image).toEqual({ status: 'downloading' });
    tablet.iCloudDevice.setDelays({});
    await waitForSync();
    expect(tablet.getPlans()[1].image.status).toBe('ready');
  });

  test('a marker is kept until its plan arrives', async () => {
    const markerId = phone.placeMarker(planId, 'Lamp');
    await waitForSync();
    const device = await launchDevice({ name: 'New iPad' });
    for (const key of [`record.${markerId}`, `record.${planId}`]) {
      expect(device.getPlans()).toEqual([]);
      device.iCloud.account.values.set(key, iCloud.account.values.get(key));
      device.iCloud.scheduleExchange();
      await waitForSync();
    }
    expect(device.getMarkers()).toEqual([['Lamp', 0.5, 0.5]]);
  });

  test('a record that iCloud discarded is pushed again', async () => {
    iCloud.account.values.clear();
    iCloud.scheduleExchange();
    await waitForSync();
    expect([...iCloud.account.values.keys()]).toEqual([`record.${planId}`]);
  });
});

describe('after an account change', () => {
  let newAccount;

  beforeEach(async () => {
    newAccount = iCloud.getAccount('second account');
    phone.iCloudDevice.setAccount('second account');
    await waitForSync();
  });

  const countUploads = () => newAccount.values.size + newAccount.files.size;

  test('nothing is uploaded before the answer, even after an edit and a restart', async () => {
    phone.plans.renamePlan(planId, 'Attic');
    phone.restartApp();
    await waitForSync();
    expect(phone.getSyncState()).toEqual({ status: 'accountChanged' });
    expect([phone.getPlanNames(), countUploads()]).toEqual([['Attic'], 0]);
  });

  test('uploadPlans sends the record and the image', async () => {
    phone.plans.uploadPlans();
    await waitForSync();
    expect([phone.getSyncState(), countUploads()]).toEqual([{ status: 'syncing' }, 2]);
  });

  test('keepPlansLocal holds across restarts until uploadPlans', async () => {
    phone.plans.keepPlansLocal();
    phone.restartApp();
    await waitForSync();
    expect([phone.getSyncState(), countUploads()]).toEqual([
      { status: 'notSyncing', reason: 'keptLocal' },
      0,
    ]);
    phone.plans.uploadPlans();
    await waitForSync();
    expect(countUploads()).toBe(2);
  });

  test('returning to the first account needs no answer', async () => {
    phone.iCloudDevice.setAccount(DEFAULT_ACCOUNT_ID);
    await waitForSync();
    expect(phone.getSyncState()).toEqual({ status: 'syncing' });
  });

  test('a device without plans needs no answer', async () => {
    phone.plans.deletePlan(planId);
    await waitForSync();
    expect([phone.getSyncState(), countUploads()]).toEqual([{ status: 'syncing' }, 0]);
  });
});
