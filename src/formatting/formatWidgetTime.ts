import { DAYS_PER_WEEK } from '@/domain/time/durations';
import { getEpochDay } from '@/domain/time/localTime';

import { formatTime, formatWeekday, formatWithPattern } from './formatTime';
import type { FormatOptions } from './types';

/** "15 Jan 22:30". */
export function formatWidgetDate(timestampMs: number, options: FormatOptions): string {
  return `${formatWithPattern(timestampMs, 'D MMM', options)} ${formatTime(timestampMs, options)}`;
}

/** "22:30" on currentEpochDay, "Sat 22:30" within six days of it, and otherwise "15 Jan 22:30". */
export function formatWidgetTime(
  timestampMs: number,
  currentEpochDay: number,
  options: FormatOptions,
): string {
  const dayCount = Math.abs(getEpochDay(timestampMs, options.timeZone) - currentEpochDay);
  if (dayCount >= DAYS_PER_WEEK) return formatWidgetDate(timestampMs, options);
  const time = formatTime(timestampMs, options);
  return dayCount === 0 ? time : `${formatWeekday(timestampMs, options, 'short')} ${time}`;
}
