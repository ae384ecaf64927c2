import { recordSchema, type SyncedRecord } from '@/domain/plans/planRecords';

import type { ICloudFile, ICloudModule } from './iCloudTypes';
import type { CloudImage, PlanStore } from './PlanStore';
import { parseValue, serializeValue } from '../storage/createStoredValue';

/** With a UUID the key has 43 bytes; iCloud raises an exception above 64. */
const KEY_PREFIX = 'record.';

/** `NSUbiquitousFileNotUploadedDueToQuotaError`. */
export const FILE_QUOTA_ERROR_CODE = 'NSCocoaErrorDomain:4354';

function mapImage({ isDownloaded, isUploaded, uploadErrorCode }: ICloudFile): CloudImage {
  const pendingStatus = uploadErrorCode === FILE_QUOTA_ERROR_CODE ? 'quotaExceeded' : 'uploading';
  return { isDownloaded, uploadStatus: isUploaded ? 'uploaded' : pendingStatus };
}

export function createICloudPlanStore(iCloud: ICloudModule): PlanStore {
  const parseCache = new Map<string, { text: string; record: SyncedRecord | undefined }>();
  let isUsable = true;
  let isQuotaExceeded = false;

  iCloud.addListener('onChange', (change) => {
    if (change.kind === 'values') isQuotaExceeded = change.reason === 'quotaViolation';
  });

  function parseRecord(key: string, text: string) {
    const cached = parseCache.get(key);
    if (cached?.text === text) return cached.record;
    const record = parseValue(text, recordSchema);
    parseCache.set(key, { text, record });
    return record;
  }

  return {
    async getSyncState(previousAccountToken) {
      const isOnline = await iCloud.isOnline();
      const accountToken = (await iCloud.getAccountToken()) ?? undefined;
      const hasAccountChanged =
        previousAccountToken !== undefined &&
        !(await iCloud.isCurrentAccount(previousAccountToken));
      return { accountToken, hasAccountChanged, isOnline, isUsable, isQuotaExceeded };
    },

    async requestSync() {
      isQuotaExceeded = false;
      isUsable = await iCloud.synchronizeValues();
    },

    async pullRecords() {
      const records = new Map<string, SyncedRecord>();
      const unreadableIds = new Set<string>();
      for (const [key, text] of Object.entries(await iCloud.readValues())) {
        if (!key.startsWith(KEY_PREFIX)) continue;
        const id = key.slice(KEY_PREFIX.length);
        const record = parseRecord(key, text);
        if (record?.id === id) records.set(id, record);
        else unreadableIds.add(id);
      }
      return { records, unreadableIds };
    },

    pushRecord: (record) => iCloud.writeValue(KEY_PREFIX + record.id, serializeValue(record)),
    removeRecord: (id) => iCloud.removeValue(KEY_PREFIX + id),

    async listImages() {
      const files = await iCloud.listFiles();
      return files ? new Map(files.map((file) => [file.name, mapImage(file)])) : undefined;
    },

    uploadImage: (fileName, sourceUri) => iCloud.copyToContainer(fileName, sourceUri),
    startImageDownload: (fileName) => iCloud.startDownload(fileName),
    copyDownloadedImage: (fileName, uri) => iCloud.copyFromContainer(fileName, uri),
    deleteImage: (fileName) => iCloud.deleteFile(fileName),
    subscribeToChanges: (listener) => void iCloud.addListener('onChange', listener),
  };
}
