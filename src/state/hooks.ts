import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { HomeSnapshot } from '@/domain/home/types';
import type { FormatOptions } from '@/formatting/types';

import type { AppState } from './createAppState';

export const AppStateContext = createContext<AppState | undefined>(undefined);

/** Provided only while a home is loaded, so the screens behind the gate always have one. */
export const SnapshotContext = createContext<HomeSnapshot | undefined>(undefined);

type Selector<Part extends { store: unknown }, Result> = (
  state: ExtractState<Part['store']>,
) => Result;

export function useAppState(): AppState {
  const appState = use(AppStateContext);
  invariant(appState, 'useAppState requires an AppStateContext provider');
  return appState;
}

export function useSnapshot(): HomeSnapshot {
  const snapshot = use(SnapshotContext);
  invariant(snapshot, 'useSnapshot requires a SnapshotContext provider');
  return snapshot;
}

export function useLocale<Result>(selector: Selector<AppState['locale'], Result>) {
  return useStore(useAppState().locale.store, selector);
}

export function useSettings<Result>(selector: Selector<AppState['settings'], Result>) {
  return useStore(useAppState().settings.store, selector);
}

export function useHomeState<Result>(selector: Selector<AppState['home'], Result>) {
  return useStore(useAppState().home.store, selector);
}

export function useTimeline<Result>(selector: Selector<AppState['timeline'], Result>) {
  return useStore(useAppState().timeline.store, selector);
}

export function useLiveState<Result>(selector: Selector<AppState['live'], Result>) {
  return useStore(useAppState().live.store, selector);
}

export function useCommandState<Result>(selector: Selector<AppState['commands'], Result>) {
  return useStore(useAppState().commands.store, selector);
}

export function useAutomationState<Result>(selector: Selector<AppState['automations'], Result>) {
  return useStore(useAppState().automations.store, selector);
}

export function usePlanState<Result>(selector: Selector<AppState['plans'], Result>) {
  return useStore(useAppState().plans.store, selector);
}

export function useNowMs(): number {
  return useTimeline((timeline) => timeline.nowMs);
}

export function useFormatOptions(): FormatOptions {
  const { timeZone } = useSnapshot().home;
  const { uses24HourClock, temperatureUnit } = useLocale((locale) => locale);
  return { timeZone, uses24HourClock, temperatureUnit };
}
