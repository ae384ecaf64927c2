import { recordSchema } from './planRecords';

test('parsing puts the fields in the fixed order that the merge compares', () => {
  const record = recordSchema.parse({
    imageFile: 'a.png',
    updatedAt: 1,
    id: 'plan',
    kind: 'tombstone',
  });
  expect(Object.keys(record)).toEqual(['kind', 'id', 'updatedAt', 'imageFile']);
});
