import type { DeviceItem, DeviceListItem } from './types';
import type { Endpoint } from '../home/types';
import { searchItems } from '../search/searchItems';
import { splitByMatches } from '../search/splitByMatches';

/** Returns the items that match query by name, service, room or kind, best match first. */
export function searchDevices<Item extends DeviceListItem>(items: Item[], query: string): Item[] {
  return searchItems(items, query);
}

/** Returns the endpoints of item whose own names match a word of query. */
export function findMatchingEndpoints(
  { endpoints, searchText }: DeviceItem,
  query: string,
): Endpoint[] {
  if (query === '') return [];
  return endpoints.filter(({ shortName }) =>
    splitByMatches(shortName, query, searchText).some(({ isMatch }) => isMatch),
  );
}
