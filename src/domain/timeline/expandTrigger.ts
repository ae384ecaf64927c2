import { expandTimer } from './expandTimer';
import { runsOnWeekday } from './runsOnWeekday';
import type { TimeRange } from './types';
import type { Automation, SolarTrigger, TimedTrigger, TimeTrigger } from '../home/automationTypes';
import type { HomeLocation } from '../home/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import {
  getUtcOffsetMinutes,
  getWeekday,
  resolveWallClock,
  type ResolvedTime,
} from '../time/localTime';
import { getSolarEventMs, getSolarTimes } from '../time/solar';

/**
 * How far a fire time can lie from its nominal time: a clock time by a change of the UTC offset,
 * and a solar event by its distance from noon.
 */
const MAX_DEVIATIONS_MS = { time: 3 * HOUR_MS, solar: 27 * HOUR_MS };

/** Returns the clock time, or noon plus the solar offset, in milliseconds after midnight. */
function getNominalTimeMs(trigger: TimeTrigger | SolarTrigger): number {
  return trigger.type === 'time'
    ? trigger.hour * HOUR_MS + trigger.minute * MINUTE_MS
    : DAY_MS / 2 + trigger.offsetMinutes * MINUTE_MS;
}

function matchesDate({ month, day, weekday }: TimeTrigger, epochDay: number): boolean {
  return (
    (weekday === undefined || weekday === getWeekday(epochDay)) &&
    (day === undefined || day === new Date(epochDay * DAY_MS).getUTCDate()) &&
    (month === undefined || month === new Date(epochDay * DAY_MS).getUTCMonth() + 1)
  );
}

function getClockFireTime(trigger: TimeTrigger, epochDay: number, { timeZone }: HomeLocation) {
  if (!matchesDate(trigger, epochDay)) return undefined;
  return resolveWallClock(epochDay * DAY_MS + getNominalTimeMs(trigger), timeZone);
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

  const { startMs, endMs } = range;
  const nominalUtcTimeMs =
    getNominalTimeMs(trigger) - getUtcOffsetMinutes(startMs, location.timeZone) * MINUTE_MS;
  const maxDeviationMs = MAX_DEVIATIONS_MS[trigger.type];
  const firstDay = Math.ceil((startMs - nominalUtcTimeMs - maxDeviationMs) / DAY_MS);
  const lastDay = Math.floor((endMs - nominalUtcTimeMs + maxDeviationMs) / DAY_MS);

  const times: ResolvedTime[] = [];
  for (let epochDay = firstDay; epochDay <= lastDay; epochDay++) {
    if (!runsOnWeekday(automation, getWeekday(epochDay))) continue;
    const time =
      trigger.type === 'time'
        ? getClockFireTime(trigger, epochDay, location)
        : getSolarFireTime(trigger, epochDay, location);
    if (time && time.timestampMs > startMs && time.timestampMs <= endMs) times.push(time);
  }
  return times;
}
