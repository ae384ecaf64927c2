import { delay, partition } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { getAccessoryEndpoints, getAccessoryIds, getHomeIndex } from '@/domain/home/getHomeIndex';
import type { HomeSnapshot, LiveState } from '@/domain/home/types';
import type { LiveChange } from '@/services/homeKit/HomeGateway';
import type { Services } from '@/services/Services';

import type { HomeState } from './createHomeState';
import type { TimelineState } from './createTimelineState';

/** Changes are applied in batches, so that a burst of events causes at most one render per frame. */
const BATCH_INTERVAL_MS = 16;

/** Names and serial numbers are read after the states, but do not wait for a read to time out. */
const MAX_IDENTITY_DELAY_MS = 2_000;

/** `hasReadIdentities` turns true once the reads of the home's serial numbers have settled. */
type LiveData = LiveState & { hasReadIdentities: boolean };

export type LiveHomeState = ReturnType<typeof createLiveState>;

/** Returns the same maps for changes that repeat what is known, so that nothing re-renders. */
function applyChanges(live: LiveState, changes: LiveChange[]): LiveState {
  const values = new Map(live.values);
  const connections = new Map(live.connections);
  const result = { values: live.values, connections: live.connections };
  for (const change of changes) {
    if (change.type === 'connection') {
      const connection = change.isResponding ? 'responding' : 'notResponding';
      if (connections.get(change.accessoryId) === connection) continue;
      result.connections = connections.set(change.accessoryId, connection);
    } else if (values.get(change.characteristicId) !== change.value) {
      if (change.value === undefined) values.delete(change.characteristicId);
      else values.set(change.characteristicId, change.value);
      result.values = values;
    }
  }
  return result;
}

function hasNewServices(accessoryId: string, snapshot: HomeSnapshot, previous: HomeSnapshot) {
  const { accessories, endpoints } = getHomeIndex(previous);
  return (
    !accessories.has(accessoryId) ||
    getAccessoryEndpoints(snapshot, accessoryId).some(({ id }) => !endpoints.has(id))
  );
}

/** Holds current values and connection states, and decides when accessories are read. */
export function createLiveState(
  { homeGateway }: Services,
  home: HomeState,
  timeline: TimelineState,
) {
  const store = createStore<LiveData>(() => ({
    values: new Map(),
    connections: new Map(),
    hasReadIdentities: false,
  }));
  const queuedChanges: LiveChange[] = [];
  let readController = new AbortController();

  function flushChanges() {
    if (queuedChanges.length === 0) return;
    store.setState(applyChanges(store.getState(), queuedChanges.splice(0)));
  }

  /** Returns responding accessories to "checking", because events may have been missed. */
  function invalidateStates() {
    flushChanges();
    const connections = [...store.getState().connections];
    store.setState({
      connections: new Map(connections.filter(([, connection]) => connection === 'notResponding')),
    });
  }

  async function readAccessories(accessoryIds: string[], signal?: AbortSignal) {
    const { snapshot } = home.store.getState();
    if (snapshot) await homeGateway.readStates(snapshot, accessoryIds, signal);
    flushChanges();
  }

  async function readIdentities(snapshot: HomeSnapshot, signal: AbortSignal) {
    await homeGateway.readIdentities(snapshot, signal);
    flushChanges();
    if (!signal.aborted) store.setState({ hasReadIdentities: true });
  }

  /** Reads the Timeline's accessories first, and those that last failed, and may block, last. */
  async function readAllAccessories() {
    readController.abort();
    readController = new AbortController();
    const { signal } = readController;
    const { snapshot } = home.store.getState();
    if (!snapshot) return;
    const scheduledIds = getAccessoryIds(snapshot, timeline.store.getState().entries);
    const [failedIds, otherIds] = partition(
      [...new Set([...scheduledIds, ...snapshot.accessories.map(({ id }) => id)])],
      (id) => store.getState().connections.get(id) === 'notResponding',
    );
    const stateReads = readAccessories([...otherIds, ...failedIds], signal);
    await Promise.race([stateReads, delay(MAX_IDENTITY_DELAY_MS)]);
    void readIdentities(snapshot, signal);
    await stateReads;
  }

  async function readNewAccessories(snapshot: HomeSnapshot, previous: HomeSnapshot) {
    const { signal } = readController;
    const accessoryIds = snapshot.accessories
      .map(({ id }) => id)
      .filter((id) => hasNewServices(id, snapshot, previous));
    if (accessoryIds.length === 0) return;
    await readAccessories(accessoryIds, signal);
    await readIdentities(snapshot, signal);
  }

  homeGateway.subscribeToChanges((change) => {
    if (change.type !== 'value' && change.type !== 'connection') return;
    if (queuedChanges.length === 0) setTimeout(flushChanges, BATCH_INTERVAL_MS);
    queuedChanges.push(change);
  });

  home.store.subscribe(({ snapshot }, { snapshot: previous }) => {
    if (snapshot?.home.id !== previous?.home.id) {
      invalidateStates();
      store.setState({ hasReadIdentities: false });
      void readAllAccessories();
    } else if (snapshot && previous) {
      void readNewAccessories(snapshot, previous);
    }
  });

  return { store, flushChanges, invalidateStates, readAccessories, readAllAccessories };
}
