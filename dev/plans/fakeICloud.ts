import { memoize, throttle } from 'es-toolkit';

import {
  createFakeICloudDevice,
  type FakeAccount,
  type FakeICloudDevice,
  type LocalFiles,
} from './fakeICloudDevice';

const LATENCY_MS = 50;

export const MAX_KEY_COUNT = 1024;
export const DEFAULT_ACCOUNT_ID = 'first account';

/** In-memory iCloud servers. For each key they keep the value that arrives last. */
export function createFakeICloud() {
  const devices: FakeICloudDevice[] = [];

  const getAccount = memoize((_accountId: string): FakeAccount => ({
    values: new Map(),
    files: new Map(),
    maxKeyCount: MAX_KEY_COUNT,
    maxFileCount: Infinity,
  }));

  function exchangeData() {
    devices.forEach((device) => device.sendChanges());
    devices.forEach((device) => device.receiveChanges());
  }

  const scheduleExchange = throttle(exchangeData, LATENCY_MS, { edges: ['trailing'] });

  /** Adds a device that is online and signed in. localFiles holds its app's files by URI. */
  function addDevice(localFiles: LocalFiles): FakeICloudDevice {
    const device = createFakeICloudDevice({ getAccount, scheduleExchange }, localFiles);
    devices.push(device);
    device.setAccount(DEFAULT_ACCOUNT_ID);
    return device;
  }

  return { account: getAccount(DEFAULT_ACCOUNT_ID), getAccount, addDevice, scheduleExchange };
}
