import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import { createAutomationState } from './createAutomationState';
import { createCommandState } from './createCommandState';
import { createHomeState } from './createHomeState';
import { createLiveState } from './createLiveState';
import { createSettingsState } from './createSettingsState';
import { createTimelineState } from './createTimelineState';
import { createWidgetState } from './createWidgetState';
import { createPlanState } from './plans/createPlanState';

export type AppState = ReturnType<typeof createAppState>;

/** Creates the state of one running app, and starts loading the home if access was asked before. */
export function createAppState(services: Services) {
  const { storage, system } = services;
  const locale = { store: createStore(() => system.getLocaleSettings()) };
  const settings = createSettingsState(storage);
  const home = createHomeState(services, settings);
  const timeline = createTimelineState(services, home);
  const live = createLiveState(services, home, timeline);
  const commands = createCommandState(services, home, live);
  const automations = createAutomationState(services, home);
  const widget = createWidgetState(services, { home, settings, locale });
  const plans = createPlanState(services, { home, live });

  async function refreshHome() {
    await home.loadHome();
    await live.readAllAccessories();
  }

  // In the background, timers stop, HomeKit sends no events, and the phone's settings can change.
  system.subscribeToForeground(() => {
    locale.store.setState(system.getLocaleSettings());
    timeline.rebuildTimeline();
    live.invalidateStates();
    void refreshHome();
  });

  void home.loadHome();

  return {
    system,
    locale,
    settings,
    home,
    timeline,
    live,
    commands,
    automations,
    widget,
    plans,
    refreshHome,
  };
}
