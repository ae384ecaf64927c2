import type { RecordSet, SyncedRecord } from '@/domain/plans/planRecords';

export type CloudState = {
  /** Undefined while signed out. */
  accountToken: string | undefined;
  hasAccountChanged: boolean;
  isOnline: boolean;
  /** False if the last `requestSync` was refused, as in a build without the iCloud entitlement. */
  isUsable: boolean;
  /** True from a discarded record until the next `requestSync` or remote change. */
  isQuotaExceeded: boolean;
};

export type CloudImage = {
  isDownloaded: boolean;
  uploadStatus: 'uploading' | 'uploaded' | 'quotaExceeded';
};

/** The user's cloud storage for plan records and images. It applies no merge rule. */
export type PlanStore = {
  /** `hasAccountChanged` compares the signed-in account with that of previousAccountToken. */
  getSyncState(previousAccountToken: string | undefined): Promise<CloudState>;
  /** Asks the system to exchange records soon. */
  requestSync(): Promise<void>;
  /** Returns the records that have reached this device. Works offline. */
  pullRecords(): Promise<RecordSet>;
  /** Resolves when the system has the record, which does not confirm an upload. */
  pushRecord(record: SyncedRecord): Promise<void>;
  removeRecord(id: string): Promise<void>;
  /** Returns the images by file name, or undefined while they are unknown. */
  listImages(): Promise<ReadonlyMap<string, CloudImage> | undefined>;
  uploadImage(fileName: string, sourceUri: string): Promise<void>;
  startImageDownload(fileName: string): Promise<void>;
  copyDownloadedImage(fileName: string, destinationUri: string): Promise<void>;
  deleteImage(fileName: string): Promise<void>;
  /** Calls listener when records, images, the account or the connection may have changed. */
  subscribeToChanges(listener: () => void): void;
};
