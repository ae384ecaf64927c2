import { createHashLookup, hashIdentity } from './identityHashes';

test('a hash is the bucket and the first half of SHA-256 over the plan id and the text', () => {
  expect(hashIdentity('a', 'bc')).toBe('10980:ba7816bf8f01cfea414140de5dae2223');
});

test('a lookup finds a text in any script', () => {
  const findId = createHashLookup('plan', [
    { id: 'first', text: '寝室 💡' },
    { id: 'second', text: 'Café' },
  ]);
  expect(findId(hashIdentity('plan', '寝室 💡'))).toBe('first');
});

test('an equal bucket alone is no match', () => {
  const findId = createHashLookup('a', [{ id: 'first', text: 'bc' }]);
  expect(findId('10980:00000000000000000000000000000000')).toBeUndefined();
});

test('a hash of another plan is no match', () => {
  const findId = createHashLookup('plan', [{ id: 'first', text: 'Lamp' }]);
  expect(findId(hashIdentity('other plan', 'Lamp'))).toBeUndefined();
});
