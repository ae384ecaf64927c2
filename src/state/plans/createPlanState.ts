import { isEqual, once } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { buildPlans } from '@/domain/plans/buildPlans';
import type { FloorPlan } from '@/domain/plans/types';

import { createIdentityResolver } from './createIdentityResolver';
import { createMarkerActions } from './createMarkerActions';
import { createPlanActions } from './createPlanActions';
import { createPlanSync } from './createPlanSync';
import { createRecordStorage } from './createRecordStorage';
import type { HomeStates, PlanServices, SyncState } from './types';

type PlanData = { plans: FloorPlan[]; syncState: SyncState };

/** Holds the floor plans of every home, and starts syncing them. */
export function createPlanState(services: PlanServices, homeStates: HomeStates) {
  const { planImages, storage, system } = services;
  const { home, live } = homeStates;
  const store = createStore<PlanData>(() => ({ plans: [], syncState: { status: 'syncing' } }));
  const local = createRecordStorage(storage, () => system.getNowMs());
  const resolver = createIdentityResolver(storage, homeStates);
  const planResolver = { ...resolver, findImageUri: planImages.findImageUri };

  function rebuildPlans() {
    const previousPlans = store.getState().plans;
    const plans = buildPlans(local, planResolver, previousPlans);
    resolver.saveAliases(local);
    if (plans !== previousPlans) store.setState({ plans });
  }

  const { requestSync, ...accountActions } = createPlanSync(services, local, (syncState) => {
    rebuildPlans();
    if (!isEqual(syncState, store.getState().syncState)) store.setState({ syncState });
  });

  /** The timer defers hashing until the Timeline has rendered the first snapshot. */
  const scheduleHomeMatching = once(() =>
    setTimeout(() => {
      resolver.enableHomeMatching();
      rebuildPlans();
    }),
  );

  function handleHomeChange() {
    rebuildPlans();
    if (home.store.getState().snapshot) scheduleHomeMatching();
  }

  home.store.subscribe(handleHomeChange);
  live.store.subscribe(({ hasReadIdentities }, previous) => {
    const hadStaleMatches = resolver.invalidateStaleMatches();
    if (hadStaleMatches || hasReadIdentities !== previous.hasReadIdentities) rebuildPlans();
  });
  local.subscribeToEdits(rebuildPlans);
  local.subscribeToEdits(requestSync);
  system.subscribeToForeground(requestSync);

  handleHomeChange();
  requestSync();

  return {
    store,
    pickFile: planImages.pickFile,
    importFile: planImages.importFile,
    discardImage: planImages.discardImage,
    ...createPlanActions(services, homeStates, local, resolver),
    ...createMarkerActions(homeStates, local, resolver),
    ...accountActions,
  };
}
