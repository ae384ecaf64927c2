import { mergeRecords } from '@/domain/plans/mergeRecords';
import { listPlanRecords, type RecordSet } from '@/domain/plans/planRecords';
import { findExpiredIds, listDeletedRecords } from '@/domain/plans/recordLimits';
import type { CloudImage, CloudState } from '@/services/iCloud/PlanStore';

import type { RecordStorage } from './createRecordStorage';
import type { PlanServices, SyncState } from './types';

type CloudSnapshot = CloudState & {
  remote: RecordSet;
  images: ReadonlyMap<string, CloudImage> | undefined;
};

function listDeletedImages(local: RecordSet): string[] {
  return listDeletedRecords(local).flatMap((record) =>
    record.kind === 'tombstone' && record.imageFile ? record.imageFile : [],
  );
}

/** Deletes this device's images of deleted plans. */
export function deleteLocalImages({ planImages }: PlanServices, local: RecordSet) {
  listDeletedImages(local).filter(planImages.findImageUri).forEach(planImages.deleteStoredImage);
}

/**
 * Stores the newer records of cloud, then starts every transfer that is due. Transfers are
 * independent: one that fails is due again in the next exchange.
 */
export async function exchangeChanges(
  services: PlanServices,
  local: RecordStorage,
  { remote, images, isOnline, isQuotaExceeded }: CloudSnapshot,
): Promise<{ syncState: SyncState; hasFailed: boolean }> {
  const { planStore, planImages, system } = services;
  const { incomingRecords, outgoingRecords } = mergeRecords(local, remote);
  incomingRecords.forEach(local.storeRecord);
  deleteLocalImages(services, local);

  const waitingIds = new Set(outgoingRecords.map(({ id }) => id));
  const usedImages = listPlanRecords(local).flatMap(({ id, imageFile }) =>
    imageFile ? { id, imageFile, isStored: planImages.findImageUri(imageFile) !== undefined } : [],
  );

  function pushRecords() {
    // Offline, iCloud would accept each record and could later replace a newer one with it.
    if (!isOnline || isQuotaExceeded) return [];
    return outgoingRecords.map(async (record) => {
      await planStore.pushRecord(record);
      waitingIds.delete(record.id);
    });
  }

  function transferImages() {
    if (!images) return [];
    return usedImages.map(async ({ imageFile, isStored }) => {
      const cloudImage = images.get(imageFile);
      const uri = planImages.getStorageUri(imageFile);
      if (isStored && !cloudImage) await planStore.uploadImage(imageFile, uri);
      if (isStored || !cloudImage) return;
      if (cloudImage.isDownloaded) await planStore.copyDownloadedImage(imageFile, uri);
      else await planStore.startImageDownload(imageFile);
    });
  }

  /** Only a tombstone names a deleted image, so images are deleted before tombstones expire. */
  async function removeDeletedData() {
    if (!isOnline || !images) return;
    const deletedImages = listDeletedImages(local).filter((imageFile) => images.has(imageFile));
    await Promise.all(deletedImages.map(planStore.deleteImage));
    const expiredIds = findExpiredIds(local, system.getNowMs());
    await Promise.all(expiredIds.map(planStore.removeRecord));
    expiredIds.forEach(local.removeRecord);
  }

  function getSyncState(): SyncState {
    if (isQuotaExceeded) return { status: 'full' };
    for (const { id, imageFile, isStored } of usedImages) {
      const uploadStatus = images?.get(imageFile)?.uploadStatus;
      if (uploadStatus === 'quotaExceeded') return { status: 'full' };
      if (isStored && uploadStatus !== 'uploaded') waitingIds.add(id);
    }
    const changeCount = waitingIds.size;
    return changeCount > 0 ? { status: 'waiting', changeCount } : { status: 'syncing' };
  }

  const results = await Promise.allSettled([
    ...pushRecords(),
    ...transferImages(),
    removeDeletedData(),
  ]);
  return {
    syncState: getSyncState(),
    hasFailed: results.some(({ status }) => status === 'rejected'),
  };
}
