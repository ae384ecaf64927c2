import { attempt, debounce, delay } from 'es-toolkit';
import { z } from 'zod';

import { listPlanRecords } from '@/domain/plans/planRecords';
import type { PlanFailure, Result } from '@/domain/plans/types';
import { SECOND_MS } from '@/domain/time/durations';
import { createStoredValue } from '@/services/storage/createStoredValue';

import type { RecordStorage } from './createRecordStorage';
import { deleteLocalImages, exchangeChanges } from './exchangeChanges';
import type { PlanServices, SyncState } from './types';

/** Joins a burst of changes into one pass, and keeps the pass out of the frame of an edit. */
const PASS_DELAY_MS = 100;
const RETRY_DELAY_MS = 30 * SECOND_MS;

const accountSchema = z.object({ accountToken: z.string(), allowsUpload: z.boolean() });

/**
 * Runs one sync pass at a time, and calls onPassEnd after each. The upload queue is not stored
 * separately: it is the stored records that are newer than those in iCloud.
 */
export function createPlanSync(
  services: PlanServices,
  local: RecordStorage,
  onPassEnd: (syncState: SyncState) => void,
) {
  const { planStore, storage } = services;
  const storedAccount = createStoredValue(storage, 'plans.account', accountSchema);
  const scheduleRetry = debounce(requestSync, RETRY_DELAY_MS);
  let unconfirmedAccountToken: string | undefined;
  let isSyncRequested = false;
  let isPassDue = false;
  let isRunning = false;

  async function runPass(): Promise<SyncState> {
    if (isSyncRequested) {
      isSyncRequested = false;
      await planStore.requestSync();
    }
    const [remote, images] = await Promise.all([planStore.pullRecords(), planStore.listImages()]);
    // The account is checked after the reads, so that a change during them cannot cause an upload.
    const account = storedAccount.readValue();
    const cloudState = await planStore.getSyncState(account?.accountToken);
    const { accountToken, hasAccountChanged } = cloudState;
    remote.unreadableIds.forEach((id) => local.unreadableIds.add(id));
    deleteLocalImages(services, local);

    const needsAnswer = hasAccountChanged && listPlanRecords(local).length > 0;
    unconfirmedAccountToken = needsAnswer ? accountToken : undefined;
    if (!accountToken) return { status: 'notSyncing', reason: 'signedOut' };
    if (!cloudState.isUsable) return { status: 'notSyncing', reason: 'failed' };
    if (needsAnswer) return { status: 'accountChanged' };
    if (!account || hasAccountChanged) {
      storedAccount.writeValue({ accountToken, allowsUpload: true });
    } else if (!account.allowsUpload) {
      return { status: 'notSyncing', reason: 'keptLocal' };
    }

    const result = await exchangeChanges(services, local, { ...cloudState, remote, images });
    if (result.hasFailed) scheduleRetry();
    return result.syncState;
  }

  function handleFailure(): SyncState {
    scheduleRetry();
    return { status: 'notSyncing', reason: 'failed' };
  }

  async function schedulePass() {
    isPassDue = true;
    if (isRunning) return;
    isRunning = true;
    try {
      while (isPassDue) {
        await delay(PASS_DELAY_MS);
        isPassDue = false;
        onPassEnd(await runPass().catch(handleFailure));
      }
    } finally {
      isRunning = false;
    }
  }

  function requestSync() {
    isSyncRequested = true;
    void schedulePass();
  }

  function saveAnswer(allowsUpload: boolean): Result<PlanFailure> {
    const accountToken = unconfirmedAccountToken ?? storedAccount.readValue()?.accountToken;
    if (!accountToken) return { failure: 'notFound' };
    const [error] = attempt(() => storedAccount.writeValue({ accountToken, allowsUpload }));
    requestSync();
    return error ? { failure: 'saveFailed' } : {};
  }

  planStore.subscribeToChanges(schedulePass);

  return {
    requestSync,
    /** Answers `accountChanged`, or ends `keptLocal`, by syncing with the signed-in account. */
    uploadPlans: () => saveAnswer(true),
    /** Answers `accountChanged` by turning sync off for the signed-in account. */
    keepPlansLocal: () => saveAnswer(false),
  };
}
