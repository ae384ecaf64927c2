import type { CharacteristicName } from '@/domain/home/characteristics';
import { createEmitter } from '@/services/createEmitter';
import { createHomeKitGateway } from '@/services/homeKit/createHomeKitGateway';
import type {
  HomeKitAccessory,
  HomeKitAuthorization,
  HomeKitChange,
  HomeKitHome,
  HomeKitModule,
  HomeKitValue,
} from '@/services/homeKit/homeKitTypes';
import { attempt, delay } from 'es-toolkit';

import { createFakeAccessories, createHomeKitError } from './createFakeAccessories';
import { type Device, getCharacteristicId } from './fixtures/accessories';

/** Returns the real gateway over an in-memory HomeKit module, and the switches of that module. */
export function createFakeHome(initialHomes: HomeKitHome[]) {
  const { emitEvent, addListener } = createEmitter<HomeKitChange>();
  const accessories = createFakeAccessories(emitEvent);
  const behavior = { loadLatencyMs: 0, readLatencyMs: 0, writeLatencyMs: 0, failsToLoad: false };
  let authorization: HomeKitAuthorization = 'granted';
  let homes: HomeKitHome[] = [];

  function setHomes(newHomes: HomeKitHome[]) {
    homes = newHomes;
    homes.flatMap((home) => home.accessories).forEach(accessories.registerAccessory);
    emitEvent({ kind: 'configuration' });
  }

  async function respondAfter<Result>(latencyMs: number, getResult: () => Result) {
    await delay(latencyMs);
    if (authorization !== 'granted') throw createHomeKitError('homeAccessNotAuthorized');
    return getResult();
  }

  function serializeHome(homeId: string): HomeKitHome {
    const home = homes.find(({ id }) => id === homeId);
    if (!home) throw createHomeKitError('notFound');
    if (behavior.failsToLoad) throw createHomeKitError('genericError');
    return { ...home, accessories: home.accessories.map(accessories.serializeAccessory) };
  }

  function executeActionSet(actionSetId: string) {
    const actionSet = homes.flatMap((home) => home.actionSets).find(({ id }) => id === actionSetId);
    if (!actionSet) throw createHomeKitError('notFound');
    const errors = actionSet.actions
      .filter((action) => action.kind === 'write')
      .map(
        (action) => attempt(() => accessories.writeValue(action.characteristicId, action.value))[0],
      );
    if (errors.some(Boolean)) throw createHomeKitError('actionSetExecutionPartialSuccess');
  }

  function setTriggerEnabled(triggerId: string, isEnabled: boolean) {
    const owner = homes.find(({ triggers }) => triggers.some(({ id }) => id === triggerId));
    if (!owner) throw createHomeKitError('notFound');
    if (!owner.isAdministrator) throw createHomeKitError('insufficientPrivileges');
    const triggers = owner.triggers.map((trigger) =>
      trigger.id === triggerId ? { ...trigger, isEnabled } : trigger,
    );
    homes = homes.map((home) => (home === owner ? { ...home, triggers } : home));
  }

  const homeKit: HomeKitModule = {
    requestAuthorization: async () => authorization,
    listHomes: () =>
      respondAfter(behavior.loadLatencyMs, () =>
        homes.map(({ id, name, isPrimary }) => ({ id, name, isPrimary })),
      ),
    readHome: (homeId) => respondAfter(0, () => serializeHome(homeId)),
    readValue: (id) => respondAfter(behavior.readLatencyMs, () => accessories.readValue(id)),
    writeValue: (id, value) =>
      respondAfter(behavior.writeLatencyMs, () => accessories.writeValue(id, value)),
    enableNotification: (id) => respondAfter(0, () => accessories.enableNotification(id)),
    executeActionSet: (id) => respondAfter(behavior.writeLatencyMs, () => executeActionSet(id)),
    setTriggerEnabled: (id, isEnabled) =>
      respondAfter(behavior.writeLatencyMs, () => setTriggerEnabled(id, isEnabled)),
    addListener: (_eventName, listener) => ({ remove: addListener(listener) }),
  };

  setHomes(initialHomes);

  return {
    gateway: createHomeKitGateway(homeKit),
    homeKit,
    behavior,
    getHomes: () => homes,
    setHomes,

    setAuthorization(newAuthorization: HomeKitAuthorization) {
      authorization = newAuthorization;
      emitEvent({ kind: 'authorization', authorization });
    },

    setReachable: (accessory: HomeKitAccessory, isReachable: boolean) =>
      accessories.setReachable(accessory.id, isReachable),

    getValue: (device: Device, characteristic: CharacteristicName) =>
      accessories.getActualValue(getCharacteristicId(device, characteristic)),

    setValue: (
      device: Device,
      characteristic: CharacteristicName,
      value: HomeKitValue,
      { emitsEvent = true } = {},
    ) => accessories.setActualValue(getCharacteristicId(device, characteristic), value, emitsEvent),
  };
}
