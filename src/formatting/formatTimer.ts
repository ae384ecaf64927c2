import { compact } from 'es-toolkit';

import type { TimerInterval, TimerTrigger } from '@/domain/home/automationTypes';
import { DAYS_PER_WEEK } from '@/domain/time/durations';
import { t } from '@/translations';

import { formatDate, formatDuration, formatTime, formatWeekday } from './formatTime';
import type { FormatOptions } from './types';

function formatInterval({ months, days, minutes }: TimerInterval): string {
  return compact([
    months > 0 && t('schedule.duration.months', { count: months }),
    days > 0 && t('schedule.duration.days', { count: days }),
    minutes > 0 && formatDuration(minutes),
  ]).join(' ');
}

/** "07:00 on Fri 8 Jan, once", "07:00, every Friday" or "every 5 min". */
export function formatTimer(
  { fireDateMs, interval }: TimerTrigger,
  options: FormatOptions,
): string {
  const time = formatTime(fireDateMs, options);
  if (!interval) return t('schedule.timer.once', { time, date: formatDate(fireDateMs, options) });

  const { months, days, minutes } = interval;
  if (minutes > 0) return t('schedule.timer.elapsed', { interval: formatInterval(interval) });
  if (months === 1 && days === 0) return t('schedule.timer.monthly', { time });
  if (months === 0 && days === 1) return t('schedule.repeat.daily', { summary: time });
  if (months === 0 && days % DAYS_PER_WEEK === 0) {
    const weekday = formatWeekday(fireDateMs, options, 'long');
    return t('schedule.timer.weekly', { time, weekday, count: days / DAYS_PER_WEEK });
  }
  return t('schedule.timer.calendar', { time, interval: formatInterval(interval) });
}
