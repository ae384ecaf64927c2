import {
  type CharacteristicName,
  type CharacteristicValue,
  getOptionName,
  type OptionName,
} from './characteristics';
import type { Accessory, CharacteristicValues, Endpoint, LiveState } from './types';

type Owner = Endpoint | Accessory;

export function getValue(
  owner: Owner,
  name: CharacteristicName,
  values: CharacteristicValues,
): CharacteristicValue | undefined {
  const characteristic = owner.characteristics[name];
  return characteristic && values.get(characteristic.id);
}

export function getNumber(
  owner: Owner,
  name: CharacteristicName,
  values: CharacteristicValues,
): number | undefined {
  const value = getValue(owner, name, values);
  return typeof value === 'number' ? value : undefined;
}

export function getOption(
  owner: Owner,
  name: CharacteristicName,
  values: CharacteristicValues,
): OptionName | undefined {
  return getOptionName(name, getValue(owner, name, values));
}

export function isJammed(endpoint: Endpoint, values: CharacteristicValues): boolean {
  return getOption(endpoint, 'lockState', values) === 'jammed';
}

export function isNotResponding(accessoryId: string, live: LiveState): boolean {
  return live.connections.get(accessoryId) === 'notResponding';
}

/** False both while the accessory is being checked and while it does not respond. */
export function isResponding(accessoryId: string, live: LiveState): boolean {
  return live.connections.get(accessoryId) === 'responding';
}
