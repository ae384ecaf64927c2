import { expandTimer } from './expandTimer';
import { runsOnWeekday } from './runsOnWeekday';
import type { TimeRange } from './types';
import type { Automation, SolarTrigger, TimedTrigger, TimeTrigger } from '../home/automationTypes';
import type { HomeLocation } from '../home/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { getEpochDay, getWeekday, resolveWallClock, type ResolvedTime } from '../time/localTime';
import { getSolarEventMs, getSolarTimes } from '../time/solar';

function matchesDate({ month, day, weekday }: TimeTrigger, epochDay: number): boolean {
  return (
    (weekday === undefined || weekday === getWeekday(epochDay)) &&
    (day === undefined || day === new Date(epochDay * DAY_MS).getUTCDate()) &&
    (month === undefined || month === new Date(epochDay * DAY_MS).getUTCMonth() + 1)
  );
}

function getClockFireTime(trigger: TimeTrigger, epochDay: number, { timeZone }: HomeLocation) {
  if (!matchesDate(trigger, epochDay)) return undefined;
  const wallClockMs = epochDay * DAY_MS + trigger.hour * HOUR_MS + trigger.minute * MINUTE_MS;
  return resolveWallClock(wallClockMs, timeZone);
}

function getSolarFireTime(trigger: SolarTrigger, epochDay: number, location: HomeLocation) {
  const eventMs = getSolarEventMs(getSolarTimes(epochDay, location), trigger.event);
  if (eventMs === undefined) return undefined;
  return { timestampMs: eventMs + trigger.offsetMinutes * MINUTE_MS, isInDstGap: false };
}

/** Returns the fire times of trigger in range, in ascending order, without evaluating conditions. */
export function expandTrigger(
  trigger: TimedTrigger,
  automation: Pick<Automation, 'weekdays'>,
  location: HomeLocation,
  range: TimeRange,
): ResolvedTime[] {
  if (trigger.type === 'timer') return expandTimer(trigger, location.timeZone, range);

  // A solar event or a DST transition can move a fire time to an adjacent date.
  const offsetMs = trigger.type === 'solar' ? trigger.offsetMinutes * MINUTE_MS : 0;
  const firstDay = getEpochDay(range.startMs - offsetMs, location.timeZone) - 1;
  const lastDay = getEpochDay(range.endMs - offsetMs, location.timeZone) + 1;

  const times: ResolvedTime[] = [];
  for (let epochDay = firstDay; epochDay <= lastDay; epochDay++) {
    if (!runsOnWeekday(automation, getWeekday(epochDay))) continue;
    const time =
      trigger.type === 'time'
        ? getClockFireTime(trigger, epochDay, location)
        : getSolarFireTime(trigger, epochDay, location);
    if (time && time.timestampMs > range.startMs && time.timestampMs <= range.endMs) {
      times.push(time);
    }
  }
  return times;
}
