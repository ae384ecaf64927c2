/** Contract of the iCloud native module, which forwards calls without interpreting them. */

/** A file in the app's ubiquity container. */
export type ICloudFile = {
  name: string;
  isDownloaded: boolean;
  isUploaded: boolean;
  /** `<NSError domain>:<NSError code>` of the last failed upload. */
  uploadErrorCode?: string;
};

export type ICloudChange =
  | {
      kind: 'values';
      reason: 'serverChange' | 'initialSync' | 'quotaViolation' | 'accountChange' | 'unknown';
    }
  | { kind: 'files' | 'account' | 'network' };

export type ICloudModule = {
  /** The archived identity token; null while signed out or with iCloud Drive off. */
  getAccountToken(): Promise<string | null>;
  /** Archives of one account's token can differ, so only the module can compare them. */
  isCurrentAccount(accountToken: string): Promise<boolean>;
  /** Whether the device has a network path. iCloud itself reports no connection state. */
  isOnline(): Promise<boolean>;
  /** Neither forces nor confirms an upload. Resolves to false if the key-value store is unusable. */
  synchronizeValues(): Promise<boolean>;
  /** The device's copy of the key-value store. A value that is not a string is an empty string. */
  readValues(): Promise<Record<string, string>>;
  /** A write that exceeds the quota resolves too; a `quotaViolation` change follows. */
  writeValue(key: string, value: string): Promise<void>;
  removeValue(key: string): Promise<void>;
  /** Null until the container has been searched; a `files` change follows. */
  listFiles(): Promise<ICloudFile[] | null>;
  /** Resolves once the file is in the container, from where the system uploads it. */
  copyToContainer(fileName: string, sourceUri: string): Promise<void>;
  startDownload(fileName: string): Promise<void>;
  /** Writes a downloaded file atomically, and creates the directory of destinationUri. */
  copyFromContainer(fileName: string, destinationUri: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
  addListener(eventName: 'onChange', listener: (change: ICloudChange) => void): { remove(): void };
};
