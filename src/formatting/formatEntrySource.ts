import { getHomeIndex } from '@/domain/home/getHomeIndex';
import type { HomeSnapshot } from '@/domain/home/types';
import type { TimelineEntry } from '@/domain/timeline/types';

import { formatAutomationName } from './formatTrigger';
import type { FormatOptions } from './types';

/** Returns the name of the automation that entry belongs to. */
export function formatEntrySource(
  entry: TimelineEntry,
  snapshot: HomeSnapshot,
  options: FormatOptions,
): string {
  const automation = getHomeIndex(snapshot).automations.get(entry.automationId);
  return automation ? formatAutomationName(automation, snapshot, options) : '';
}
