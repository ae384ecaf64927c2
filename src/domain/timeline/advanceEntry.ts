import type { TimelineEntry } from './types';
import { MINUTE_MS } from '../time/durations';

/**
 * Returns entry as it stands at nowMs: unchanged if it is still due, moved to its next run if it
 * repeats at a short interval, and otherwise undefined.
 */
export function advanceEntry(entry: TimelineEntry, nowMs: number): TimelineEntry | undefined {
  if (entry.timestampMs > nowMs) return entry;
  if (entry.repeatIntervalMinutes === undefined) return undefined;
  const intervalMs = entry.repeatIntervalMinutes * MINUTE_MS;
  const intervalCount = Math.floor((nowMs - entry.timestampMs) / intervalMs) + 1;
  return { ...entry, timestampMs: entry.timestampMs + intervalCount * intervalMs };
}
