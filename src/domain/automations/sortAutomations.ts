import type { Automation } from '../home/automationTypes';
import type { HomeLocation } from '../home/types';
import { compareNames } from '../search/sortByName';
import { getNextRun } from '../timeline/getNextRun';

export const AUTOMATION_SORTS = ['nextRun', 'name', 'modified'] as const;

export type AutomationSort = (typeof AUTOMATION_SORTS)[number];

export type AutomationItem = { automation: Automation; name: string; modifiedAtMs?: number };

/** Sort keys that exceed every timestamp. */
const UNDATED_KEY = Number.MAX_SAFE_INTEGER - 1;
const DISABLED_KEY = Number.MAX_SAFE_INTEGER;

function getSortKey(
  { automation, modifiedAtMs }: AutomationItem,
  sort: AutomationSort,
  location: HomeLocation,
  nowMs: number,
) {
  switch (sort) {
    case 'nextRun':
      if (!automation.isEnabled) return DISABLED_KEY;
      return getNextRun(automation, location, nowMs)?.timestampMs ?? UNDATED_KEY;
    case 'modified':
      return modifiedAtMs === undefined ? UNDATED_KEY : -modifiedAtMs;
    case 'name':
      return 0;
  }
}

/** Sorts by the soonest run or the latest modification, and then by name. */
export function sortAutomations(
  items: AutomationItem[],
  sort: AutomationSort,
  location: HomeLocation,
  nowMs: number,
): AutomationItem[] {
  return items
    .map((item) => ({ item, sortKey: getSortKey(item, sort, location, nowMs) }))
    .sort(
      (first, second) =>
        first.sortKey - second.sortKey || compareNames(first.item.name, second.item.name),
    )
    .map(({ item }) => item);
}
