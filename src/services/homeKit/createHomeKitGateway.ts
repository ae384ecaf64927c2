import { getHomeIndex } from '@/domain/home/getHomeIndex';
import type { HomeSnapshot } from '@/domain/home/types';

import { createConnectionTracker } from './createConnectionTracker';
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
  const connections = createConnectionTracker(emitChange, readAccessoryAgain);
  const valueClient = createValueClient(homeKit, connections, emitChange);
  const reader = createAccessoryReader(valueClient, connections, emitChange);

  function readAccessoryAgain(accessoryId: string) {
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
        return connections.updateReachability(change.accessoryId, change.isReachable);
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
        connections.updateReachability(accessory.id, accessory.isReachable);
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
