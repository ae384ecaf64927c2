import { throttle } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '@/domain/home/HomeError';
import type { HomeSnapshot, HomeSummary } from '@/domain/home/types';
import type { Services } from '@/services/Services';

import type { LocationSetting, SettingsState } from './createSettingsState';

/** One edit in the Home app arrives as a burst of configuration events. */
const RELOAD_THROTTLE_MS = 50;

export type HomeStatus =
  | 'unrequested'
  | 'requesting'
  | 'denied'
  | 'restricted'
  | 'loading'
  | 'noHomes'
  | 'failed'
  | 'ready';

/** `snapshot` is the selected home, and is present exactly when `status` is `ready`. */
type HomeData = { status: HomeStatus; homes: HomeSummary[]; snapshot: HomeSnapshot | undefined };

export type HomeState = ReturnType<typeof createHomeState>;

function createEmptyData(status: HomeStatus): HomeData {
  return { status, homes: [], snapshot: undefined };
}

/** Returns the home with preferredId, else the primary home, else the first. */
export function findHome(homes: HomeSummary[], preferredId: string | undefined) {
  return (
    homes.find(({ id }) => id === preferredId) ??
    homes.find(({ isPrimary }) => isPrimary) ??
    homes[0]
  );
}

export function createHomeState({ homeGateway, system }: Services, settings: SettingsState) {
  const store = createStore<HomeData>(() =>
    createEmptyData(settings.store.getState().hasRequestedAccess ? 'loading' : 'unrequested'),
  );
  let requestedHomeId = settings.store.getState().selectedHomeId;
  let latestLoadId = 0;

  /** A home keeps the time zone that the phone had when it first listed the home. */
  function initializeLocation(homeId: string): LocationSetting {
    const storedLocation = settings.store.getState().locationsByHomeId[homeId];
    if (storedLocation) return storedLocation;
    const location = { timeZone: system.getLocaleSettings().timeZone };
    settings.setHomeLocation(homeId, location);
    return location;
  }

  function readSnapshot(homeId: string): Promise<HomeSnapshot> {
    return homeGateway.readHome(homeId, initializeLocation(homeId));
  }

  async function fetchHomeData(): Promise<HomeData> {
    const authorization = await homeGateway.requestAuthorization();
    if (authorization !== 'granted') return createEmptyData(authorization);
    if (store.getState().status === 'requesting') store.setState({ status: 'loading' });
    const homes = await homeGateway.listHomes();
    homes.forEach(({ id }) => initializeLocation(id));
    const home = findHome(homes, requestedHomeId);
    if (!home) return createEmptyData('noHomes');
    return { status: 'ready', homes, snapshot: await readSnapshot(home.id) };
  }

  /** Reads the selected home again. When loads overlap, only the latest takes effect. */
  async function loadHome() {
    if (!settings.store.getState().hasRequestedAccess) return;
    const loadId = ++latestLoadId;
    if (store.getState().status === 'failed') store.setState({ status: 'loading' });
    const data = await fetchHomeData().catch((error: unknown) =>
      createEmptyData(getErrorCode(error) === 'notAuthorized' ? 'denied' : 'failed'),
    );
    if (loadId !== latestLoadId) return;
    // A choice is stored only once its home has loaded, so one unreadable home cannot block the others.
    const { selectedHomeId } = settings.store.getState();
    if (data.status === 'failed') requestedHomeId = selectedHomeId;
    if (requestedHomeId !== selectedHomeId)
      settings.updateSettings({ selectedHomeId: requestedHomeId });
    store.setState(data);
  }

  function requestAccess() {
    settings.updateSettings({ hasRequestedAccess: true });
    store.setState({ status: 'requesting' });
    return loadHome();
  }

  function selectHome(homeId: string) {
    requestedHomeId = homeId;
    return loadHome();
  }

  function changeLocation(homeId: string, location: LocationSetting) {
    settings.setHomeLocation(homeId, location);
    return loadHome();
  }

  const scheduleReload = throttle(loadHome, RELOAD_THROTTLE_MS, { edges: ['trailing'] });
  homeGateway.subscribeToChanges(({ type }) => {
    if (type === 'configuration' || type === 'authorization') scheduleReload();
  });

  return { store, loadHome, readSnapshot, requestAccess, selectHome, changeLocation };
}
