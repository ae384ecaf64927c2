import { groupBy } from 'es-toolkit';

import type { SegmentPosition } from '@/components/ui/Card';
import { getEpochDay } from '@/domain/time/localTime';
import type { Timeline, TimelineEntry, UntimedAutomation } from '@/domain/timeline/types';

/** A card with more rows than this shows only the first few until it is expanded. */
const MAX_UNCOLLAPSED_ROW_COUNT = 8;
const COLLAPSED_ROW_COUNT = 4;

export type TimelineItem = { key: string } & (
  | { type: 'day'; timestampMs: number }
  | { type: 'cardHeader'; timestampMs: number; entries: TimelineEntry[]; isMixed: boolean }
  | ({ type: 'entry'; entry: TimelineEntry; isMixed: boolean } & SegmentPosition)
  | { type: 'expander'; timestampMs: number; hiddenEntries: TimelineEntry[] }
  | { type: 'untimedHeader' }
  | ({ type: 'untimed'; automation: UntimedAutomation } & SegmentPosition)
);

/** True if one header cannot describe all of entries, so that each row names its own source. */
function hasMixedSources([first, ...others]: TimelineEntry[]): boolean {
  return others.some(
    ({ automationId, isConditional }) =>
      automationId !== first?.automationId || isConditional !== first.isConditional,
  );
}

function buildCardItems(timestampMs: number, entries: TimelineEntry[], isExpanded: boolean) {
  const isMixed = hasMixedSources(entries);
  const isCollapsible = entries.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const visibleCount = isCollapsible && !isExpanded ? COLLAPSED_ROW_COUNT : entries.length;

  const items: TimelineItem[] = [
    { type: 'cardHeader', key: `card:${timestampMs}`, timestampMs, entries, isMixed },
  ];
  entries.slice(0, visibleCount).forEach((entry, index) => {
    const isLast = !isCollapsible && index === visibleCount - 1;
    items.push({ type: 'entry', key: entry.id, entry, isMixed, isFirst: index === 0, isLast });
  });
  if (isCollapsible) {
    const hiddenEntries = entries.slice(visibleCount);
    items.push({ type: 'expander', key: `expander:${timestampMs}`, timestampMs, hiddenEntries });
  }
  return items;
}

/** Flattens timeline into the headers and rows of one virtualized list. */
export function buildTimelineItems(
  { entries, untimedAutomations }: Timeline,
  timeZone: string,
  expandedTimestamps: number[],
): TimelineItem[] {
  const items: TimelineItem[] = [];
  const entriesByTimestamp = groupBy(entries, ({ timestampMs }) => timestampMs);
  let currentEpochDay: number | undefined;

  for (const timestampMs of new Set(entries.map((entry) => entry.timestampMs))) {
    const epochDay = getEpochDay(timestampMs, timeZone);
    if (epochDay !== currentEpochDay)
      items.push({ type: 'day', key: `day:${epochDay}`, timestampMs });
    currentEpochDay = epochDay;
    const isExpanded = expandedTimestamps.includes(timestampMs);
    items.push(...buildCardItems(timestampMs, entriesByTimestamp[timestampMs] ?? [], isExpanded));
  }

  if (untimedAutomations.length > 0) items.push({ type: 'untimedHeader', key: 'untimed' });
  untimedAutomations.forEach((automation, index) => {
    const position = { isFirst: index === 0, isLast: index === untimedAutomations.length - 1 };
    items.push({ type: 'untimed', key: `untimed:${automation.id}`, automation, ...position });
  });
  return items;
}
