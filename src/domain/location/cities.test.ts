import { findNearestCity, searchCities } from './cities';

test.each([
  ['london', 'Europe/London'],
  ['London, Ontario', 'America/Toronto'],
  ['birmingham uk', 'Europe/London'],
  ['Portland, ME', 'America/New_York'],
  ['  SÃO PAULO ', 'America/Sao_Paulo'],
  ['zurich', 'Europe/Zurich'],
  ['Edinbrugh', 'Europe/London'],
])('the best match for "%s" is in %s', (query, expectedTimeZone) => {
  expect(searchCities(query)[0].timeZone).toBe(expectedTimeZone);
});

test('finds the nearest city', () => {
  expect(findNearestCity({ latitude: 50.21, longitude: -5.48 }).name).toBe('Penzance');
});
