import { DAY_MS } from '@/domain/time/durations';

import {
  launchDevice,
  launchSyncedDevices,
  waitForSync,
} from '../../../test/plans/createPlanDevice';

describe.each([
  ['truncated', (text) => text.slice(0, 40)],
  ['newer', (text) => text.replace('"formatVersion":1', '"formatVersion":2')],
  ['invalid', (text) => text.replace('"imageFile":"', '"imageFile":"../')],
])('a record that is %s', (_description, changeText) => {
  let phone, tablet, planId, iCloud, key, text;

  beforeEach(async () => {
    ({ phone, tablet, planId, iCloud } = await launchSyncedDevices());
    await phone.addSamplePlan('Loft');
    await waitForSync();
  });

  async function deletePlanAndExpireTombstone() {
    tablet.plans.deletePlan(planId);
    await waitForSync();
    jest.setSystemTime(Date.now() + 400 * DAY_MS);
    [phone, tablet].forEach((device) => device.fakeSystem.enterForeground());
    await waitForSync();
  }

  describe('in iCloud', () => {
    beforeEach(async () => {
      key = `record.${planId}`;
      text = changeText(iCloud.account.values.get(key));
      iCloud.account.values.set(key, text);
      iCloud.scheduleExchange();
      await waitForSync();
    });

    test('is skipped', async () => {
      const device = await launchDevice({ name: 'New iPad', iCloud });
      expect(device.getPlanNames()).toEqual(['Loft']);
    });

    test('is kept with its image when its readable version is deleted', async () => {
      await deletePlanAndExpireTombstone();
      expect(iCloud.account.values.get(key)).toBe(text);
      expect([iCloud.account.files.size, tablet.fakeImages.files.size]).toEqual([1, 1]);
    });
  });

  describe('on the device', () => {
    beforeEach(() => {
      key = `plans.record.${planId}`;
      text = changeText(phone.storage.getString(key));
      phone.storage.set(key, text);
      phone.restartApp();
    });

    test('is skipped until iCloud supplies a readable version', async () => {
      expect(phone.getPlanNames()).toEqual(['Loft']);
      await waitForSync();
      phone.restartApp();
      expect(phone.getPlanNames()).toEqual(['Ground floor', 'Loft']);
    });

    test('is kept with its image when its readable version is deleted', async () => {
      await deletePlanAndExpireTombstone();
      expect(phone.storage.getString(key)).toBe(text);
      expect(phone.fakeImages.files.size).toBe(1);
    });
  });
});
