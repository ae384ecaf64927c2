import { noop } from 'es-toolkit';

import { getErrorCode, isConnectionFailure } from '@/domain/home/HomeError';
import type { Characteristic, HomeSnapshot } from '@/domain/home/types';

import type { ConnectionTracker } from './createConnectionTracker';
import { createReadQueue } from './createReadQueue';
import type { ValueClient } from './createValueClient';
import type { HomeChange, HomeGateway } from './HomeGateway';
import {
  selectNamingCharacteristics,
  selectSerialNumbers,
  selectStateCharacteristics,
} from './selectCharacteristics';

/** Many bridged accessories that work never answer these reads. */
const CONSTANT_READ_TIMEOUT_MS = 2_000;

export function createAccessoryReader(
  valueClient: ValueClient,
  connections: ConnectionTracker,
  emitChange: (change: HomeChange) => void,
): Pick<HomeGateway, 'readStates' | 'readIdentities'> {
  const readItems = createReadQueue();

  /** Returns whether the accessory responded. Stops at the first read that does not reach it. */
  async function readAccessory(snapshot: HomeSnapshot, accessoryId: string): Promise<boolean> {
    let hasResponded = false;
    for (const { id, supportsNotification } of selectStateCharacteristics(snapshot, accessoryId)) {
      if (supportsNotification) valueClient.enableNotification(id);
      try {
        await valueClient.readValue(id);
        hasResponded = true;
      } catch (error) {
        if (isConnectionFailure(getErrorCode(error))) return false;
        emitChange({ type: 'value', characteristicId: id });
      }
    }
    return hasResponded || connections.isReachable(accessoryId);
  }

  /** Returns how many values HomeKit had not cached. A failure does not affect any status. */
  async function readConstants(characteristics: Characteristic[], signal?: AbortSignal) {
    let readCount = 0;
    async function readConstant({ id }: Characteristic) {
      await valueClient.readValue(id, CONSTANT_READ_TIMEOUT_MS);
      readCount += 1;
    }
    const uncached = characteristics.filter(({ id }) => !valueClient.reportCachedValue(id));
    await readItems(uncached, (characteristic) => readConstant(characteristic).catch(noop), signal);
    return readCount;
  }

  return {
    readStates: (snapshot, accessoryIds, signal) =>
      readItems(
        accessoryIds,
        async (accessoryId) => {
          const reportResponse = connections.startRequest(accessoryId);
          reportResponse(await readAccessory(snapshot, accessoryId));
        },
        signal,
      ),

    async readIdentities(snapshot, signal) {
      const newNameCount = await readConstants(selectNamingCharacteristics(snapshot), signal);
      if (newNameCount > 0) emitChange({ type: 'configuration' });
      await readConstants(selectSerialNumbers(snapshot), signal);
    },
  };
}
