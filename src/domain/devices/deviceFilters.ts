import type { DeviceListItem } from './types';
import { getCategory } from '../home/endpointKinds';

const KIND_FILTERS = ['light', 'plug', 'button', 'scene', 'sensor', 'lock', 'thermostat'] as const;

export const DEVICE_FILTERS = ['all', ...KIND_FILTERS, 'problems'] as const;

export type DeviceFilter = (typeof DEVICE_FILTERS)[number];

export type ItemsByKind = Record<(typeof KIND_FILTERS)[number], DeviceListItem[]>;

/** Keeps the order of items. A strip whose sockets are of two kinds appears under both. */
export function groupByKind(items: DeviceListItem[]): ItemsByKind {
  const groups: ItemsByKind = {
    light: [],
    plug: [],
    button: [],
    scene: [],
    sensor: [],
    lock: [],
    thermostat: [],
  };
  for (const item of items) {
    if (item.type === 'scene') {
      groups.scene.push(item);
      continue;
    }
    for (const { kind } of item.endpoints) {
      const category = getCategory(kind);
      if (category !== 'other' && groups[category].at(-1) !== item) groups[category].push(item);
    }
  }
  return groups;
}
