import { minBy } from 'es-toolkit';

import type { Endpoint } from '@/domain/home/types';
import { getEndpointEntries } from '@/domain/timeline/getEndpointEntries';
import type { TimelineEntry } from '@/domain/timeline/types';
import type { FormatOptions } from '@/formatting/types';
import { useFormatOptions, useTimeline } from '@/state/hooks';

/** Returns the first scheduled change to any of endpoints, in the words of formatEntry. */
export function useNextChangeText(
  endpoints: Endpoint[],
  formatEntry: (entry: TimelineEntry, nowMs: number, options: FormatOptions) => string,
): string | undefined {
  const options = useFormatOptions();
  const { entries, nowMs } = useTimeline((timeline) => timeline);
  const firstEntries = endpoints.flatMap(({ id }) => getEndpointEntries(entries, id).slice(0, 1));
  const entry = minBy(firstEntries, ({ timestampMs }) => timestampMs);
  return entry && formatEntry(entry, nowMs, options);
}
