import { sortBy } from 'es-toolkit';

import { createDeviceItem } from '../devices/createDeviceItem';
import type { DeviceItem } from '../devices/types';
import { getCategory } from '../home/endpointKinds';
import { getAccessoryEndpoints } from '../home/getHomeIndex';
import type { Endpoint, HomeSnapshot } from '../home/types';
import { sortByName } from '../search/sortByName';

export type PlaceableDevice = DeviceItem & { endpoint: Endpoint };

export function isPlaceable({ kind }: Endpoint): boolean {
  return ['light', 'plug', 'lock'].includes(getCategory(kind));
}

/** Returns what can have a marker: lights, then plugs and locks, each by room and then by name. */
export function listPlaceableDevices(snapshot: HomeSnapshot): PlaceableDevice[] {
  const roomIndexes = new Map(snapshot.rooms.map(({ id }, index) => [id, index]));
  const devices = snapshot.accessories.flatMap((accessory) =>
    getAccessoryEndpoints(snapshot, accessory.id)
      .filter(isPlaceable)
      .map((endpoint) => ({ ...createDeviceItem(snapshot, accessory, [endpoint]), endpoint })),
  );
  return sortBy(sortByName(devices), [
    ({ endpoint }) => Number(endpoint.kind !== 'light'),
    ({ endpoint }) => roomIndexes.get(endpoint.roomId ?? '') ?? roomIndexes.size,
  ]);
}
