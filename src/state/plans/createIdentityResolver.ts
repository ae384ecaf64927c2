import { attempt, memoize } from 'es-toolkit';
import { z } from 'zod';

import { findEndpoint } from '@/domain/home/getHomeIndex';
import type { HomeSummary } from '@/domain/home/types';
import { createEndpointMatcher, type EndpointMatcher } from '@/domain/plans/endpointIdentity';
import { createHashLookup } from '@/domain/plans/identityHashes';
import type { MarkerRecord, PlanRecord, RecordSet } from '@/domain/plans/planRecords';
import type { MarkerLink } from '@/domain/plans/types';
import { createStoredValue } from '@/services/storage/createStoredValue';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import type { HomeStates } from './types';

/** The record's HomeKit id `syncedId` is `localId` here. A relink elsewhere changes `syncedId`. */
const aliasSchema = z.object({ recordId: z.string(), syncedId: z.string(), localId: z.string() });

export type IdentityResolver = ReturnType<typeof createIdentityResolver>;

function createHomeMatcher(homes: HomeSummary[]) {
  const identities = homes.map(({ id, name }) => ({ id, text: name }));
  const getLookup = memoize((planId: string) => createHashLookup(planId, identities));
  return { homes, findHomeId: (plan: PlanRecord) => getLookup(plan.id)(plan.homeNameHash) };
}

function getSyncedId(record: PlanRecord | MarkerRecord): string {
  return record.kind === 'plan' ? record.homeId : record.endpointId;
}

/** Finds the local HomeKit id of each record, and remembers it on this device only. */
export function createIdentityResolver(storage: KeyValueStorage, { home, live }: HomeStates) {
  const storedAliases = createStoredValue(storage, 'plans.aliases', z.array(aliasSchema));
  const aliases = new Map(storedAliases.readValue()?.map((alias) => [alias.recordId, alias]));
  let hasUnsavedAliases = false;
  let isHomeMatchingEnabled = false;
  let homeMatcher = createHomeMatcher([]);
  let endpointMatcher: EndpointMatcher | undefined;

  function getLocalId(record: PlanRecord | MarkerRecord): string {
    const alias = aliases.get(record.id);
    const syncedId = getSyncedId(record);
    return alias?.syncedId === syncedId ? alias.localId : syncedId;
  }

  function setLocalId(record: PlanRecord | MarkerRecord, localId: string) {
    aliases.set(record.id, { recordId: record.id, syncedId: getSyncedId(record), localId });
    hasUnsavedAliases = true;
  }

  /** After a failed write the aliases stay in memory, and the next call writes them again. */
  function saveAliases({ records }: RecordSet) {
    if (!hasUnsavedAliases) return;
    const usedAliases = [...aliases.values()].filter(({ recordId }) => records.has(recordId));
    const [error] = attempt(() => storedAliases.writeValue(usedAliases));
    hasUnsavedAliases = error !== null;
  }

  function resolveHomeId(plan: PlanRecord): string | undefined {
    const { homes } = home.store.getState();
    const localId = getLocalId(plan);
    if (homes.some(({ id }) => id === localId)) return localId;
    if (!isHomeMatchingEnabled) return undefined;

    if (homeMatcher.homes !== homes) homeMatcher = createHomeMatcher(homes);
    const homeId = homeMatcher.findHomeId(plan);
    if (homeId) setLocalId(plan, homeId);
    return homeId;
  }

  function resolveMarker(marker: MarkerRecord, homeId: string | undefined): MarkerLink {
    const { snapshot } = home.store.getState();
    if (!snapshot || snapshot.home.id !== homeId) return { status: 'finding' };
    const localId = getLocalId(marker);
    if (findEndpoint(snapshot, localId)) return { status: 'resolved', endpointId: localId };
    const { values, hasReadIdentities } = live.store.getState();
    if (!hasReadIdentities) return { status: 'finding' };

    if (endpointMatcher?.snapshot !== snapshot) {
      endpointMatcher = createEndpointMatcher(snapshot, values);
    }
    const endpointId = endpointMatcher.findEndpointId(marker);
    if (!endpointId) return { status: 'removed' };
    setLocalId(marker, endpointId);
    return { status: 'resolved', endpointId };
  }

  /** Discards the cached matches if a serial number has arrived since, and returns whether it did. */
  function invalidateStaleMatches(): boolean {
    const isStale = endpointMatcher?.hasNewSerialNumber(live.store.getState().values) ?? false;
    if (isStale) endpointMatcher = undefined;
    return isStale;
  }

  function enableHomeMatching() {
    isHomeMatchingEnabled = true;
  }

  return {
    getLocalId,
    setLocalId,
    saveAliases,
    resolveHomeId,
    resolveMarker,
    invalidateStaleMatches,
    enableHomeMatching,
  };
}
