import { findNextRun } from './findNextRun';
import { AT_NIGHT_PREDICATE, SOMEONE_HOME_PREDICATE } from '../../../dev/fixtures/predicates';
import { createPressEvent, createSolarEvent } from '../../../dev/fixtures/triggers';
import {
  BUTTON,
  createCalendarEvent,
  createLampEventTrigger,
  createLampTimer,
  createLampTimeTrigger,
  FLORIDA,
  FRIDAY_NOON,
  mapTestHome,
  TROMSO,
} from '../../../test/scheduleFixtures';

function findRun(trigger, { now = FRIDAY_NOON, location = FLORIDA } = {}) {
  const { automations, home } = mapTestHome(trigger, { location });
  return findNextRun(automations[0], home, Date.parse(now));
}

function createDateTrigger(month, day) {
  return createLampEventTrigger(createCalendarEvent({ month, day, hour: 7, minute: 0 }));
}

describe('findNextRun', () => {
  it.each([
    ['a daily', '2019-06-21T22:30-04:00', createLampTimeTrigger('22:30')],
    [
      'a weekly',
      '2019-06-28T12:00-04:00',
      createLampTimeTrigger('12:00', { recurrences: [{ weekday: 6 }] }),
    ],
    ['a yearly', '2019-12-25T07:00-05:00', createDateTrigger(12, 25)],
    ['a one-time', '2022-03-01T08:00-05:00', createLampTimer('2022-03-01T08:00-05:00')],
  ])('finds %s run at %s', (_name, expectedTime, trigger) => {
    expect(findRun(trigger)).toMatchObject({
      timestampMs: Date.parse(expectedTime),
      isConditional: false,
    });
  });

  it('finds a leap day four years ahead', () => {
    const run = findRun(createDateTrigger(2, 29), { now: '2020-03-01T00:00Z' });
    expect(run.timestampMs).toBe(Date.parse('2024-02-29T07:00-05:00'));
  });

  it('finds the first sunrise after polar night', () => {
    const run = findRun(createLampEventTrigger(createSolarEvent('sunrise')), {
      location: TROMSO,
      now: '2026-12-01T00:00Z',
    });
    expect(new Date(run.timestampMs).toISOString()).toMatch(/^2027-01-15/);
  });

  it('skips the months in which the condition is false', () => {
    const run = findRun(createLampTimeTrigger('18:00', { predicate: AT_NIGHT_PREDICATE }));
    expect(run.timestampMs).toBe(Date.parse('2019-11-03T18:00-05:00'));
  });

  it('reports that a run is conditional', () => {
    expect(
      findRun(createLampTimeTrigger('18:00', { predicate: SOMEONE_HOME_PREDICATE })).isConditional,
    ).toBe(true);
  });

  it.each([
    ['is disabled', createLampTimeTrigger('18:00', { isEnabled: false })],
    ['is untimed', createLampEventTrigger(createPressEvent(BUTTON, 'single'))],
    ['has run once', createLampTimer('2019-06-01T08:00Z')],
    ['has a date that does not exist', createDateTrigger(2, 30)],
    [
      'has a condition that is never true',
      createLampTimeTrigger('12:00', { predicate: AT_NIGHT_PREDICATE }),
    ],
  ])('returns undefined for an automation that %s', (_name, trigger) => {
    expect(findRun(trigger)).toBeUndefined();
  });
});
