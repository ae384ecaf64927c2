import { reduceCondition } from './evaluateCondition';
import { getShortIntervalMinutes } from './expandTimer';
import { expandTrigger } from './expandTrigger';
import { isTimedTrigger } from './isTimedTrigger';
import type { Occurrence, TimeRange } from './types';
import type { Automation } from '../home/automationTypes';
import type { HomeLocation } from '../home/types';

/** Sorts occurrences and keeps one per instant, preferring one that is certain to run. */
function mergeOccurrences(occurrences: Occurrence[]): Occurrence[] {
  return occurrences
    .sort(
      (first, second) =>
        first.timestampMs - second.timestampMs ||
        Number(first.isConditional) - Number(second.isConditional),
    )
    .filter(({ timestampMs }, index, sorted) => timestampMs !== sorted[index - 1]?.timestampMs);
}

/** Returns the runs of automation in range whose condition is not false, in ascending order. */
export function expandOccurrences(
  automation: Automation,
  location: HomeLocation,
  range: TimeRange,
): Occurrence[] {
  const { condition, triggers } = automation;
  const occurrences: Occurrence[] = [];
  for (const trigger of triggers.filter(isTimedTrigger)) {
    const triggerEvent = trigger.type === 'solar' ? trigger.event : undefined;
    const repeatIntervalMinutes = getShortIntervalMinutes(trigger);
    for (const { timestampMs, isInDstGap } of expandTrigger(trigger, automation, location, range)) {
      const result = condition
        ? reduceCondition(condition, { timestampMs, location, triggerEvent })
        : true;
      if (result === false) continue;
      occurrences.push({
        timestampMs,
        isConditional: isInDstGap || result !== true,
        undecidedCondition: result === true ? undefined : result,
        isInDstGap,
        repeatIntervalMinutes,
      });
    }
  }
  const merged = triggers.length > 1 ? mergeOccurrences(occurrences) : occurrences;
  return automation.runsOnce ? merged.slice(0, 1) : merged;
}
