import { findNextRun } from './findNextRun';
import type { Occurrence } from './types';
import type { Automation } from '../home/automationTypes';
import type { HomeLocation } from '../home/types';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { DAY_MS } from '../time/durations';

/** `nextRun` holds for every nowMs in [startMs, endMs). */
type CacheEntry = { homeKey: string; startMs: number; endMs: number; nextRun?: Occurrence };

/** Keyed by content, because each load of the home creates new objects for unchanged automations. */
const nextRunCache = new Map<string, CacheEntry>();

const getContentKey = memoizeByIdentity((value: object) => JSON.stringify(value));

/** Caches findNextRun until the run has passed, or for a day if there is none. */
export function getNextRun(
  automation: Automation,
  home: HomeLocation,
  nowMs: number,
): Occurrence | undefined {
  const automationKey = getContentKey(automation);
  const homeKey = getContentKey(home);
  const cached = nextRunCache.get(automationKey);
  if (cached?.homeKey === homeKey && cached.startMs <= nowMs && nowMs < cached.endMs) {
    return cached.nextRun;
  }
  const nextRun = findNextRun(automation, home, nowMs);
  const endMs = nextRun?.timestampMs ?? nowMs + DAY_MS;
  nextRunCache.set(automationKey, { homeKey, startMs: nowMs, endMs, nextRun });
  return nextRun;
}
