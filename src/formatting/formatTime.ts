import { dayjs } from '@/domain/time/dayjs';
import { DAYS_PER_WEEK, MINUTES_PER_HOUR } from '@/domain/time/durations';
import { getEpochDay, getWallClockMs } from '@/domain/time/localTime';
import { t } from '@/translations';

import type { DisplayPreferences, FormatOptions } from './types';

const DAYS_PER_YEAR = 365;

/** By the number of days after today. */
const RELATIVE_DAYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Formats timestampMs in the home's time zone with a Day.js pattern. */
export function formatWithPattern(
  timestampMs: number,
  pattern: string,
  options: FormatOptions,
): string {
  return dayjs.utc(getWallClockMs(timestampMs, options.timeZone)).format(pattern);
}

/** Formats a time of day that is given as milliseconds after any midnight. */
export function formatClockTime(wallClockMs: number, preferences: DisplayPreferences): string {
  return dayjs.utc(wallClockMs).format(preferences.uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "22:30" or "10:30 pm". */
export function formatTime(timestampMs: number, options: FormatOptions): string {
  return formatClockTime(getWallClockMs(timestampMs, options.timeZone), options);
}

/** "Friday" or "Fri". */
export function formatWeekday(
  timestampMs: number,
  options: FormatOptions,
  width: 'long' | 'short',
): string {
  return formatWithPattern(timestampMs, width === 'long' ? 'dddd' : 'ddd', options);
}

/** "Fri 8 Jan". */
export function formatDate(timestampMs: number, options: FormatOptions): string {
  return formatWithPattern(timestampMs, 'ddd D MMM', options);
}

function countDaysFromNow(timestampMs: number, nowMs: number, { timeZone }: FormatOptions): number {
  return getEpochDay(timestampMs, timeZone) - getEpochDay(nowMs, timeZone);
}

/** The shortest unambiguous name: "Today", "Sunday", "25 Dec" or "29 Feb 2028". */
export function formatDayName(timestampMs: number, nowMs: number, options: FormatOptions): string {
  const dayCount = countDaysFromNow(timestampMs, nowMs, options);
  const relativeDay = RELATIVE_DAYS.get(dayCount);
  if (relativeDay) return t(`schedule.day.${relativeDay}`);
  if (dayCount > 0 && dayCount < DAYS_PER_WEEK) return formatWeekday(timestampMs, options, 'long');
  const pattern = Math.abs(dayCount) < DAYS_PER_YEAR ? 'D MMM' : 'D MMM YYYY';
  return formatWithPattern(timestampMs, pattern, options);
}

/** For the middle of a sentence: "today at 20:45", "Monday at 06:45" or "25 Dec at 07:00". */
export function formatDayAndTime(
  timestampMs: number,
  nowMs: number,
  options: FormatOptions,
): string {
  const time = formatTime(timestampMs, options);
  const relativeDay = RELATIVE_DAYS.get(countDaysFromNow(timestampMs, nowMs, options));
  if (relativeDay) return t(`schedule.dayAndTime.${relativeDay}`, { time });
  return t('schedule.dayAndTime.named', { day: formatDayName(timestampMs, nowMs, options), time });
}

/** "30 s", "45 min", "2 h" or "2 h 5 min". */
export function formatDuration(totalMinutes: number): string {
  if (totalMinutes > 0 && totalMinutes < 1) {
    return t('schedule.duration.seconds', { seconds: Math.round(totalMinutes * 60) });
  }
  const hours = Math.floor(Math.round(totalMinutes) / MINUTES_PER_HOUR);
  const minutes = Math.round(totalMinutes) % MINUTES_PER_HOUR;
  if (hours === 0) return t('schedule.duration.minutes', { minutes });
  if (minutes === 0) return t('schedule.duration.hours', { hours });
  return t('schedule.duration.hoursAndMinutes', { hours, minutes });
}
