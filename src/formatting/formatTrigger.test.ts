import { formatAutomationName, formatTriggerSummary } from './formatTrigger';
import { createAccessory, getCharacteristicId } from '../../dev/fixtures/accessories';
import { createService } from '../../dev/fixtures/services';
import {
  createPressEvent,
  createSolarEvent,
  createValueEvent,
  MONDAY_TO_FRIDAY,
  WEEKEND,
} from '../../dev/fixtures/triggers';
import {
  BUTTON,
  CLIMATE_SENSOR,
  createCalendarEvent,
  createLampEventTrigger,
  createLampTimer,
  createLampTimeTrigger,
  FORMAT_OPTIONS,
  FRIDAY_NOON,
  LAMP,
  mapTestHome,
  MOTION_SENSOR,
} from '../../test/scheduleFixtures';

function summarizeTrigger(trigger, options = FORMAT_OPTIONS) {
  const snapshot = mapTestHome(trigger);
  return formatTriggerSummary(snapshot.automations[0], snapshot, options);
}

function createThresholdEvent(characteristic, minValue, maxValue) {
  const characteristicId = getCharacteristicId(CLIMATE_SENSOR, characteristic);
  return { kind: 'threshold', characteristicId, minValue, maxValue };
}

describe('formatTriggerSummary', () => {
  it.each([
    ['20:45, every day', createCalendarEvent({ hour: 20, minute: 45 })],
    ['07:00 on 25 December', createCalendarEvent({ month: 12, day: 25, hour: 7 })],
    ['07:00 on day 1 of the month', createCalendarEvent({ day: 1, hour: 7 })],
    ['1 h 30 min after sunrise, every day', createSolarEvent('sunrise', 90)],
    ['Bedside button, single press', createPressEvent(BUTTON, 'single')],
    ['When Hall sensor detects motion', createValueEvent(MOTION_SENSOR, 'motion', true)],
    ['When Lamp is off', createValueEvent(LAMP, 'power', 0)],
    ['When Lamp changes', createValueEvent(LAMP, 'other', 37)],
    ['When Climate sensor is below 18.0 °C', createThresholdEvent('temperature', undefined, 18)],
    ['When Climate sensor is below 58%', createThresholdEvent('humidity', 0, 58)],
    ['When Climate sensor is above 58%', createThresholdEvent('humidity', 58, 100)],
    ['When Climate sensor is between 40% and 60%', createThresholdEvent('humidity', 40, 60)],
    [
      'When the first person arrives',
      { kind: 'presence', eventType: 'firstEntry', userType: 'homeUsers' },
    ],
    ['When you leave', { kind: 'presence', eventType: 'everyExit', userType: 'currentUser' }],
    [
      'When someone leaves a chosen place',
      { kind: 'location', notifyOnEntry: false, notifyOnExit: true },
    ],
    ['When something set in the Home app happens', { kind: 'unknown', className: 'HMFutureEvent' }],
  ])('describes an event as "%s"', (expected, event) => {
    expect(summarizeTrigger(createLampEventTrigger(event))).toBe(expected);
  });

  it.each([
    [0, 'At sunset, every day'],
    [-15, '15 min before sunset, every day'],
  ])('shows the offset %i as a duration on a 12-hour clock', (offsetMinutes, expected) => {
    const trigger = createLampEventTrigger(createSolarEvent('sunset', offsetMinutes));
    expect(summarizeTrigger(trigger, { ...FORMAT_OPTIONS, uses24HourClock: false })).toBe(expected);
  });

  it.each([
    ['22:30, Mon–Fri', { recurrences: MONDAY_TO_FRIDAY }],
    ['22:30, Sat and Sun', { recurrences: WEEKEND }],
    ['22:30, Mon, Wed and Sun', { recurrences: [{ weekday: 1 }, { weekday: 2 }, { weekday: 4 }] }],
    ['22:30, once', { executeOnce: true }],
  ])('describes a recurrence as "%s"', (expected, overrides) => {
    expect(summarizeTrigger(createLampTimeTrigger('22:30', overrides))).toBe(expected);
  });

  it.each([
    ['12:00 on Fri 21 Jun, once', undefined],
    ['Every 5 min', { minute: 5 }],
    ['Every 1 day 12 h', { day: 1, hour: 12 }],
    ['12:00, every day', { day: 1 }],
    ['12:00, every 3 days', { day: 3 }],
    ['12:00, every Friday', { weekOfYear: 1 }],
    ['12:00, every 2 weeks on Friday', { day: 14 }],
    ['12:00, every month', { month: 1 }],
  ])('describes a timer as "%s"', (expected, recurrence) => {
    expect(summarizeTrigger(createLampTimer(FRIDAY_NOON, recurrence))).toBe(expected);
  });

  it('names the remote of one of several buttons', () => {
    const buttons = ['Top', 'Bottom'].map((name) =>
      createService('button', name, { buttonPress: {} }),
    );
    const remote = createAccessory('Hall remote', buttons);
    const snapshot = mapTestHome(createLampEventTrigger(createPressEvent(remote, 'long')), {
      accessories: [remote],
    });
    expect(formatTriggerSummary(snapshot.automations[0], snapshot, FORMAT_OPTIONS)).toBe(
      'Hall remote · Top, long press',
    );
  });

  it('joins several triggers', () => {
    const events = [createCalendarEvent({ hour: 18 }), createSolarEvent('sunset')];
    expect(summarizeTrigger(createLampTimeTrigger('18:00', { events }))).toBe(
      '18:00 or at sunset, every day',
    );
  });
});

describe('formatAutomationName', () => {
  it.each([
    [' Bedtime ', 'Bedtime'],
    ['', '22:30, every day'],
    ['8F2A6C1E-5B3D-4E7F-9A10-C2D4E6F80B13', '22:30, every day'],
  ])('shows the name "%s" as "%s"', (name, expected) => {
    const snapshot = mapTestHome(createLampTimeTrigger('22:30', { name }));
    expect(formatAutomationName(snapshot.automations[0], snapshot, FORMAT_OPTIONS)).toBe(expected);
  });
});
