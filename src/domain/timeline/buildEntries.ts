import { expandOccurrences } from './expandOccurrences';
import type { Occurrence, TimelineEntry } from './types';
import type { Action, Automation } from '../home/automationTypes';
import { getHomeIndex, type HomeIndex } from '../home/getHomeIndex';
import type { HomeSnapshot } from '../home/types';
import { compareNames } from '../search/sortByName';
import { SECOND_MS } from '../time/durations';

/** The fields that an entry has in common with those of the automation's other occurrences. */
type EntryTemplate = Pick<TimelineEntry, 'kind' | 'endpointId' | 'actions'>;

function buildStartTemplates({ actions, unreadableActions }: Automation): EntryTemplate[] {
  const actionsByEndpointId = new Map<string, Action[]>();
  actions.forEach((action) => {
    const endpointActions = actionsByEndpointId.get(action.endpointId);
    if (endpointActions) endpointActions.push(action);
    else actionsByEndpointId.set(action.endpointId, [action]);
  });

  const templates: EntryTemplate[] = [];
  actionsByEndpointId.forEach((endpointActions, endpointId) => {
    templates.push({ kind: 'change', endpointId, actions: endpointActions });
  });
  if (unreadableActions.includes('shortcut')) templates.push({ kind: 'shortcut', actions: [] });
  // HomeKit can omit media actions entirely, so an automation without actions may still act.
  if (unreadableActions.includes('other') || templates.length === 0) {
    templates.push({ kind: 'unreadable', actions: [] });
  }
  return templates;
}

/** Returns what changes when a "turn off after" duration ends. A shortcut cannot be reverted. */
function buildEndTemplates(startTemplates: EntryTemplate[]): EntryTemplate[] {
  return startTemplates
    .filter(({ kind }) => kind !== 'shortcut')
    .map(({ kind, endpointId }) => ({
      kind: kind === 'change' ? 'restore' : kind,
      endpointId,
      actions: [],
    }));
}

function createEntry(
  automationId: string,
  { kind, endpointId, actions }: EntryTemplate,
  occurrence: Occurrence,
  delayMs: number,
): TimelineEntry {
  return {
    id: `${automationId}:${endpointId ?? kind}:${occurrence.timestampMs}+${delayMs}`,
    kind,
    timestampMs: occurrence.timestampMs + delayMs,
    automationId,
    endpointId,
    actions,
    isConditional: occurrence.isConditional,
    undecidedCondition: occurrence.undecidedCondition,
    isInDstGap: occurrence.isInDstGap,
    repeatIntervalMinutes: occurrence.repeatIntervalMinutes,
  };
}

/** Orders by endpoint name, with the entries that have no endpoint last. */
function compareEndpoints(first: TimelineEntry, second: TimelineEntry, { endpoints }: HomeIndex) {
  if (first.endpointId === undefined || second.endpointId === undefined) {
    return Number(first.endpointId === undefined) - Number(second.endpointId === undefined);
  }
  return compareNames(
    endpoints.get(first.endpointId)?.name ?? '',
    endpoints.get(second.endpointId)?.name ?? '',
  );
}

/** Returns the entries in (startMs, endMs], sorted by time and then by endpoint name. */
export function buildEntries(
  snapshot: HomeSnapshot,
  startMs: number,
  endMs: number,
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];

  function addEntries(automation: Automation, templates: EntryTemplate[], delayMs: number) {
    // A one-time automation disables itself, so one that is still enabled has no run in the past.
    const range = {
      startMs: automation.runsOnce ? startMs : startMs - delayMs,
      endMs: endMs - delayMs,
    };
    expandOccurrences(automation, snapshot.home, range).forEach((occurrence) =>
      templates.forEach((template) =>
        entries.push(createEntry(automation.id, template, occurrence, delayMs)),
      ),
    );
  }

  for (const automation of snapshot.automations) {
    if (!automation.isEnabled) continue;
    const startTemplates = buildStartTemplates(automation);
    addEntries(automation, startTemplates, 0);
    if (automation.durationSeconds !== undefined) {
      const durationMs = automation.durationSeconds * SECOND_MS;
      addEntries(automation, buildEndTemplates(startTemplates), durationMs);
    }
  }

  const homeIndex = getHomeIndex(snapshot);
  return entries.sort(
    (first, second) =>
      first.timestampMs - second.timestampMs || compareEndpoints(first, second, homeIndex),
  );
}
