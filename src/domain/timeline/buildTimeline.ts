import { buildEntries } from './buildEntries';
import { hasSolarTrigger } from './dependsOnSun';
import { expandTrigger } from './expandTrigger';
import { isTimedTrigger } from './isTimedTrigger';
import type { Timeline, TimeRange, UntimedAutomation } from './types';
import type { Trigger } from '../home/automationTypes';
import type { HomeLocation, HomeSnapshot } from '../home/types';
import { HOUR_MS } from '../time/durations';
import { hasCoordinates } from '../time/solar';

export const TIMELINE_WINDOW_MS = 48 * HOUR_MS;

function isSchedulable(trigger: Trigger, location: HomeLocation, range: TimeRange): boolean {
  if (trigger.type !== 'solar') return isTimedTrigger(trigger);
  return expandTrigger(trigger, { weekdays: [] }, location, range).length > 0;
}

function getUntimedReason(
  triggers: Trigger[],
  location: HomeLocation,
): UntimedAutomation['reason'] {
  if (!hasSolarTrigger({ triggers })) return 'untimedTrigger';
  return hasCoordinates(location) ? 'noSolarEvent' : 'locationUnknown';
}

function findUntimedAutomations({ automations, home }: HomeSnapshot, range: TimeRange) {
  const untimedAutomations: UntimedAutomation[] = [];
  for (const automation of automations) {
    if (!automation.isEnabled) continue;
    const triggers = automation.triggers.filter((trigger) => !isSchedulable(trigger, home, range));
    if (triggers.length === 0) continue;
    untimedAutomations.push({ ...automation, triggers, reason: getUntimedReason(triggers, home) });
  }
  return untimedAutomations;
}

/** Returns the changes in (nowMs, nowMs + 48 h], and the enabled automations that have no time. */
export function buildTimeline(snapshot: HomeSnapshot, nowMs: number): Timeline {
  const endMs = nowMs + TIMELINE_WINDOW_MS;
  return {
    entries: buildEntries(snapshot, nowMs, endMs),
    untimedAutomations: findUntimedAutomations(snapshot, { startMs: nowMs, endMs }),
  };
}
