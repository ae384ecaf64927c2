import type { CharacteristicName } from '@/domain/home/characteristics';
import type {
  HomeKitAccessory,
  HomeKitChange,
  HomeKitCharacteristic,
  HomeKitService,
  HomeKitValue,
} from '@/services/homeKit/homeKitTypes';
import { getCharacteristicName } from '@/services/homeKit/typeCodes';

export const LOCK_STATE_JAMMED = 2;

const ERROR_CODES = {
  notFound: 2,
  accessoryNotReachable: 4,
  readOnlyCharacteristic: 5,
  insufficientPrivileges: 17,
  valueLowerThanMinimum: 44,
  valueHigherThanMaximum: 45,
  homeAccessNotAuthorized: 47,
  genericError: 52,
  actionSetExecutionPartialSuccess: 64,
};

/** For each target characteristic, the one that reports the resulting state. */
const STATE_CHARACTERISTICS: Partial<Record<CharacteristicName, CharacteristicName>> = {
  lock: 'lockState',
  targetDoorState: 'doorState',
  targetPosition: 'position',
  targetAlarmState: 'alarmState',
};

type CharacteristicRecord = {
  accessoryId: string;
  service: HomeKitService;
  source: HomeKitCharacteristic;
  /** What the accessory holds, as opposed to what HomeKit last heard from it. */
  actualValue?: HomeKitValue;
  cachedValue?: HomeKitValue;
  isNotifying?: boolean;
};

export function createHomeKitError(name: keyof typeof ERROR_CODES): Error {
  return Object.assign(new Error(name), { code: `HMErrorDomain:${ERROR_CODES[name]}` });
}

/** Simulates the accessories behind HomeKit, and HomeKit's cache of their values. */
export function createFakeAccessories(emitChange: (change: HomeKitChange) => void) {
  const records = new Map<string, CharacteristicRecord>();
  const reachability = new Map<string, boolean>();

  function getRecord(characteristicId: string): CharacteristicRecord {
    const record = records.get(characteristicId);
    if (!record) throw createHomeKitError('notFound');
    return record;
  }

  function getReachableRecord(characteristicId: string): CharacteristicRecord {
    const record = getRecord(characteristicId);
    if (!reachability.get(record.accessoryId)) throw createHomeKitError('accessoryNotReachable');
    return record;
  }

  /** Changes a value on the accessory itself, as a wall switch or another app would. */
  function setActualValue(characteristicId: string, value: HomeKitValue, emitsEvent = true) {
    const record = getRecord(characteristicId);
    record.actualValue = value;
    if (!emitsEvent || !record.isNotifying || !reachability.get(record.accessoryId)) return;
    record.cachedValue = value;
    emitChange({ kind: 'value', characteristicId, value });
  }

  return {
    setActualValue,
    getActualValue: (characteristicId: string) => getRecord(characteristicId).actualValue,

    /** An accessory that is already registered keeps its values and its reachability. */
    registerAccessory({ id: accessoryId, isReachable, services }: HomeKitAccessory) {
      if (!reachability.has(accessoryId)) reachability.set(accessoryId, isReachable);
      for (const service of services) {
        for (const source of service.characteristics.filter(({ id }) => !records.has(id))) {
          records.set(source.id, { accessoryId, service, source, actualValue: source.value });
        }
      }
    },

    serializeAccessory: (accessory: HomeKitAccessory): HomeKitAccessory => ({
      ...accessory,
      isReachable: reachability.get(accessory.id) ?? false,
      services: accessory.services.map((service) => ({
        ...service,
        characteristics: service.characteristics.map((source) => ({
          ...source,
          value: getRecord(source.id).cachedValue,
        })),
      })),
    }),

    setReachable(accessoryId: string, isReachable: boolean) {
      reachability.set(accessoryId, isReachable);
      emitChange({ kind: 'reachability', accessoryId, isReachable });
    },

    enableNotification(characteristicId: string) {
      getReachableRecord(characteristicId).isNotifying = true;
    },

    readValue(characteristicId: string) {
      const record = getReachableRecord(characteristicId);
      record.cachedValue = record.actualValue;
      return record.cachedValue ?? null;
    },

    /** Emits no event for the written characteristic. A jammed lock accepts a write and stays jammed. */
    writeValue(characteristicId: string, value: HomeKitValue) {
      const record = getReachableRecord(characteristicId);
      const { type, isWritable, minValue = -Infinity, maxValue = Infinity } = record.source;
      if (!isWritable) throw createHomeKitError('readOnlyCharacteristic');
      if (Number(value) < minValue) throw createHomeKitError('valueLowerThanMinimum');
      if (Number(value) > maxValue) throw createHomeKitError('valueHigherThanMaximum');
      record.actualValue = value;
      record.cachedValue = value;

      const stateName = STATE_CHARACTERISTICS[getCharacteristicName(type)];
      const state = record.service.characteristics.find(
        (source) => getCharacteristicName(source.type) === stateName,
      );
      if (!state) return;
      const isJammed =
        stateName === 'lockState' && getRecord(state.id).actualValue === LOCK_STATE_JAMMED;
      if (!isJammed) setActualValue(state.id, value);
    },
  };
}
