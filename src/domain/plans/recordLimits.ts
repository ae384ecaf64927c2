import { sortBy } from 'es-toolkit';

import type { RecordSet, SyncedRecord } from './planRecords';
import { DAY_MS } from '../time/durations';

export const MAX_RECORD_COUNT = 900;

/**
 * Leaves room for tombstones beside a full set of records. iCloud allows 1,024 keys; the rest is for
 * records that devices add concurrently.
 */
const MAX_KEY_COUNT = 980;

const TOMBSTONE_LIFETIME_MS = 365 * DAY_MS;

/** Returns the tombstone that deletes record: itself, or that of its plan. */
function findTombstone(record: SyncedRecord, { records, unreadableIds }: RecordSet) {
  const owner = record.kind === 'marker' ? records.get(record.planId) : record;
  if (owner?.kind !== 'tombstone') return undefined;
  return unreadableIds.has(record.id) || unreadableIds.has(owner.id) ? undefined : owner;
}

function countRecords({ records, unreadableIds }: RecordSet): number {
  return records.size + [...unreadableIds].filter((id) => !records.has(id)).length;
}

/** Returns the tombstones and the markers of deleted plans, except where a version is unreadable. */
export function listDeletedRecords(recordSet: RecordSet): SyncedRecord[] {
  return [...recordSet.records.values()].filter((record) => findTombstone(record, recordSet));
}

export function canAddRecord(recordSet: RecordSet): boolean {
  return countRecords(recordSet) - listDeletedRecords(recordSet).length < MAX_RECORD_COUNT;
}

/**
 * Returns the ids of the records deleted over a year before nowMs, and of those that exceed
 * MAX_KEY_COUNT: first the markers of deleted plans, then the oldest tombstones.
 */
export function findExpiredIds(recordSet: RecordSet, nowMs: number): string[] {
  const isExpired = (record: SyncedRecord) =>
    nowMs - (findTombstone(record, recordSet)?.updatedAt ?? nowMs) > TOMBSTONE_LIFETIME_MS;

  const deletedRecords = listDeletedRecords(recordSet);
  const expiredRecords = deletedRecords.filter(isExpired);
  const excessCount = countRecords(recordSet) - expiredRecords.length - MAX_KEY_COUNT;
  if (excessCount > 0) {
    const candidates = deletedRecords.filter((record) => !isExpired(record));
    expiredRecords.push(...sortBy(candidates, ['kind', 'updatedAt', 'id']).slice(0, excessCount));
  }
  return expiredRecords.map(({ id }) => id);
}
