import type { TimeRange } from './types';
import type { TimerInterval, TimerTrigger, Trigger } from '../home/automationTypes';
import { dayjs } from '../time/dayjs';
import { DAY_MS, MINUTE_MS, MINUTES_PER_HOUR } from '../time/durations';
import { getWallClockMs, resolveWallClock, type ResolvedTime } from '../time/localTime';

const MAX_DAYS_PER_MONTH = 31;

/** Returns the interval of a timer that repeats more often than hourly, otherwise undefined. */
export function getShortIntervalMinutes(trigger: Trigger): number | undefined {
  if (trigger.type !== 'timer' || !trigger.interval) return undefined;
  const { months, days, minutes } = trigger.interval;
  return months === 0 && days === 0 && minutes < MINUTES_PER_HOUR ? minutes : undefined;
}

function addIntervals(
  fireDateMs: number,
  { months, days, minutes }: TimerInterval,
  intervalCount: number,
  timeZone: string,
): ResolvedTime {
  const elapsedMs = intervalCount * minutes * MINUTE_MS;
  if (intervalCount === 0 || (months === 0 && days === 0)) {
    return { timestampMs: fireDateMs + elapsedMs, isInDstGap: false };
  }
  let wallClockMs = getWallClockMs(fireDateMs, timeZone);
  if (months > 0) {
    wallClockMs = dayjs
      .utc(wallClockMs)
      .add(intervalCount * months, 'month')
      .valueOf();
  }
  const time = resolveWallClock(wallClockMs + intervalCount * days * DAY_MS, timeZone);
  return { timestampMs: time.timestampMs + elapsedMs, isInDstGap: time.isInDstGap };
}

/** Returns the fire times of timer in range. An interval under one hour yields only its first. */
export function expandTimer(
  timer: TimerTrigger,
  timeZone: string,
  { startMs, endMs }: TimeRange,
): ResolvedTime[] {
  const { fireDateMs, interval } = timer;
  if (!interval) {
    const isInRange = fireDateMs > startMs && fireDateMs <= endMs;
    return isInRange ? [{ timestampMs: fireDateMs, isInDstGap: false }] : [];
  }

  // fireDateMs can be years old. The estimate is low by one to allow for a DST transition.
  const maxIntervalMs =
    (interval.months * MAX_DAYS_PER_MONTH + interval.days) * DAY_MS + interval.minutes * MINUTE_MS;
  const pastIntervalCount = Math.max(0, Math.floor((startMs - fireDateMs) / maxIntervalMs) - 1);
  const maxTimeCount = getShortIntervalMinutes(timer) === undefined ? Infinity : 1;

  const times: ResolvedTime[] = [];
  for (let intervalCount = pastIntervalCount; times.length < maxTimeCount; intervalCount++) {
    const time = addIntervals(fireDateMs, interval, intervalCount, timeZone);
    if (time.timestampMs > endMs) break;
    if (time.timestampMs > startMs) times.push(time);
  }
  return times;
}
