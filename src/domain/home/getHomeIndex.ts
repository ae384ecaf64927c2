import type { Automation } from './automationTypes';
import type { Accessory, Endpoint, HomeSnapshot, Room, Scene } from './types';
import { memoizeByIdentity } from '../memoizeByIdentity';

export type HomeIndex = {
  rooms: ReadonlyMap<string, Room>;
  accessories: ReadonlyMap<string, Accessory>;
  endpoints: ReadonlyMap<string, Endpoint>;
  scenes: ReadonlyMap<string, Scene>;
  automations: ReadonlyMap<string, Automation>;
  endpointsByAccessoryId: ReadonlyMap<string, Endpoint[]>;
};

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  items.forEach((item) => itemsById.set(item.id, item));
  return itemsById;
}

function buildHomeIndex(snapshot: HomeSnapshot): HomeIndex {
  const endpointsByAccessoryId = new Map<string, Endpoint[]>();
  snapshot.accessories.forEach(({ id }) => endpointsByAccessoryId.set(id, []));
  snapshot.endpoints.forEach((endpoint) =>
    endpointsByAccessoryId.get(endpoint.accessoryId)?.push(endpoint),
  );
  return {
    rooms: indexById(snapshot.rooms),
    accessories: indexById(snapshot.accessories),
    endpoints: indexById(snapshot.endpoints),
    scenes: indexById(snapshot.scenes),
    automations: indexById(snapshot.automations),
    endpointsByAccessoryId,
  };
}

/** Returns the objects of snapshot by id. Snapshots are immutable, so each is indexed once. */
export const getHomeIndex = memoizeByIdentity(buildHomeIndex);

export function getRoomName(
  snapshot: HomeSnapshot,
  roomId: string | undefined,
): string | undefined {
  return roomId === undefined ? undefined : getHomeIndex(snapshot).rooms.get(roomId)?.name;
}

export function getAccessoryEndpoints(snapshot: HomeSnapshot, accessoryId: string): Endpoint[] {
  return getHomeIndex(snapshot).endpointsByAccessoryId.get(accessoryId) ?? [];
}

export function findEndpoint(snapshot: HomeSnapshot, endpointId: string | undefined) {
  return endpointId === undefined ? undefined : getHomeIndex(snapshot).endpoints.get(endpointId);
}

/** Returns the distinct accessories that own the endpoints of references, in order of appearance. */
export function getAccessoryIds(
  snapshot: HomeSnapshot,
  references: { endpointId?: string }[],
): string[] {
  const accessoryIds = references.flatMap(
    ({ endpointId }) => findEndpoint(snapshot, endpointId)?.accessoryId ?? [],
  );
  return [...new Set(accessoryIds)];
}
