import { getHomeIndex } from '@/domain/home/getHomeIndex';
import type { HomeSnapshot } from '@/domain/home/types';

import { createEmitter } from '../createEmitter';
import { callHomeKit } from './callHomeKit';
import { createAccessoryReader } from './createAccessoryReader';
import { createValueClient } from './createValueClient';
import type { HomeChange, HomeGateway } from './HomeGateway';
import type { HomeKitChange, HomeKitModule } from './homeKitTypes';
import { mapHome, mapHomeSummary } from './mapHome';
import { mapValidItems } from './mapValidItems';

export function createHomeKitGateway(homeKit: HomeKitModule): HomeGateway {
  const { emitEvent: emitChange, addListener } = createEmitter<HomeChange>();
  const snapshotsByHomeId = new Map<string, HomeSnapshot>();
  const unreachableAccessoryIds = new Set<string>();
  const isReachable = (accessoryId: string) => !unreachableAccessoryIds.has(accessoryId);
  const valueClient = createValueClient(homeKit, emitChange);
  const reader = createAccessoryReader({ valueClient, emitChange, isReachable });

  /**
   * Acts on transitions only: HomeKit repeats the flag, and it stays false for some accessories that
   * answer reads. An accessory that returns is read again, since its values may have changed.
   */
  function updateReachability(accessoryId: string, isNowReachable: boolean) {
    if (isNowReachable === isReachable(accessoryId)) return;
    if (!isNowReachable) {
      unreachableAccessoryIds.add(accessoryId);
      emitChange({ type: 'connection', accessoryId, isResponding: false });
      return;
    }
    unreachableAccessoryIds.delete(accessoryId);
    for (const snapshot of snapshotsByHomeId.values()) {
      if (getHomeIndex(snapshot).accessories.has(accessoryId)) {
        void reader.readStates(snapshot, [accessoryId]);
      }
    }
  }

  function handleChange(change: HomeKitChange) {
    switch (change.kind) {
      case 'authorization':
      case 'configuration':
        return emitChange({ type: change.kind });
      case 'reachability':
        return updateReachability(change.accessoryId, change.isReachable);
      case 'value':
        return valueClient.reportUpdate(change.characteristicId, change.value);
    }
  }

  homeKit.addListener('onChange', handleChange);

  return {
    ...reader,
    requestAuthorization: () => homeKit.requestAuthorization(),
    listHomes: async () => mapValidItems(await callHomeKit(homeKit.listHomes()), mapHomeSummary),

    async readHome(homeId, location) {
      const source = await callHomeKit(homeKit.readHome(homeId));
      const snapshot = mapHome(source, location);
      snapshotsByHomeId.set(homeId, snapshot);
      for (const accessory of source.accessories.filter(Boolean)) {
        valueClient.registerAccessory(accessory);
        updateReachability(accessory.id, accessory.isReachable);
      }
      return snapshot;
    },

    writeCharacteristic: valueClient.writeValue,
    runScene: (sceneId) => callHomeKit(homeKit.executeActionSet(sceneId)),

    setAutomationEnabled: (automationId, isEnabled) =>
      callHomeKit(
        homeKit
          .setTriggerEnabled(automationId, isEnabled)
          .then(() => emitChange({ type: 'configuration' })),
      ),

    subscribeToChanges: addListener,
  };
}
