import { memoize } from 'es-toolkit';

import { dayjs } from './dayjs';
import { DAY_MS, MINUTE_MS } from './durations';

/** The offsets of one UTC day. No time zone has two transitions within a day. */
type DayOffsets = { startOffsetMinutes: number; endOffsetMinutes: number; transitionMs: number };

function readOffsetMinutes(timestampMs: number, timeZone: string): number {
  return dayjs(timestampMs).tz(timeZone).utcOffset();
}

/** Returns the first minute after dayStartMs whose offset differs from startOffsetMinutes. */
function findTransitionMs(dayStartMs: number, startOffsetMinutes: number, timeZone: string) {
  let lowMs = dayStartMs;
  let highMs = dayStartMs + DAY_MS;
  while (highMs - lowMs > MINUTE_MS) {
    const middleMs = Math.floor((lowMs + highMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffsetMinutes(middleMs, timeZone) === startOffsetMinutes) lowMs = middleMs;
    else highMs = middleMs;
  }
  return highMs;
}

function readDayOffsets(utcDay: number, timeZone: string): DayOffsets {
  const dayStartMs = utcDay * DAY_MS;
  const startOffsetMinutes = readOffsetMinutes(dayStartMs, timeZone);
  const endOffsetMinutes = readOffsetMinutes(dayStartMs + DAY_MS, timeZone);
  const transitionMs =
    startOffsetMinutes === endOffsetMinutes
      ? Infinity
      : findTransitionMs(dayStartMs, startOffsetMinutes, timeZone);
  return { startOffsetMinutes, endOffsetMinutes, transitionMs };
}

const getOffsetCache = memoize((_timeZone: string) => new Map<number, DayOffsets>());

/** A time zone lookup through Intl is slow, so offsets are read once per zone and UTC day. */
export function getUtcOffsetMinutes(timestampMs: number, timeZone: string): number {
  const utcDay = Math.floor(timestampMs / DAY_MS);
  const cache = getOffsetCache(timeZone);
  let offsets = cache.get(utcDay);
  if (!offsets) {
    offsets = readDayOffsets(utcDay, timeZone);
    cache.set(utcDay, offsets);
  }
  return timestampMs < offsets.transitionMs ? offsets.startOffsetMinutes : offsets.endOffsetMinutes;
}
