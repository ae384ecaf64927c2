import type { TimerInterval } from '@/domain/home/automationTypes';
import { DAYS_PER_WEEK } from '@/domain/time/durations';

import type { DateComponents } from './homeKitTypes';

const COMPONENT_RANGES = [
  { name: 'month', min: 1, max: 12 },
  { name: 'day', min: 1, max: 31 },
  { name: 'weekday', min: 1, max: 7 },
  { name: 'hour', min: 0, max: 23 },
  { name: 'minute', min: 0, max: 59 },
  { name: 'second', min: 0, max: 59 },
] as const;

/** HomeKit's longest interval is five weeks, so a duration of more than a year is corrupt. */
const MAX_DURATION_DAYS = 366;
const MAX_DURATION_MONTHS = 12;
const MINUTES_PER_DAY = 1440;

export const MAX_DURATION_SECONDS = MAX_DURATION_DAYS * MINUTES_PER_DAY * 60;

/** True when each component that is present is a possible part of a date or a clock time. */
export function isValidDateTime(components: DateComponents): boolean {
  return COMPONENT_RANGES.every(({ name, min, max }) => {
    const value = components[name];
    return value === undefined || (Number.isInteger(value) && value >= min && value <= max);
  });
}

/** Converts Foundation's weekday, where Sunday is 1, to the domain's, where Sunday is 0. */
export function mapWeekday({ weekday }: DateComponents): number | undefined {
  return weekday === undefined ? undefined : weekday - 1;
}

export function sumSeconds({ hour = 0, minute = 0, second = 0 }: DateComponents): number {
  return (hour * 60 + minute) * 60 + second;
}

/** Returns the signed duration of components, or undefined if it is out of range. */
export function mapOffsetMinutes(components: DateComponents = {}): number | undefined {
  const minutes = (components.day ?? 0) * MINUTES_PER_DAY + sumSeconds(components) / 60;
  return Math.abs(minutes) <= MAX_DURATION_DAYS * MINUTES_PER_DAY ? minutes : undefined;
}

/** Returns undefined for a recurrence that is empty, negative or out of range. */
export function mapInterval(recurrence: DateComponents): TimerInterval | undefined {
  const months = recurrence.month ?? 0;
  const days = (recurrence.weekOfYear ?? 0) * DAYS_PER_WEEK + (recurrence.day ?? 0);
  const minutes = sumSeconds(recurrence) / 60;
  const isValid =
    Math.min(months, days, minutes) >= 0 &&
    months + days + minutes > 0 &&
    months <= MAX_DURATION_MONTHS &&
    days + minutes / MINUTES_PER_DAY <= MAX_DURATION_DAYS;
  return isValid ? { months, days, minutes } : undefined;
}
