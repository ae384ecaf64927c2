import { z } from 'zod';

import { createStoredValue } from './createStoredValue';
import { createMemoryStorage } from '../../../dev/createMemoryStorage';

const UNREADABLE_RECORDS = [
  ['malformed', '{"formatVersion":1,'],
  ['invalid', '{"formatVersion":1,"value":"seven"}'],
  ['newer', '{"formatVersion":2,"value":7}'],
];

function createCounter(storedText) {
  const storage = createMemoryStorage();
  if (storedText) storage.set('count', storedText);
  return { storage, counter: createStoredValue(storage, 'count', z.number()) };
}

test('writes the value with its format version', () => {
  const { storage, counter } = createCounter();

  counter.writeValue(7);

  expect(storage.getString('count')).toBe('{"formatVersion":1,"value":7}');
});

test('reads a record of format version 1', () => {
  expect(createCounter('{"formatVersion":1,"value":7}').counter.readValue()).toBe(7);
});

test.each(UNREADABLE_RECORDS)('skips a record that is %s', (_, storedText) => {
  expect(createCounter(storedText).counter.readValue()).toBeUndefined();
});

test.each(UNREADABLE_RECORDS)('writes beside a record that is %s', (_, storedText) => {
  const { storage, counter } = createCounter(storedText);

  counter.writeValue(8);

  expect([storage.getString('count'), counter.readValue()]).toEqual([storedText, 8]);
});
