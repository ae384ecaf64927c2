/** Synchronous, persistent storage on this device. The methods are a subset of MMKV's. */
export type KeyValueStorage = {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
};
