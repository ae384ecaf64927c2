import { noop } from 'es-toolkit';

import type { CharacteristicValue } from '@/domain/home/characteristics';
import { getErrorCode, HomeError, isConnectionFailure } from '@/domain/home/HomeError';

import { callHomeKit } from './callHomeKit';
import { decodeValue, encodeValue } from './characteristicValues';
import type { ConnectionTracker } from './createConnectionTracker';
import type { LiveChange } from './HomeGateway';
import type { HomeKitAccessory, HomeKitModule, HomeKitValue } from './homeKitTypes';
import { mapValidItems } from './mapValidItems';
import { getCharacteristicName } from './typeCodes';

type CharacteristicRecord = { accessoryId: string; type: string; cachedValue?: HomeKitValue };

export type ValueClient = ReturnType<typeof createValueClient>;

/** Reads and writes single characteristics, and reports every value that it learns as a change. */
export function createValueClient(
  homeKit: HomeKitModule,
  connections: ConnectionTracker,
  emitChange: (change: LiveChange) => void,
) {
  const records = new Map<string, CharacteristicRecord>();
  const updateCounts = new Map<string, number>();

  function emitValue(characteristicId: string, rawValue: HomeKitValue | undefined) {
    const record = records.get(characteristicId);
    if (!record) return;
    record.cachedValue = rawValue;
    const value =
      rawValue === undefined
        ? undefined
        : decodeValue(getCharacteristicName(record.type), rawValue);
    emitChange({ type: 'value', characteristicId, value });
  }

  /** Reports a value that the accessory sent or accepted, which also proves that it responds. */
  function reportUpdate(characteristicId: string, rawValue: HomeKitValue | undefined) {
    const record = records.get(characteristicId);
    if (!record) return;
    updateCounts.set(characteristicId, (updateCounts.get(characteristicId) ?? 0) + 1);
    emitValue(characteristicId, rawValue);
    connections.reportActivity(record.accessoryId);
  }

  return {
    reportUpdate,

    registerAccessory(accessory: HomeKitAccessory) {
      mapValidItems(accessory.services, (service) =>
        mapValidItems(service.characteristics, ({ id, type, value }) =>
          records.set(id, { accessoryId: accessory.id, type, cachedValue: value }),
        ),
      );
    },

    /** Reports HomeKit's cached value, and returns false if there is none. */
    reportCachedValue(characteristicId: string): boolean {
      const cachedValue = records.get(characteristicId)?.cachedValue;
      if (cachedValue !== undefined) emitValue(characteristicId, cachedValue);
      return cachedValue !== undefined;
    },

    /** A failure only costs live updates until the next refresh, so it is not reported. */
    enableNotification(characteristicId: string) {
      homeKit.enableNotification(characteristicId).catch(noop);
    },

    async readValue(characteristicId: string, timeoutMs?: number) {
      const initialUpdateCount = updateCounts.get(characteristicId);
      const rawValue = await callHomeKit(homeKit.readValue(characteristicId), timeoutMs);
      const isSuperseded = updateCounts.get(characteristicId) !== initialUpdateCount;
      if (!isSuperseded) emitValue(characteristicId, rawValue ?? undefined);
    },

    async writeValue(characteristicId: string, value: CharacteristicValue) {
      const record = records.get(characteristicId);
      if (!record) {
        throw new HomeError('notFound', `Unknown characteristicId=${characteristicId}`);
      }
      const reportResponse = connections.startRequest(record.accessoryId);
      const rawValue = encodeValue(record.type, value);
      // HomeKit sends no event for the app's own write. The update is chained to the native promise
      // so that a write that completes after the timeout is still reported.
      const request = homeKit
        .writeValue(characteristicId, rawValue)
        .then(() => reportUpdate(characteristicId, rawValue));
      try {
        await callHomeKit(request);
      } catch (error) {
        if (isConnectionFailure(getErrorCode(error))) reportResponse(false);
        throw error;
      }
    },
  };
}
