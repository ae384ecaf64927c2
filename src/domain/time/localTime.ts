import { DAY_MS, DAYS_PER_WEEK, MINUTE_MS } from './durations';
import { getUtcOffsetMinutes } from './getUtcOffsetMinutes';

export { getUtcOffsetMinutes };

export type ResolvedTime = { timestampMs: number; isInDstGap: boolean };

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Returns the local date and clock time, encoded as the UTC timestamp with the same fields. */
export function getWallClockMs(timestampMs: number, timeZone: string): number {
  return timestampMs + getUtcOffsetMinutes(timestampMs, timeZone) * MINUTE_MS;
}

/**
 * The inverse of getWallClockMs. A clock time that a DST transition skips moves forward by the gap,
 * and a repeated one resolves to its earlier instant.
 */
export function resolveWallClock(wallClockMs: number, timeZone: string): ResolvedTime {
  const oldOffsetMs = getUtcOffsetMinutes(wallClockMs - DAY_MS, timeZone) * MINUTE_MS;
  const candidateMs = wallClockMs - oldOffsetMs;
  const shiftMs = getWallClockMs(candidateMs, timeZone) - wallClockMs;
  if (shiftMs === 0) return { timestampMs: candidateMs, isInDstGap: false };

  const isInDstGap = getWallClockMs(candidateMs - shiftMs, timeZone) !== wallClockMs;
  return { timestampMs: isInDstGap ? candidateMs : candidateMs - shiftMs, isInDstGap };
}

export function getEpochDay(timestampMs: number, timeZone: string): number {
  return Math.floor(getWallClockMs(timestampMs, timeZone) / DAY_MS);
}

/** Returns 0 for a Sunday. */
export function getWeekday(epochDay: number): number {
  return ((epochDay % DAYS_PER_WEEK) + DAYS_PER_WEEK + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
}

export function getDayStartMs(epochDay: number, timeZone: string): number {
  return resolveWallClock(epochDay * DAY_MS, timeZone).timestampMs;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
