import type { Automation } from '../home/automationTypes';

/** weekday is 0 for Sunday. */
export function runsOnWeekday(
  { weekdays }: Pick<Automation, 'weekdays'>,
  weekday: number,
): boolean {
  return weekdays.length === 0 || weekdays.includes(weekday);
}
