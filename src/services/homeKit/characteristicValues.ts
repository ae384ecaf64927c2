import { round } from 'es-toolkit';

import {
  CHARACTERISTIC_DEFINITIONS,
  type CharacteristicName,
  type CharacteristicValue,
} from '@/domain/home/characteristics';

import type { HomeKitValue } from './homeKitTypes';
import { getTypeCode } from './typeCodes';

/** "Active" is the power state of fans, valves and televisions, and is an integer. */
const ACTIVE_TYPE_CODE = 'B0';

/** Booleans can arrive as 0 or 1, and 32-bit floats with noise such as 45.000001. */
export function decodeValue(
  characteristic: CharacteristicName,
  value: HomeKitValue,
): CharacteristicValue {
  const { format } = CHARACTERISTIC_DEFINITIONS[characteristic];
  if (format === 'text') return value;
  return format === 'boolean' ? Boolean(Number(value)) : round(Number(value), 4);
}

export function encodeValue(characteristicType: string, value: CharacteristicValue): HomeKitValue {
  return getTypeCode(characteristicType) === ACTIVE_TYPE_CODE ? Number(value) : value;
}
