import { debounce, isEqual } from 'es-toolkit';
import { createStore, type ExtractState, type StoreApi } from 'zustand/vanilla';

import { getErrorCode } from '@/domain/home/HomeError';
import type { HomeSnapshot } from '@/domain/home/types';
import type { LocaleSettings, SystemService } from '@/services/system/SystemService';
import { buildWidgetTimeline } from '@/services/widgets/buildWidgetTimeline';
import { formatMessage } from '@/services/widgets/createPropsFormatter';
import type { WidgetService, WidgetTimelineEntry } from '@/services/widgets/WidgetService';

import { findHome, type HomeState, type HomeStatus } from './createHomeState';
import type { SettingsState } from './createSettingsState';

/** Lets the screen render a loaded home first, and merges a burst of changes into one write. */
const UPDATE_DELAY_MS = 250;

/** These statuses say nothing about the homes, so the widget keeps its data. */
const INCONCLUSIVE_STATUSES: HomeStatus[] = ['requesting', 'loading', 'failed'];

type HomeData = ExtractState<HomeState['store']>;

type WidgetSource =
  | { kind: 'home'; snapshot: HomeSnapshot; readAtMs: number }
  | { kind: 'noData' | 'noAccess' | 'noHomes'; snapshot?: undefined };

type Dependencies = {
  home: HomeState;
  settings: SettingsState;
  locale: { store: StoreApi<LocaleSettings> };
};

/** Holds the widget home's snapshot, and keeps the stored widget timeline up to date. */
export function createWidgetState(
  { widgets, system }: { widgets: WidgetService; system: SystemService },
  { home, settings, locale }: Dependencies,
) {
  const store = createStore<{ snapshot: HomeSnapshot | undefined }>(() => ({
    snapshot: undefined,
  }));
  let currentSource: WidgetSource | undefined;
  let latestUpdateId = 0;

  function buildSourceTimeline(source: WidgetSource, nowMs: number): WidgetTimelineEntry[] {
    if (source.kind === 'home') {
      return buildWidgetTimeline(source.snapshot, nowMs, locale.store.getState(), source.readAtMs);
    }
    const props = source.kind === 'noData' ? {} : { message: formatMessage(source.kind) };
    return [{ timestampMs: nowMs, props }];
  }

  function writeTimeline() {
    if (!currentSource) return;
    try {
      widgets.writeTimeline(buildSourceTimeline(currentSource, system.getNowMs()));
    } catch (error) {
      console.warn('Writing the widget timeline failed; the next home load retries it', error);
    }
  }

  /** Resolves to undefined if the widget home cannot be read. */
  async function readSource({
    status,
    homes,
    snapshot,
  }: HomeData): Promise<WidgetSource | undefined> {
    if (status === 'unrequested') return { kind: 'noData' };
    if (status === 'denied' || status === 'restricted') return { kind: 'noAccess' };
    const homeId = findHome(homes, settings.store.getState().widgetHomeId)?.id;
    if (homeId === undefined) return { kind: 'noHomes' };
    try {
      return {
        kind: 'home',
        snapshot: snapshot?.home.id === homeId ? snapshot : await home.readSnapshot(homeId),
        readAtMs: system.getNowMs(),
      };
    } catch (error) {
      return getErrorCode(error) === 'notAuthorized' ? { kind: 'noAccess' } : undefined;
    }
  }

  const scheduleWrite = debounce(writeTimeline, UPDATE_DELAY_MS);

  async function updateSource(homeData: HomeData, updateId: number) {
    const source = await readSource(homeData);
    if (!source || updateId !== latestUpdateId) return;
    currentSource = source;
    store.setState({ snapshot: source.snapshot });
    writeTimeline();
  }

  const scheduleUpdate = debounce(updateSource, UPDATE_DELAY_MS);

  /** When updates overlap, only the latest takes effect. */
  function requestUpdate() {
    const homeData = home.store.getState();
    if (INCONCLUSIVE_STATUSES.includes(homeData.status)) return;
    scheduleUpdate(homeData, ++latestUpdateId);
  }

  // A change to any home's location or configuration reloads the selected home.
  home.store.subscribe(requestUpdate);
  settings.store.subscribe(({ widgetHomeId }, previous) => {
    if (widgetHomeId === previous.widgetHomeId) return;
    requestUpdate();
    // The preview in Settings is waiting for this snapshot.
    scheduleUpdate.flush();
  });
  locale.store.subscribe((current, previous) => {
    if (!isEqual(current, previous)) scheduleWrite();
  });
  requestUpdate();

  return { store };
}
