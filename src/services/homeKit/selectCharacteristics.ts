import { difference, uniqBy } from 'es-toolkit';

import { CHARACTERISTIC_NAMES, type CharacteristicName } from '@/domain/home/characteristics';
import { getAccessoryEndpoints, getHomeIndex } from '@/domain/home/getHomeIndex';
import { listConditions } from '@/domain/home/listConditions';
import type { Accessory, Characteristic, Endpoint, HomeSnapshot } from '@/domain/home/types';
import { memoizeByIdentity } from '@/domain/memoizeByIdentity';

const STATE_CHARACTERISTICS = difference<CharacteristicName>(CHARACTERISTIC_NAMES, [
  // Scheduled and written, but never displayed as a current state.
  'hue',
  'saturation',
  'colorTemperature',
  'lock',
  'targetDoorState',
  'targetPosition',
  'targetAlarmState',
  // An event that has no value between presses.
  'buttonPress',
  // Constant.
  'serialNumber',
  'factoryName',
  'labelIndex',
]);

function selectReadable(
  owners: (Accessory | Endpoint | undefined)[],
  names: CharacteristicName[],
): Characteristic[] {
  return owners
    .flatMap((owner) => names.map((name) => owner?.characteristics[name]))
    .filter((characteristic): characteristic is Characteristic => !!characteristic?.isReadable);
}

/** Returns the conditions on a device's state that a simulated press has to evaluate. */
const getPressConditions = memoizeByIdentity((snapshot: HomeSnapshot) =>
  snapshot.automations
    .filter(({ triggers }) => triggers.some(({ type }) => type === 'button'))
    .flatMap(({ condition }) => listConditions(condition))
    .filter((condition) => condition.type === 'characteristic')
    .filter(({ characteristic }) => characteristic !== 'buttonPress'),
);

/** Returns the characteristics of accessoryId whose current values the app displays or evaluates. */
export function selectStateCharacteristics(snapshot: HomeSnapshot, accessoryId: string) {
  const accessory = getHomeIndex(snapshot).accessories.get(accessoryId);
  const endpoints = getAccessoryEndpoints(snapshot, accessoryId);
  const evaluated = getPressConditions(snapshot)
    .filter(({ endpointId }) => endpoints.some(({ id }) => id === endpointId))
    .map(({ characteristicId }) => ({ id: characteristicId, supportsNotification: true }));
  const displayed = selectReadable([...endpoints, accessory], STATE_CHARACTERISTICS);
  return uniqBy([...displayed, ...evaluated], ({ id }) => id);
}

/** Returns the characteristics whose values can change the name or the order of an endpoint. */
export function selectNamingCharacteristics(snapshot: HomeSnapshot) {
  const { accessories } = getHomeIndex(snapshot);
  const separatelyNamedEndpoints = snapshot.endpoints.filter(
    ({ accessoryId, name }) => name !== accessories.get(accessoryId)?.name,
  );
  return [
    ...selectReadable(snapshot.endpoints, ['labelIndex']),
    ...selectReadable(separatelyNamedEndpoints, ['factoryName']),
  ];
}

export function selectSerialNumbers(snapshot: HomeSnapshot) {
  return selectReadable(snapshot.accessories, ['serialNumber']);
}
