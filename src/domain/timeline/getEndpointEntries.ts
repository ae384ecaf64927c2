import { groupBy } from 'es-toolkit';

import type { TimelineEntry } from './types';

const NO_ENTRIES: TimelineEntry[] = [];

const indexCache = new WeakMap<TimelineEntry[], Record<string, TimelineEntry[]>>();

/** Returns the entries of one endpoint, in order. Each array of entries is indexed once. */
export function getEndpointEntries(entries: TimelineEntry[], endpointId: string): TimelineEntry[] {
  const index = indexCache.get(entries) ?? groupBy(entries, (entry) => entry.endpointId ?? '');
  indexCache.set(entries, index);
  return index[endpointId] ?? NO_ENTRIES;
}
