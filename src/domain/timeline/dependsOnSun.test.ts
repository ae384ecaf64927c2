import { dependsOnSun } from './dependsOnSun';
import {
  AT_NIGHT_PREDICATE,
  createClockPredicate,
  createSolarPredicate,
} from '../../../dev/fixtures/predicates';
import { createSolarEvent } from '../../../dev/fixtures/triggers';
import {
  combinePredicates,
  createLampEventTrigger,
  createLampTimeTrigger,
  mapTestHome,
} from '../../../test/scheduleFixtures';

const EVENING_PREDICATE = combinePredicates(
  'and',
  createSolarPredicate('after', 'sunset'),
  createClockPredicate('<', '23:00'),
);

describe('dependsOnSun', () => {
  it.each([
    [true, 'a solar trigger', createLampEventTrigger(createSolarEvent('sunset'))],
    [true, 'a night condition', createLampTimeTrigger('19:00', { predicate: AT_NIGHT_PREDICATE })],
    [
      true,
      'a window from sunset',
      createLampTimeTrigger('19:00', { predicate: EVENING_PREDICATE }),
    ],
    [false, 'a clock trigger', createLampTimeTrigger('19:00')],
  ])('is %p for %s', (expected, _name, trigger) => {
    expect(dependsOnSun(mapTestHome(trigger).automations[0])).toBe(expected);
  });
});
