import { dayjs } from './dayjs';
import { DAY_MS, MINUTE_MS } from './durations';

/** Contains at most one transition: the closest two, in Asia/Gaza, are almost 7 days apart. */
const PERIOD_MS = 6 * DAY_MS;

type PeriodOffsets = { startOffsetMinutes: number; endOffsetMinutes: number; transitionMs: number };

/** By time zone, then by period index. */
const offsetCache = new Map<string, Map<number, PeriodOffsets>>();

function readOffsetMinutes(timestampMs: number, timeZone: string): number {
  return dayjs(timestampMs).tz(timeZone).utcOffset();
}

/** Returns the first minute of the period at startMs whose offset is not startOffsetMinutes. */
function findTransitionMs(startMs: number, startOffsetMinutes: number, timeZone: string): number {
  let lowMs = startMs;
  let highMs = startMs + PERIOD_MS;
  while (highMs - lowMs > MINUTE_MS) {
    const middleMs = Math.floor((lowMs + highMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffsetMinutes(middleMs, timeZone) === startOffsetMinutes) lowMs = middleMs;
    else highMs = middleMs;
  }
  return highMs;
}

function loadPeriodOffsets(periodIndex: number, timeZone: string): PeriodOffsets {
  const startMs = periodIndex * PERIOD_MS;
  const startOffsetMinutes = readOffsetMinutes(startMs, timeZone);
  const endOffsetMinutes = readOffsetMinutes(startMs + PERIOD_MS, timeZone);
  const transitionMs =
    startOffsetMinutes === endOffsetMinutes
      ? Infinity
      : findTransitionMs(startMs, startOffsetMinutes, timeZone);

  const offsets = { startOffsetMinutes, endOffsetMinutes, transitionMs };
  const zoneCache = offsetCache.get(timeZone) ?? new Map<number, PeriodOffsets>();
  offsetCache.set(timeZone, zoneCache.set(periodIndex, offsets));
  return offsets;
}

/** A time zone lookup through Intl is slow, so offsets are read once per zone and period. */
export function getUtcOffsetMinutes(timestampMs: number, timeZone: string): number {
  const periodIndex = Math.floor(timestampMs / PERIOD_MS);
  const offsets =
    offsetCache.get(timeZone)?.get(periodIndex) ?? loadPeriodOffsets(periodIndex, timeZone);
  return timestampMs < offsets.transitionMs ? offsets.startOffsetMinutes : offsets.endOffsetMinutes;
}
