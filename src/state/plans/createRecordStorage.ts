import { attempt } from 'es-toolkit';

import { recordSchema, type SyncedRecord } from '@/domain/plans/planRecords';
import { canAddRecord } from '@/domain/plans/recordLimits';
import type { PlanFailure, Result } from '@/domain/plans/types';
import { createEmitter } from '@/services/createEmitter';
import { createStoredValue, parseValue } from '@/services/storage/createStoredValue';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

const KEY_PREFIX = 'plans.record.';

type WithoutTimestamp<Value> = Value extends unknown ? Omit<Value, 'updatedAt'> : never;

export type RecordEdit = WithoutTimestamp<SyncedRecord>;
export type RecordStorage = ReturnType<typeof createRecordStorage>;

/** The authoritative records of this device, as a `RecordSet`. Memory changes only after storage. */
export function createRecordStorage(storage: KeyValueStorage, getNowMs: () => number) {
  const records = new Map<string, SyncedRecord>();
  /** Sync adds the ids that are unreadable in iCloud. */
  const unreadableIds = new Set<string>();
  const editEvents = createEmitter();

  for (const key of storage.getAllKeys()) {
    if (!key.startsWith(KEY_PREFIX)) continue;
    const record = parseValue(storage.getString(key) ?? '', recordSchema);
    if (record) records.set(record.id, record);
    else unreadableIds.add(key.slice(KEY_PREFIX.length));
  }

  function storeRecord(record: SyncedRecord) {
    createStoredValue(storage, KEY_PREFIX + record.id, recordSchema).writeValue(record);
    records.set(record.id, record);
  }

  function removeRecord(id: string) {
    storage.remove(KEY_PREFIX + id);
    records.delete(id);
  }

  function storeEdit(edit: RecordEdit) {
    const updatedAt = Math.max(getNowMs(), (records.get(edit.id)?.updatedAt ?? 0) + 1);
    storeRecord(recordSchema.parse({ ...edit, updatedAt }));
  }

  /** Stores the user's edits in order, each with a greater `updatedAt` than the record it replaces. */
  function saveEdits(edits: RecordEdit[]): Result<PlanFailure> {
    const addsRecord = edits.some(({ id }) => !records.has(id));
    if (addsRecord && !canAddRecord({ records, unreadableIds })) return { failure: 'recordLimit' };
    const [error] = attempt(() => edits.forEach(storeEdit));
    editEvents.emitEvent();
    return error ? { failure: 'saveFailed' } : {};
  }

  function findPlan(planId: string) {
    const record = records.get(planId);
    return record?.kind === 'plan' ? record : undefined;
  }

  function findMarker(markerId: string) {
    const record = records.get(markerId);
    return record?.kind === 'marker' && findPlan(record.planId) ? record : undefined;
  }

  return {
    records,
    unreadableIds,
    findPlan,
    findMarker,
    storeRecord,
    removeRecord,
    saveEdits,
    subscribeToEdits: editEvents.addListener,
  };
}
