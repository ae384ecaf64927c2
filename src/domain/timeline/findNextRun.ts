import { expandOccurrences } from './expandOccurrences';
import type { Occurrence } from './types';
import type { Automation, Trigger } from '../home/automationTypes';
import type { HomeLocation } from '../home/types';
import { DAY_MS } from '../time/durations';
import { hasCoordinates } from '../time/solar';

/** Covers every combination of season and weekday. */
const ANNUAL_SEARCH_LIMIT_MS = (366 + 7) * DAY_MS;

/** Covers the longest gap between two leap days. */
const DATE_SEARCH_LIMIT_MS = 8 * 366 * DAY_MS;

const MAX_STEP_MS = 16 * DAY_MS;

function getSearchLimitMs(trigger: Trigger, location: HomeLocation): number {
  switch (trigger.type) {
    case 'time':
      return trigger.day === undefined ? ANNUAL_SEARCH_LIMIT_MS : DATE_SEARCH_LIMIT_MS;
    case 'solar':
      return hasCoordinates(location) ? ANNUAL_SEARCH_LIMIT_MS : 0;
    case 'timer':
      return DATE_SEARCH_LIMIT_MS;
    default:
      return 0;
  }
}

/** Returns the first run after nowMs, or undefined if automation is disabled or has no timed run. */
export function findNextRun(
  automation: Automation,
  home: HomeLocation,
  nowMs: number,
): Occurrence | undefined {
  if (!automation.isEnabled) return undefined;
  const searchEndMs =
    nowMs + Math.max(...automation.triggers.map((trigger) => getSearchLimitMs(trigger, home)));

  // Most automations run within a day, so the search starts with one day and doubles its step.
  let startMs = nowMs;
  for (let stepMs = DAY_MS; startMs < searchEndMs; stepMs = Math.min(2 * stepMs, MAX_STEP_MS)) {
    const endMs = startMs + stepMs;
    const occurrence = expandOccurrences(automation, home, { startMs, endMs })[0];
    if (occurrence) return occurrence;
    startMs = endMs;
  }
  return undefined;
}
