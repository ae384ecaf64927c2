import type { Automation, Trigger } from '../home/automationTypes';
import type { HomeSnapshot } from '../home/types';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { getWallClockMs } from '../time/localTime';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** By automation id. `modifiedAtMs` is absent until the app has seen the definition change. */
export type ModificationRecords = Record<string, { hash: number; modifiedAtMs?: number }>;

/** HomeKit advances the fire date of a repeating timer, but not its offset within the interval. */
function getStableFields(trigger: Trigger, timeZone: string) {
  if (trigger.type !== 'timer' || !trigger.interval) return trigger;
  const { fireDateMs, interval } = trigger;
  const isElapsedTime = interval.months === 0 && interval.days === 0;
  const periodMs = interval.days * DAY_MS + interval.minutes * MINUTE_MS || DAY_MS;
  return [interval, (isElapsedTime ? fireDateMs : getWallClockMs(fireDateMs, timeZone)) % periodMs];
}

/** Returns the FNV-1a hash of what automation does. Switching it on or off is not a modification. */
function hashDefinition(automation: Automation, timeZone: string): number {
  const {
    name,
    triggers,
    weekdays,
    condition,
    actions,
    unreadableActions,
    durationSeconds,
    runsOnce,
  } = automation;
  // HomeKit keeps no order among events.
  const triggerTexts = triggers
    .map((trigger) => JSON.stringify(getStableFields(trigger, timeZone)))
    .sort();
  const targets = actions.map(({ characteristicId, value }) => [characteristicId, value]);
  const text = JSON.stringify([
    name,
    triggerTexts,
    weekdays,
    condition,
    targets,
    unreadableActions,
    durationSeconds,
    runsOnce,
  ]);

  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/**
 * Returns the records of automations, dated nowMs where one is new or differs from previousRecords.
 * previousRecords is absent the first time that a home is read, when no date can be known.
 */
export function trackModifications(
  { automations, home }: HomeSnapshot,
  previousRecords: ModificationRecords | undefined,
  nowMs: number,
): ModificationRecords {
  // Earlier records are kept, because HomeKit can list a home before its triggers have loaded.
  const records = { ...previousRecords };
  for (const automation of automations) {
    const hash = hashDefinition(automation, home.timeZone);
    if (records[automation.id]?.hash === hash) continue;
    records[automation.id] = previousRecords ? { hash, modifiedAtMs: nowMs } : { hash };
  }
  return records;
}
