import { range } from 'es-toolkit';

import { canAddRecord, findExpiredIds } from './recordLimits';
import {
  createMarkerRecord,
  createRecordSet,
  createTombstoneRecord,
} from '../../../test/plans/recordFixtures';
import { DAY_MS } from '../time/durations';

const createMarkers = (count) =>
  range(count).map((index) => createMarkerRecord({ id: `marker ${index}` }));

test.each([
  [365 * DAY_MS, []],
  [365 * DAY_MS + 1, ['plan', 'marker']],
])('%d ms after the deletion of a plan, the expired ids are %j', (nowMs, expectedIds) => {
  const recordSet = createRecordSet([createTombstoneRecord('plan', 0), createMarkerRecord()]);
  expect(findExpiredIds(recordSet, nowMs)).toEqual(expectedIds);
});

test('the oldest tombstones expire at the key limit', () => {
  const tombstones = [3, 1, 2].map((updatedAt) =>
    createTombstoneRecord(`at ${updatedAt}`, updatedAt),
  );
  expect(findExpiredIds(createRecordSet([...createMarkers(979), ...tombstones]), 4)).toEqual([
    'at 1',
    'at 2',
  ]);
});

test('at the key limit, the markers of a deleted plan expire before its tombstone', () => {
  const deletedRecords = [createTombstoneRecord('loft', 0), createMarkerRecord({ planId: 'loft' })];
  expect(findExpiredIds(createRecordSet([...createMarkers(979), ...deletedRecords]), 4)).toEqual([
    'marker',
  ]);
});

test('a tombstone whose id also has an unreadable version never expires', () => {
  expect(
    findExpiredIds(createRecordSet([createTombstoneRecord('plan', 0)], ['plan']), 999 * DAY_MS),
  ).toEqual([]);
});

test('unreadable records count toward the limit', () => {
  expect(canAddRecord(createRecordSet(createMarkers(899), ['newer']))).toBe(false);
});

test('tombstones do not count toward the limit', () => {
  expect(
    canAddRecord(createRecordSet([...createMarkers(899), createTombstoneRecord('loft', 0)])),
  ).toBe(true);
});

test('a new tombstone survives beside 900 records', () => {
  expect(
    findExpiredIds(createRecordSet([...createMarkers(900), createTombstoneRecord('loft', 0)]), 4),
  ).toEqual([]);
});
