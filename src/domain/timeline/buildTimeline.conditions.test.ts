import {
  AT_NIGHT_PREDICATE,
  compareKeyPath,
  createClockPredicate,
  createSolarPredicate,
  createValuePredicate,
  NOW_EXPRESSION,
  SOMEONE_HOME_PREDICATE,
} from '../../../dev/fixtures/predicates';
import { createSolarEvent } from '../../../dev/fixtures/triggers';
import {
  buildTestTimeline,
  combinePredicates,
  createLampEventTrigger,
  createLampTimeTrigger,
  createOffsetExpression,
  FRIDAY_NOON,
  LAMP,
  listEntryTimes,
  TROMSO,
} from '../../../test/scheduleFixtures';

const AFTER_SUNSET = createSolarPredicate('after', 'sunset');
const DURING_THE_DAY = combinePredicates(
  'and',
  createSolarPredicate('after', 'sunrise'),
  createSolarPredicate('before', 'sunset'),
);

function createClockWindow(kind, startTime, endTime) {
  return combinePredicates(
    kind,
    createClockPredicate('>=', startTime),
    createClockPredicate('<', endTime),
  );
}

/** Returns "kept", "dropped" or "may not run" for the occurrence in the first 24 hours. */
function getOutcome(predicate, timeOrEvent, scenario = {}) {
  const trigger =
    typeof timeOrEvent === 'string'
      ? createLampTimeTrigger(timeOrEvent, { predicate })
      : createLampEventTrigger(timeOrEvent, { predicate });
  const [entry] = buildTestTimeline(trigger, scenario).entries;
  if (!entry || entry.timestampMs > Date.parse(scenario.now ?? FRIDAY_NOON) + 86_400_000)
    return 'dropped';
  return entry.isConditional ? 'may not run' : 'kept';
}

describe('clock conditions', () => {
  it.each([
    ['23:25', 'kept'],
    ['03:59', 'kept'],
    ['12:00', 'dropped'],
  ])('in the window 21:00 to 04:00, %s is %s', (time, expected) => {
    expect(getOutcome(createClockWindow('or', '21:00', '04:00'), time)).toBe(expected);
  });

  it.each([
    ['18:00', 'kept'],
    ['15:00', 'dropped'],
    ['00:00', 'dropped'],
  ])('in the window 16:00 to 00:00, %s is %s', (time, expected) => {
    expect(getOutcome(createClockWindow('and', '16:00', '00:00'), time)).toBe(expected);
  });

  it('cannot decide an AND window whose start is later than its end', () => {
    expect(getOutcome(createClockWindow('and', '21:00', '04:00'), '23:00')).toBe('may not run');
  });

  it.each([
    ['<', 'dropped'],
    ['<=', 'kept'],
    ['>', 'dropped'],
    ['>=', 'kept'],
    ['==', 'kept'],
    ['!=', 'dropped'],
  ])('at the boundary of the operator %s, the entry is %s', (operator, expected) => {
    expect(getOutcome(createClockPredicate(operator, '22:00'), '22:00')).toBe(expected);
  });

  it('compares clock times, not elapsed time, on a DST day', () => {
    const scenario = { location: { timeZone: 'Europe/Paris' }, now: '2027-03-28T00:00+01:00' };
    expect(getOutcome(createClockWindow('and', '08:00', '08:30'), '08:15', scenario)).toBe('kept');
  });

  it('reads components with only a weekday as that weekday', () => {
    const right = { kind: 'dateComponents', components: { weekday: 7 } };
    const predicate = { kind: 'comparison', left: NOW_EXPRESSION, operator: '==', right };
    expect(listEntryTimes(createLampTimeTrigger('18:00', { predicate }))).toEqual(['Sat 18:00']);
  });
});

describe('solar conditions', () => {
  it.each([
    ['21:00', 'kept'],
    ['20:00', 'dropped'],
    ['20:25', 'may not run'],
  ])('with sunset <= now, the outcome at %s is "%s"', (time, expected) => {
    expect(getOutcome(compareKeyPath('sunset', '<=', NOW_EXPRESSION), time)).toBe(expected);
  });

  it.each([
    ['08:15', 'kept'],
    ['08:45', 'dropped'],
  ])('with sunrise > now - 120 min, %s is %s', (time, expected) => {
    expect(getOutcome(compareKeyPath('sunrise', '>', createOffsetExpression(-120)), time)).toBe(
      expected,
    );
  });

  it.each([
    ['00:23', 'kept'],
    ['12:00', 'dropped'],
    ['23:00', 'kept'],
  ])('from sunset to sunrise, %s is %s', (time, expected) => {
    expect(getOutcome(AT_NIGHT_PREDICATE, time)).toBe(expected);
  });

  it.each([
    [0, 'kept'],
    [-1, 'dropped'],
  ])('after sunset, a sunset trigger with offset %i is %s', (offsetMinutes, expected) => {
    expect(getOutcome(AFTER_SUNSET, createSolarEvent('sunset', offsetMinutes))).toBe(expected);
  });

  it('cannot decide whether a sunset trigger is strictly after sunset', () => {
    expect(
      getOutcome(compareKeyPath('sunset', '<', NOW_EXPRESSION), createSolarEvent('sunset')),
    ).toBe('may not run');
  });

  it('cannot decide a night that is stored as AND', () => {
    expect(getOutcome({ ...AT_NIGHT_PREDICATE, kind: 'and' }, '23:00')).toBe('may not run');
  });

  it('cannot decide the part of a window that an offset moves past midnight', () => {
    const end = compareKeyPath('sunset', '>', createOffsetExpression(-300));
    expect(getOutcome(combinePredicates('and', AFTER_SUNSET, end), '00:30')).toBe('may not run');
  });

  it('cannot decide without coordinates', () => {
    expect(getOutcome(AT_NIGHT_PREDICATE, '23:00', { location: { timeZone: 'UTC' } })).toBe(
      'may not run',
    );
  });

  it('keeps a possible run between sunset and 02:00 without coordinates', () => {
    const predicate = combinePredicates('and', AFTER_SUNSET, createClockPredicate('<', '02:00'));
    expect(getOutcome(predicate, '23:00', { location: { timeZone: 'UTC' } })).toBe('may not run');
  });

  it.each([
    ['night', '2026-12-21', 'kept', AT_NIGHT_PREDICATE],
    ['night', '2026-06-21', 'dropped', AT_NIGHT_PREDICATE],
    ['day', '2026-12-21', 'dropped', DURING_THE_DAY],
    ['day', '2026-06-21', 'kept', DURING_THE_DAY],
  ])('in the Arctic, with a %s condition, noon on %s is %s', (_name, date, expected, predicate) => {
    expect(getOutcome(predicate, '12:00', { location: TROMSO, now: `${date}T00:00Z` })).toBe(
      expected,
    );
  });

  // In Akureyri the sun sets at about 00:25 and rises at about 02:00.
  it.each([
    ['00:10', 'dropped'],
    ['01:15', 'kept'],
    ['03:00', 'dropped'],
  ])('with a night condition and a sunset after midnight, %s is %s', (time, expected) => {
    const location = { timeZone: 'Atlantic/Reykjavik', latitude: 65.68, longitude: -18.09 };
    expect(getOutcome(AT_NIGHT_PREDICATE, time, { location, now: '2026-06-10T12:00Z' })).toBe(
      expected,
    );
  });
});

describe('conditions that cannot be decided in advance', () => {
  const homeAtNight = combinePredicates(
    'and',
    SOMEONE_HOME_PREDICATE,
    createClockWindow('or', '20:00', '01:59'),
  );

  it.each([
    ['presence', SOMEONE_HOME_PREDICATE],
    ['device state', createValuePredicate(LAMP, 'power', true)],
    ['an unknown node', { kind: 'unknown' }],
    ['the negation of an unknown node', combinePredicates('not', { kind: 'unknown' })],
  ])('marks an entry that depends on %s', (_name, predicate) => {
    expect(getOutcome(predicate, '10:00')).toBe('may not run');
  });

  it.each([
    ['23:00', 'may not run'],
    ['12:00', 'dropped'],
  ])('with presence and an overnight window, the outcome at %s is "%s"', (time, expected) => {
    expect(getOutcome(homeAtNight, time)).toBe(expected);
  });

  it('is certain when another operand of OR is true', () => {
    expect(getOutcome(combinePredicates('or', SOMEONE_HOME_PREDICATE, AFTER_SUNSET), '23:00')).toBe(
      'kept',
    );
  });

  it('records only the undecided part of the condition', () => {
    const { entries } = buildTestTimeline(
      createLampTimeTrigger('23:00', { predicate: homeAtNight }),
    );
    expect(entries[0].undecidedCondition).toEqual({
      type: 'presence',
      isHome: true,
      users: 'homeUsers',
    });
  });
});
