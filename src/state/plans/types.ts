import type { StoreApi } from 'zustand/vanilla';

import type { CharacteristicValues, HomeSnapshot, HomeSummary } from '@/domain/home/types';
import type { PlanStore } from '@/services/iCloud/PlanStore';
import type { PlanImageService } from '@/services/planImages/PlanImageService';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import type { SystemService } from '@/services/system/SystemService';

export type PlanServices = {
  planStore: PlanStore;
  planImages: PlanImageService;
  storage: KeyValueStorage;
  system: SystemService;
};

type ObservedState<Data> = { store: Pick<StoreApi<Data>, 'getState' | 'subscribe'> };

/** The parts of the home state and the live state that plans read. */
export type HomeStates = {
  home: ObservedState<{ homes: HomeSummary[]; snapshot: HomeSnapshot | undefined }>;
  live: ObservedState<{ values: CharacteristicValues; hasReadIdentities: boolean }>;
};

/** iCloud confirms no upload of a record, so no status means "up to date". */
export type SyncState =
  | { status: 'syncing' | 'full' | 'accountChanged' }
  | { status: 'waiting'; changeCount: number }
  | { status: 'notSyncing'; reason: 'signedOut' | 'keptLocal' | 'failed' };
