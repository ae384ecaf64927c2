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

/** `snapshot` is the selected home. It outlasts a failed reload, so that no open screen closes. */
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
  /** A choice of home is stored only once that home has loaded. */
  let requestedHomeId: string | undefined;
  let latestLoad: Promise<void> | undefined;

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

  function createFailureData(error: unknown, homes = store.getState().homes): HomeData {
    if (getErrorCode(error) === 'notAuthorized') return createEmptyData('denied');
    const { snapshot } = store.getState();
    const isStillListed = homes.some(({ id }) => id === snapshot?.home.id);
    return { status: 'failed', homes, snapshot: isStillListed ? snapshot : undefined };
  }

  async function fetchHomeData(): Promise<HomeData> {
    const authorization = await homeGateway.requestAuthorization();
    if (authorization !== 'granted') return createEmptyData(authorization);
    if (store.getState().status === 'requesting') store.setState({ status: 'loading' });
    const homes = await homeGateway.listHomes();
    homes.forEach(({ id }) => initializeLocation(id));
    const home =
      homes.find(({ id }) => id === requestedHomeId) ??
      findHome(homes, settings.store.getState().selectedHomeId);
    if (!home) return createEmptyData('noHomes');
    return readSnapshot(home.id).then(
      (snapshot) => ({ status: 'ready', homes, snapshot }),
      (error: unknown) => createFailureData(error, homes),
    );
  }

  function applyHomeData(data: HomeData) {
    if (requestedHomeId !== undefined && requestedHomeId === data.snapshot?.home.id) {
      settings.updateSettings({ selectedHomeId: requestedHomeId });
    }
    requestedHomeId = undefined;
    store.setState(data);
  }

  /** Reads the selected home again. Overlapping loads all resolve when the latest has taken effect. */
  async function loadHome(): Promise<void> {
    if (!settings.store.getState().hasRequestedAccess) return;
    // This load also covers the events that scheduled a reload.
    scheduleReload.cancel();
    if (store.getState().status === 'failed') store.setState({ status: 'loading' });
    const load: Promise<void> = fetchHomeData()
      .catch(createFailureData)
      .then((data) => (load === latestLoad ? applyHomeData(data) : latestLoad));
    latestLoad = load;
    return load;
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
