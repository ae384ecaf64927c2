import { memoize } from 'es-toolkit';

import type { EndpointKind } from '@/domain/home/endpointKinds';
import { findEndpoint } from '@/domain/home/getHomeIndex';
import type { HomeSnapshot } from '@/domain/home/types';
import { getEpochDay } from '@/domain/time/localTime';
import type { TimelineEntry } from '@/domain/timeline/types';
import { getActiveIntervalMinutes, type WidgetPeriod } from '@/domain/widgets/buildWidgetSchedule';
import { formatEntrySource } from '@/formatting/formatEntrySource';
import { formatTarget } from '@/formatting/formatTarget';
import { formatDuration } from '@/formatting/formatTime';
import { formatWidgetTime } from '@/formatting/formatWidgetTime';
import type { FormatOptions } from '@/formatting/types';
import { t } from '@/translations';

import { truncateToBytes } from './utf8';
import type { WidgetRow } from './WidgetService';

/** 60 Latin, 30 Cyrillic or 20 Chinese characters, each of which fills the widest row. */
export const MAX_NAME_BYTES = 60;

const PRIVATE_KINDS: EndpointKind[] = ['lock', 'door', 'garageDoor', 'alarm'];

function getTargetKey({ kind, actions }: TimelineEntry): string {
  return `${kind}:${actions.map(({ characteristic, value }) => `${characteristic}=${value}`).join()}`;
}

/** Returns a function that formats a period's rows. Periods overlap, so it caches every text. */
export function createRowFormatter(snapshot: HomeSnapshot, options: FormatOptions) {
  const formatName = memoize((name: string) => truncateToBytes(name, MAX_NAME_BYTES));
  const formatEntryTarget = memoize((entry: TimelineEntry) => formatTarget(entry, options), {
    getCacheKey: getTargetKey,
  });
  const formatInterval = memoize((minutes: number) =>
    t('widgets.repeats', { duration: formatDuration(minutes) }),
  );

  function formatRow(entry: TimelineEntry, time: string): WidgetRow {
    const endpoint = findEndpoint(snapshot, entry.endpointId);
    const name = formatName(endpoint?.name ?? formatEntrySource(entry, snapshot, options));
    const row: WidgetRow = { time, name, target: formatEntryTarget(entry) };
    if (entry.isConditional) row.isConditional = true;
    if (endpoint && PRIVATE_KINDS.includes(endpoint.kind)) row.isPrivate = true;
    return row;
  }

  const getTimedRowFormatter = memoize((epochDay: number) => {
    const formatRowTime = memoize((timestampMs: number) =>
      formatWidgetTime(timestampMs, epochDay, options),
    );
    return memoize((entry: TimelineEntry) => formatRow(entry, formatRowTime(entry.timestampMs)));
  });

  return ({ startMs, entries }: WidgetPeriod): WidgetRow[] => {
    const formatTimedRow = getTimedRowFormatter(getEpochDay(startMs, options.timeZone));
    return entries.map((entry) => {
      // A period spans many runs of a short interval, so the time of one run would become stale.
      const minutes = getActiveIntervalMinutes(entry, startMs);
      return minutes ? formatRow(entry, formatInterval(minutes)) : formatTimedRow(entry);
    });
  };
}
