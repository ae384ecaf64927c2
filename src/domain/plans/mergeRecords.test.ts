import { mergeRecords } from './mergeRecords';
import {
  createMarkerRecord,
  createPlanRecord,
  createRecordSet,
  createTombstoneRecord,
} from '../../../test/plans/recordFixtures';

const mergeLists = (local, remote) => mergeRecords(createRecordSet(local), createRecordSet(remote));

describe.each([
  ['the greater updatedAt', createPlanRecord({ updatedAt: 2 }), createPlanRecord({ name: 'Loft' })],
  [
    'an edit after a deletion',
    createPlanRecord({ updatedAt: 2 }),
    createTombstoneRecord('plan', 1),
  ],
  ['the greater text at equal updatedAt', createPlanRecord({ name: 'Loft' }), createPlanRecord()],
  ['a tombstone at equal updatedAt', createTombstoneRecord('plan', 1), createPlanRecord()],
])('%s', (_description, winner, loser) => {
  test('replaces the local record', () => {
    expect(mergeLists([loser], [winner])).toEqual({
      incomingRecords: [winner],
      outgoingRecords: [],
    });
  });

  test('replaces the remote record', () => {
    expect(mergeLists([winner], [loser])).toEqual({
      incomingRecords: [],
      outgoingRecords: [winner],
    });
  });
});

test('equal records are not transferred', () => {
  expect(mergeLists([createPlanRecord()], [createPlanRecord()])).toEqual({
    incomingRecords: [],
    outgoingRecords: [],
  });
});

test('a tombstone and its markers are not pushed once they are absent from the remote store', () => {
  const local = [createTombstoneRecord('plan', 2), createMarkerRecord()];
  expect(mergeLists(local, []).outgoingRecords).toEqual([]);
});
