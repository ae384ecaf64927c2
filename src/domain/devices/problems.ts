import { createDeviceItem } from './createDeviceItem';
import type { DeviceItem } from './types';
import { isControlKind } from '../home/endpointKinds';
import { getAccessoryEndpoints, getHomeIndex } from '../home/getHomeIndex';
import { isJammed, isNotResponding } from '../home/liveValues';
import type { Accessory, Endpoint, HomeSnapshot, LiveState } from '../home/types';
import { sortByName } from '../search/sortByName';

export type ProblemItem = DeviceItem & { problem: 'notResponding' | 'jammed' };

export function findUnresponsiveAccessories(snapshot: HomeSnapshot, live: LiveState): Accessory[] {
  return snapshot.accessories.filter(({ id }) => isNotResponding(id, live));
}

export function findJammedLocks(snapshot: HomeSnapshot, live: LiveState): Endpoint[] {
  return snapshot.endpoints.filter(
    (endpoint) => isJammed(endpoint, live.values) && !isNotResponding(endpoint.accessoryId, live),
  );
}

/** An accessory is known by its controls, or by its sensors and buttons if it has no control. */
function selectMainEndpoints(snapshot: HomeSnapshot, accessoryId: string): Endpoint[] {
  const endpoints = getAccessoryEndpoints(snapshot, accessoryId);
  const controls = endpoints.filter(({ kind }) => isControlKind(kind));
  return controls.length > 0 ? controls : endpoints;
}

export function buildProblemItems(
  snapshot: HomeSnapshot,
  unresponsiveAccessories: Accessory[],
  jammedLocks: Endpoint[],
): ProblemItem[] {
  const unresponsiveItems = unresponsiveAccessories.map((accessory): ProblemItem => {
    const endpoints = selectMainEndpoints(snapshot, accessory.id);
    return { ...createDeviceItem(snapshot, accessory, endpoints), problem: 'notResponding' };
  });
  const jammedItems = jammedLocks.flatMap((lock): ProblemItem[] => {
    const accessory = getHomeIndex(snapshot).accessories.get(lock.accessoryId);
    return accessory
      ? [{ ...createDeviceItem(snapshot, accessory, [lock]), problem: 'jammed' }]
      : [];
  });
  return sortByName([...unresponsiveItems, ...jammedItems]);
}
