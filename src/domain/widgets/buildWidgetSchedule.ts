import { partition, range, sortBy, uniq } from 'es-toolkit';

import type { HomeSnapshot } from '../home/types';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { getDayStartMs, getEpochDay } from '../time/localTime';
import { advanceEntry } from '../timeline/advanceEntry';
import { buildEntries } from '../timeline/buildEntries';
import { TIMELINE_WINDOW_MS } from '../timeline/buildTimeline';
import type { TimelineEntry } from '../timeline/types';

const MAX_ROW_COUNT = 8;
const MAX_DURATION_MS = 7 * DAY_MS;

/** The next entries from startMs until the start of the following period. */
export type WidgetPeriod = { startMs: number; entries: TimelineEntry[] };

/** `expiryMs` is the end of the last period. */
type WidgetSchedule = { periods: WidgetPeriod[]; expiryMs: number };

/** Returns the short interval at which entry repeats at nowMs, or undefined if it does not yet. */
export function getActiveIntervalMinutes(entry: TimelineEntry, nowMs: number): number | undefined {
  const minutes = entry.repeatIntervalMinutes;
  return minutes && entry.timestampMs - nowMs <= minutes * MINUTE_MS ? minutes : undefined;
}

function expandEntries(snapshot: HomeSnapshot, nowMs: number, durationMs: number) {
  const [timedEntries, intervalEntries] = partition(
    buildEntries(snapshot, nowMs, nowMs + durationMs),
    (entry) => entry.repeatIntervalMinutes === undefined,
  );
  const changeTimesMs = uniq(timedEntries.map((entry) => entry.timestampMs));
  return { timedEntries, intervalEntries, changeTimesMs };
}

/**
 * Expands 48 hours if they contain minTimeCount change times. Otherwise it expands until 48 hours
 * after MAX_DURATION_MS, so that a period without entries has an empty Timeline too.
 */
function collectEntries(snapshot: HomeSnapshot, nowMs: number, minTimeCount: number) {
  const expansion = expandEntries(snapshot, nowMs, TIMELINE_WINDOW_MS);
  return expansion.changeTimesMs.length >= minTimeCount
    ? expansion
    : expandEntries(snapshot, nowMs, MAX_DURATION_MS + TIMELINE_WINDOW_MS);
}

function listMidnightsMs(startMs: number, endMs: number, timeZone: string): number[] {
  const epochDays = range(getEpochDay(startMs, timeZone) + 1, getEpochDay(endMs, timeZone) + 1);
  return epochDays.map((epochDay) => getDayStartMs(epochDay, timeZone));
}

/**
 * Interval entries never expire, so they could occupy every row forever. Only the earliest is
 * ordered by time, and the others fill the rows that remain.
 */
function mergeEntries(timedEntries: TimelineEntry[], intervalEntries: TimelineEntry[]) {
  const [earliestEntry, ...otherEntries] = sortBy(intervalEntries, ['timestampMs']);
  if (!earliestEntry) return timedEntries;
  const sortedEntries = sortBy([...timedEntries, earliestEntry], ['timestampMs']);
  return [...sortedEntries, ...otherEntries].slice(0, MAX_ROW_COUNT);
}

/**
 * Returns up to maxPeriodCount periods within 7 days. They start at nowMs, at each change time and
 * at each midnight. The repeated runs of a short interval start none.
 */
export function buildWidgetSchedule(
  snapshot: HomeSnapshot,
  nowMs: number,
  maxPeriodCount: number,
): WidgetSchedule {
  const endMs = nowMs + MAX_DURATION_MS;
  const { timedEntries, intervalEntries, changeTimesMs } = collectEntries(
    snapshot,
    nowMs,
    maxPeriodCount + MAX_ROW_COUNT,
  );
  const firstRunsMs = intervalEntries
    .filter((entry) => !getActiveIntervalMinutes(entry, nowMs))
    .map(({ timestampMs }) => timestampMs);
  const midnightsMs = listMidnightsMs(nowMs, endMs, snapshot.home.timeZone);
  const startTimesMs = uniq([nowMs, ...changeTimesMs, ...firstRunsMs, ...midnightsMs])
    .filter((startMs) => startMs < endMs)
    .sort((first, second) => first - second);

  let nextIndex = 0;
  const periods = startTimesMs.slice(0, maxPeriodCount).map((startMs) => {
    while ((timedEntries[nextIndex]?.timestampMs ?? Infinity) <= startMs) nextIndex++;
    const entries = mergeEntries(
      timedEntries.slice(nextIndex, nextIndex + MAX_ROW_COUNT),
      intervalEntries.flatMap((entry) => advanceEntry(entry, startMs) ?? []),
    );
    return { startMs, entries };
  });
  return { periods, expiryMs: startTimesMs[maxPeriodCount] ?? endMs };
}
