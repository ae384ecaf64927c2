import { clamp } from 'es-toolkit';

import { alignValue } from '../home/alignValue';
import type { Action } from '../home/automationTypes';
import type { CharacteristicName, CharacteristicValue } from '../home/characteristics';
import type { Endpoint } from '../home/types';

export type LevelName = 'brightness' | 'fanSpeed';

/** Returns no action if endpoint lacks characteristic. */
export function createValueActions(
  endpoint: Endpoint,
  characteristic: CharacteristicName,
  value: CharacteristicValue,
): Action[] {
  const characteristicId = endpoint.characteristics[characteristic]?.id;
  return characteristicId
    ? [{ endpointId: endpoint.id, characteristicId, characteristic, value }]
    : [];
}

/** A level of 0 switches endpoint off and keeps its last level; any other level switches it on. */
export function createLevelActions(endpoint: Endpoint, name: LevelName, percent: number): Action[] {
  if (percent <= 0) return createValueActions(endpoint, 'power', false);
  const { minValue = 0, maxValue = 100, stepValue } = endpoint.characteristics[name] ?? {};
  const step = stepValue || 1;
  const level = alignValue(clamp(percent, step, 100), minValue, maxValue, step);
  return [
    ...createValueActions(endpoint, 'power', true),
    ...createValueActions(endpoint, name, level),
  ];
}
