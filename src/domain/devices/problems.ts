import { createDeviceItem } from './createDeviceItem';
import type { DeviceItem } from './types';
import { isControlKind } from '../home/endpointKinds';
import { getAccessoryEndpoints, getHomeIndex } from '../home/getHomeIndex';
import { isJammed, isNotResponding } from '../home/liveValues';
import type { Accessory, Endpoint, HomeSnapshot, LiveState } from '../home/types';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { sortByName } from '../search/sortByName';

export type ProblemItem = DeviceItem & { problem: 'notResponding' | 'jammed' };

// Selectors look for problems on every render and batch of live changes, so the scans are memoized.
const listUnresponsiveIds = memoizeByIdentity((connections: LiveState['connections']) => {
  const accessoryIds: string[] = [];
  connections.forEach((connection, accessoryId) => {
    if (connection === 'notResponding') accessoryIds.push(accessoryId);
  });
  return accessoryIds;
});

const listLocks = memoizeByIdentity(({ endpoints }: HomeSnapshot) =>
  endpoints.filter(({ characteristics }) => characteristics.lockState),
);

export function findUnresponsiveAccessories(snapshot: HomeSnapshot, live: LiveState): Accessory[] {
  const { accessories } = getHomeIndex(snapshot);
  return listUnresponsiveIds(live.connections).flatMap((id) => accessories.get(id) ?? []);
}

export function findJammedLocks(snapshot: HomeSnapshot, live: LiveState): Endpoint[] {
  return listLocks(snapshot).filter(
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
