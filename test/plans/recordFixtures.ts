import type { MarkerRecord, PlanRecord, RecordSet, SyncedRecord } from '@/domain/plans/planRecords';

export function createPlanRecord(overrides: Partial<PlanRecord> = {}): PlanRecord {
  return {
    kind: 'plan',
    id: 'plan',
    updatedAt: 1,
    createdAt: 1,
    name: 'Ground floor',
    source: 'sampleHouse',
    width: 800,
    height: 900,
    homeId: 'home',
    homeNameHash: '0:0',
    ...overrides,
  };
}

export function createMarkerRecord(overrides: Partial<MarkerRecord> = {}): MarkerRecord {
  return {
    kind: 'marker',
    id: 'marker',
    updatedAt: 1,
    planId: 'plan',
    x: 0.5,
    y: 0.5,
    endpointId: overrides.id ?? 'endpoint',
    nameHash: '0:0',
    isNameShared: false,
    ...overrides,
  };
}

export function createTombstoneRecord(id: string, updatedAt: number): SyncedRecord {
  return { kind: 'tombstone', id, updatedAt };
}

export function createRecordSet(records: SyncedRecord[], unreadableIds: string[] = []): RecordSet {
  return {
    records: new Map(records.map((record) => [record.id, record])),
    unreadableIds: new Set(unreadableIds),
  };
}
