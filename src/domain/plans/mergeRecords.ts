import type { RecordSet, SyncedRecord } from './planRecords';

/** Spares the serialization of the records that are already in sync, which is nearly all. */
function haveEqualValues(record: SyncedRecord, other: SyncedRecord): boolean {
  const values = Object.values(record);
  const otherValues = Object.values(other);
  return (
    values.length === otherValues.length &&
    values.every((value, index) => value === otherValues[index])
  );
}

/**
 * A total order that every device shares. For equal `updatedAt` the greater JSON text wins; parsing
 * puts `kind` first, so a tombstone wins over an edit.
 */
export function isNewerRecord(record: SyncedRecord, other: SyncedRecord): boolean {
  if (record.updatedAt !== other.updatedAt) return record.updatedAt > other.updatedAt;
  return !haveEqualValues(record, other) && JSON.stringify(record) > JSON.stringify(other);
}

/**
 * Returns the remote records to store and the local records to push. A tombstone, or a marker without
 * a plan, is pushed only over an older value, so that it stays removed once it has expired.
 */
export function mergeRecords(local: RecordSet, remote: RecordSet) {
  const incomingRecords = [...remote.records.values()].filter((record) => {
    const localRecord = local.records.get(record.id);
    return !localRecord || isNewerRecord(record, localRecord);
  });

  const outgoingRecords = [...local.records.values()].filter((record) => {
    if (remote.unreadableIds.has(record.id)) return false;
    const remoteRecord = remote.records.get(record.id);
    if (remoteRecord) return isNewerRecord(record, remoteRecord);
    const planId = record.kind === 'marker' ? record.planId : record.id;
    return local.records.get(planId)?.kind === 'plan';
  });

  return { incomingRecords, outgoingRecords };
}
