import { dayjs } from '@/domain/time/dayjs';
import { t } from '@/translations';

import { formatNames } from './formatNames';

const DISPLAY_ORDER = [1, 2, 3, 4, 5, 6, 0];
const WEEKDAY_NAMES = DISPLAY_ORDER.map((weekday) => dayjs.utc(0).day(weekday).format('ddd'));
const MIN_RANGE_LENGTH = 3;

/** "Mon–Fri", "Sat and Sun" or "Mon, Wed and Fri". weekdays is not empty, and 0 is Sunday. */
export function formatWeekdays(weekdays: number[]): string {
  const selection = DISPLAY_ORDER.map((weekday) => weekdays.includes(weekday));
  const names = WEEKDAY_NAMES.filter((_name, index) => selection[index]);
  const isConsecutive = selection.lastIndexOf(true) - selection.indexOf(true) === names.length - 1;
  return isConsecutive && names.length >= MIN_RANGE_LENGTH
    ? t('schedule.weekdayRange', { first: names[0], last: names.at(-1) })
    : formatNames(names);
}
