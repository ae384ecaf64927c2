import { formatCondition, formatEntryUncertainty } from './formatCondition';
import {
  AT_NIGHT_PREDICATE,
  compareKeyPath,
  createClockPredicate,
  createValuePredicate,
  SOMEONE_HOME_PREDICATE,
} from '../../dev/fixtures/predicates';
import {
  buildTestTimeline,
  CLIMATE_SENSOR,
  combinePredicates,
  createLampTimeTrigger,
  createOffsetExpression,
  FORMAT_OPTIONS,
  LAMP,
  mapTestHome,
} from '../../test/scheduleFixtures';

function getFirstUncertainty(trigger, scenario = {}) {
  const [entry] = buildTestTimeline(trigger, scenario).entries;
  return formatEntryUncertainty(entry, mapTestHome(trigger, scenario), FORMAT_OPTIONS);
}

describe('formatCondition', () => {
  const coldPredicate = createValuePredicate(CLIMATE_SENSOR, 'temperature', 18, '<');

  it.each([
    ['Only when someone is home', SOMEONE_HOME_PREDICATE],
    ['Only when Lamp is off', createValuePredicate(LAMP, 'power', false)],
    ['Only when Lamp is in a chosen state', createValuePredicate(LAMP, 'other', 37)],
    ['Only when Climate sensor is below 18.0 °C', coldPredicate],
    ['Only until 2 h after sunrise', compareKeyPath('sunrise', '>', createOffsetExpression(-120))],
    [
      'Only between 16:00 and 00:00',
      combinePredicates(
        'and',
        createClockPredicate('>', '16:00'),
        createClockPredicate('<', '00:00'),
      ),
    ],
    [
      'Only when someone is home and (after sunset or before sunrise)',
      combinePredicates('and', SOMEONE_HOME_PREDICATE, AT_NIGHT_PREDICATE),
    ],
    [
      'Only when nobody is home and when Climate sensor is at least 18.0 °C',
      combinePredicates('not', combinePredicates('or', SOMEONE_HOME_PREDICATE, coldPredicate)),
    ],
    ['Only when a condition set in the Home app is met', { kind: 'unknown' }],
  ])('describes a condition as "%s"', (expected, predicate) => {
    const snapshot = mapTestHome(createLampTimeTrigger('12:00', { predicate }));
    expect(formatCondition(snapshot.automations[0].condition, snapshot, FORMAT_OPTIONS)).toBe(
      expected,
    );
  });
});

describe('formatEntryUncertainty', () => {
  it('is undefined for an entry that is certain to run', () => {
    expect(
      getFirstUncertainty(createLampTimeTrigger('23:00', { predicate: AT_NIGHT_PREDICATE })),
    ).toBeUndefined();
  });

  it('names only the undecided part of a condition', () => {
    const predicate = combinePredicates('and', SOMEONE_HOME_PREDICATE, AT_NIGHT_PREDICATE);
    expect(getFirstUncertainty(createLampTimeTrigger('23:00', { predicate }))).toBe(
      'Only when someone is home',
    );
  });

  it('explains a DST gap', () => {
    expect(
      getFirstUncertainty(createLampTimeTrigger('02:30'), { now: '2027-03-13T12:00-05:00' }),
    ).toBe('The clocks go forward and skip its usual time');
  });
});
