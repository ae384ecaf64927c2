import { DAY_MS, DAYS_PER_WEEK, MINUTE_MS } from './durations';
import { getUtcOffsetMinutes } from './getUtcOffsetMinutes';

export { getUtcOffsetMinutes };

export type LocalTime = {
  /** The local date, as the number of days since 1970-01-01. */
  epochDay: number;
  year: number;
  /** 1 is January. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
};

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

export function getLocalTime(timestampMs: number, timeZone: string): LocalTime {
  const wallClock = new Date(getWallClockMs(timestampMs, timeZone));
  return {
    epochDay: Math.floor(wallClock.getTime() / DAY_MS),
    year: wallClock.getUTCFullYear(),
    month: wallClock.getUTCMonth() + 1,
    day: wallClock.getUTCDate(),
    weekday: wallClock.getUTCDay(),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

/** Returns the first instant of epochDay, which is 01:00 where DST skips midnight. */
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
