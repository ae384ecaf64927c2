import { evaluateCondition } from './evaluateCondition';
import { getCharacteristicId } from '../../../dev/fixtures/accessories';
import { createValuePredicate, SOMEONE_HOME_PREDICATE } from '../../../dev/fixtures/predicates';
import {
  CLIMATE_SENSOR,
  createLampTimeTrigger,
  FRIDAY_NOON,
  LAMP,
  mapTestHome,
  MOTION_SENSOR,
} from '../../../test/scheduleFixtures';

function evaluatePredicate(predicate, values) {
  const { automations, home } = mapTestHome(createLampTimeTrigger('12:00', { predicate }));
  return evaluateCondition(automations[0].condition, {
    timestampMs: Date.parse(FRIDAY_NOON),
    location: home,
    values,
  });
}

describe('evaluateCondition with current values', () => {
  const values = new Map([
    [getCharacteristicId(LAMP, 'power'), true],
    [getCharacteristicId(CLIMATE_SENSOR, 'humidity'), 45.000001],
  ]);

  it.each([
    [true, true],
    [1, true],
    [false, false],
  ])('evaluates power == %p as %p while the lamp is on', (value, expected) => {
    expect(evaluatePredicate(createValuePredicate(LAMP, 'power', value), values)).toBe(expected);
  });

  it.each([
    ['==', true],
    ['>', false],
    ['<=', true],
  ])('ignores floating-point noise with the operator %s', (operator, expected) => {
    expect(
      evaluatePredicate(createValuePredicate(CLIMATE_SENSOR, 'humidity', 45, operator), values),
    ).toBe(expected);
  });

  it('is unknown for a value that has not been read', () => {
    expect(evaluatePredicate(createValuePredicate(MOTION_SENSOR, 'motion', false), values)).toBe(
      'unknown',
    );
  });

  it('is unknown for presence', () => {
    expect(evaluatePredicate(SOMEONE_HOME_PREDICATE, values)).toBe('unknown');
  });

  it('is true without a condition', () => {
    expect(evaluatePredicate(undefined, values)).toBe(true);
  });
});
