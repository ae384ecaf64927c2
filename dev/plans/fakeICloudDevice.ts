import { createEmitter } from '@/services/createEmitter';
import { FILE_QUOTA_ERROR_CODE } from '@/services/iCloud/createICloudPlanStore';
import type { ICloudChange, ICloudFile, ICloudModule } from '@/services/iCloud/iCloudTypes';
import { invariant, isEqual } from 'es-toolkit';

import { createFakeReplica } from './createFakeReplica';

export type LocalFiles = Map<string, unknown>;

export type FakeAccount = {
  values: Map<string, string>;
  files: Map<string, unknown>;
  maxKeyCount: number;
  maxFileCount: number;
};

type Servers = { getAccount(accountId: string): FakeAccount; scheduleExchange(): void };

/** Transfers that iCloud postpones without any signal, although the device is online. */
type Delays = { values?: boolean; files?: boolean };

export type FakeICloudDevice = ReturnType<typeof createFakeICloudDevice>;

/** Returns the in-memory iCloud module of one device, and its switches. */
export function createFakeICloudDevice(servers: Servers, localFiles: LocalFiles) {
  const { emitEvent, addListener } = createEmitter<ICloudChange>();
  const requestedFileNames = new Set<string>();
  const downloadedFileNames = new Set<string>();
  let values = createFakeReplica<string>();
  let files = createFakeReplica<unknown>();
  let reportedFiles: ICloudFile[] | undefined;
  let accountId: string | undefined;
  let isOnline = true;
  let delays: Delays = {};

  const findAccount = () => (accountId === undefined ? undefined : servers.getAccount(accountId));

  function listFiles(account: FakeAccount): ICloudFile[] {
    const isFull = account.files.size >= account.maxFileCount;
    return [...files.entries.keys()].map((name) => ({
      name,
      isDownloaded: downloadedFileNames.has(name),
      isUploaded: !files.unsentKeys.has(name),
      uploadErrorCode: isFull && files.unsentKeys.has(name) ? FILE_QUOTA_ERROR_CODE : undefined,
    }));
  }

  function sendChanges() {
    const account = findAccount();
    if (!account || !isOnline) return;
    if (!delays.values) values.sendEntries(account.values);
    if (!delays.files) files.sendEntries(account.files, account.maxFileCount);
  }

  function receiveChanges() {
    const account = findAccount();
    if (!account || !isOnline) return;
    if (!delays.values && values.receiveEntries(account.values)) {
      emitEvent({ kind: 'values', reason: 'serverChange' });
    }
    if (delays.files) return;
    const hasChanged = files.receiveEntries(account.files) || requestedFileNames.size > 0;
    requestedFileNames.forEach((name) => downloadedFileNames.add(name));
    requestedFileNames.clear();
    if (!hasChanged && isEqual(reportedFiles, listFiles(account))) return;
    reportedFiles = listFiles(account);
    emitEvent({ kind: 'files' });
  }

  async function writeValue(key: string, value: string | undefined) {
    const addsKey = value !== undefined && !values.entries.has(key);
    if (addsKey && values.entries.size >= (findAccount()?.maxKeyCount ?? Infinity)) {
      emitEvent({ kind: 'values', reason: 'quotaViolation' });
      return;
    }
    values.writeEntry(key, value);
    servers.scheduleExchange();
  }

  async function writeFile(fileName: string, contents: unknown) {
    invariant(findAccount(), `No container while signed out: fileName=${fileName}`);
    files.writeEntry(fileName, contents);
    reportedFiles = undefined;
    servers.scheduleExchange();
  }

  const iCloudModule: ICloudModule = {
    getAccountToken: async () => accountId ?? null,
    isCurrentAccount: async (accountToken) => accountToken === accountId,
    isOnline: async () => isOnline,
    synchronizeValues: async () => true,
    readValues: async () => Object.fromEntries(values.entries),
    writeValue,
    removeValue: (key) => writeValue(key, undefined),
    async listFiles() {
      const account = findAccount();
      return account ? listFiles(account) : null;
    },
    async copyToContainer(fileName, sourceUri) {
      invariant(localFiles.has(sourceUri), `No file at sourceUri=${sourceUri}`);
      downloadedFileNames.add(fileName);
      await writeFile(fileName, localFiles.get(sourceUri));
    },
    async startDownload(fileName) {
      requestedFileNames.add(fileName);
      servers.scheduleExchange();
    },
    async copyFromContainer(fileName, destinationUri) {
      invariant(downloadedFileNames.has(fileName), `Not downloaded: fileName=${fileName}`);
      localFiles.set(destinationUri, files.entries.get(fileName));
    },
    deleteFile: (fileName) => writeFile(fileName, undefined),
    addListener: (_eventName, listener) => ({ remove: addListener(listener) }),
  };

  return {
    iCloudModule,
    sendChanges,
    receiveChanges,

    setOnline(newIsOnline: boolean) {
      isOnline = newIsOnline;
      emitEvent({ kind: 'network' });
      servers.scheduleExchange();
    },

    /** An undefined newAccountId signs out. The device loses its copy and its unsent writes. */
    setAccount(newAccountId: string | undefined) {
      if (newAccountId === accountId) return;
      accountId = newAccountId;
      values = createFakeReplica();
      files = createFakeReplica();
      downloadedFileNames.clear();
      emitEvent({ kind: 'account' });
      emitEvent({ kind: 'values', reason: 'accountChange' });
      servers.scheduleExchange();
    },

    setDelays(newDelays: Delays) {
      delays = newDelays;
      servers.scheduleExchange();
    },
  };
}
