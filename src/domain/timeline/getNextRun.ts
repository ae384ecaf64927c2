import { findNextRun } from './findNextRun';
import type { Occurrence } from './types';
import type { Automation } from '../home/automationTypes';
import type { HomeLocation } from '../home/types';
import { DAY_MS } from '../time/durations';

/** `nextRun` holds for every nowMs in [startMs, endMs). */
type CacheEntry = { home: HomeLocation; startMs: number; endMs: number; nextRun?: Occurrence };

const nextRunCache = new WeakMap<Automation, CacheEntry>();

/** Caches findNextRun until the run has passed, or for a day if there is none. */
export function getNextRun(
  automation: Automation,
  home: HomeLocation,
  nowMs: number,
): Occurrence | undefined {
  const cached = nextRunCache.get(automation);
  if (cached?.home === home && cached.startMs <= nowMs && nowMs < cached.endMs) {
    return cached.nextRun;
  }
  const nextRun = findNextRun(automation, home, nowMs);
  const endMs = nextRun?.timestampMs ?? nowMs + DAY_MS;
  nextRunCache.set(automation, { home, startMs: nowMs, endMs, nextRun });
  return nextRun;
}
