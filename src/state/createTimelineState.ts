import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '@/domain/time/durations';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import type { Timeline } from '@/domain/timeline/types';
import type { Services } from '@/services/Services';

import type { HomeState } from './createHomeState';

const EMPTY_TIMELINE: Timeline = { entries: [], untimedAutomations: [] };

export type TimelineState = ReturnType<typeof createTimelineState>;

/** Holds the selected home's timeline and the time that it was built for. */
export function createTimelineState({ system }: Services, home: HomeState) {
  const store = createStore(() => ({ nowMs: system.getNowMs(), ...EMPTY_TIMELINE }));
  let timerId: ReturnType<typeof setTimeout> | undefined;

  /** Runs again when the next minute begins or the first entry expires, whichever is earlier. */
  function rebuildTimeline() {
    const { snapshot } = home.store.getState();
    const nowMs = system.getNowMs();
    const timeline = snapshot ? buildTimeline(snapshot, nowMs) : EMPTY_TIMELINE;
    const nextMinuteMs = nowMs - (nowMs % MINUTE_MS) + MINUTE_MS;
    const nextExpiryMs = timeline.entries[0]?.timestampMs ?? Infinity;
    clearTimeout(timerId);
    timerId = setTimeout(rebuildTimeline, Math.min(nextMinuteMs, nextExpiryMs) - nowMs);
    store.setState({ nowMs, ...timeline });
  }

  home.store.subscribe(rebuildTimeline);

  return { store, rebuildTimeline };
}
