import { groupBy } from 'es-toolkit';

import type { TimelineEntry } from './types';
import { memoizeByIdentity } from '../memoizeByIdentity';

const NO_ENTRIES: TimelineEntry[] = [];

const groupByEndpointId = memoizeByIdentity((entries: TimelineEntry[]) =>
  groupBy(entries, (entry) => entry.endpointId ?? ''),
);

/** Returns the entries of one endpoint, in order. Each array of entries is indexed once. */
export function getEndpointEntries(entries: TimelineEntry[], endpointId: string): TimelineEntry[] {
  return groupByEndpointId(entries)[endpointId] ?? NO_ENTRIES;
}
