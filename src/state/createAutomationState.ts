import { debounce, isEqual, omit } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  type ModificationRecords,
  trackModifications,
} from '@/domain/automations/trackModifications';
import { getErrorCode, type HomeErrorCode } from '@/domain/home/HomeError';
import type { Services } from '@/services/Services';
import { createStoredValue } from '@/services/storage/createStoredValue';

import type { HomeState } from './createHomeState';

/** Lets the screen render a loaded home first. */
const TRACKING_DELAY_MS = 300;

const recordsSchema = z.record(
  z.string(),
  z.object({ hash: z.number(), modifiedAtMs: z.number().optional() }),
);

type AutomationData = {
  modifications: ModificationRecords;
  /** By automation id: the enabled flag that is being written. */
  pendingChanges: Record<string, { isEnabled: boolean }>;
};

export function createAutomationState({ homeGateway, storage, system }: Services, home: HomeState) {
  const store = createStore<AutomationData>(() => ({ modifications: {}, pendingChanges: {} }));

  function updateModifications() {
    const { snapshot } = home.store.getState();
    if (!snapshot || snapshot.automations.length === 0) return;
    const storedRecords = createStoredValue(
      storage,
      `automations:${snapshot.home.id}`,
      recordsSchema,
    );
    const previousRecords = storedRecords.readValue();
    const modifications = trackModifications(snapshot, previousRecords, system.getNowMs());
    store.setState({ modifications });
    if (!isEqual(modifications, previousRecords)) storedRecords.writeValue(modifications);
  }

  /** Resolves to the error code if the platform refuses the change. */
  async function setEnabled(
    automationId: string,
    isEnabled: boolean,
  ): Promise<HomeErrorCode | void> {
    const change = { isEnabled };
    store.setState(({ pendingChanges }) => ({
      pendingChanges: { ...pendingChanges, [automationId]: change },
    }));
    const errorCode = await homeGateway
      .setAutomationEnabled(automationId, isEnabled)
      .then(home.loadHome, getErrorCode);
    const { pendingChanges } = store.getState();
    if (pendingChanges[automationId] === change)
      store.setState({ pendingChanges: omit(pendingChanges, [automationId]) });
    return errorCode;
  }

  home.store.subscribe(debounce(updateModifications, TRACKING_DELAY_MS));

  return { store, setEnabled };
}
