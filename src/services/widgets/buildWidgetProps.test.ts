import { buildWidgetProps } from './buildWidgetProps';
import { createDevice, createLight } from '../../../dev/fixtures/accessories';
import { SOMEONE_HOME_PREDICATE } from '../../../dev/fixtures/predicates';
import {
  createActions,
  createEventTrigger,
  createSolarEvent,
  createTimeTrigger,
  SHORTCUT_ACTION,
  switchOn,
} from '../../../dev/fixtures/triggers';
import {
  createLampTrigger,
  createSnapshot,
  FRIDAY_EVENING_MS,
  LAMP,
  listTimes,
  LOCALE,
} from '../../../test/widgets/widgetFixtures';

const DAILY_TRIGGER = createLampTrigger('22:30');
const SUNSET_TRIGGER = createEventTrigger('Dusk', createSolarEvent('sunset'), switchOn(LAMP));
const WITHOUT_COORDINATES = { location: { timeZone: 'Europe/London' } };

function buildProps(triggers, { locale, ...homeFields } = {}) {
  return buildWidgetProps(createSnapshot(triggers, homeFields), FRIDAY_EVENING_MS, {
    ...LOCALE,
    ...locale,
  });
}

function buildFirstRow(device, values) {
  const trigger = createTimeTrigger('Night', '22:30', createActions(device, values));
  return buildProps([trigger], { accessories: [device] }).rows[0];
}

it('names the home, the time of the update and the link', () => {
  expect(buildProps([DAILY_TRIGGER])).toStrictEqual({
    url: 'lampcast://timeline?homeId=Maple%20House',
    homeName: 'Maple House',
    updatedLabel: 'Updated 20:00',
    rows: expect.any(Array),
  });
});

it('gives a row its time, name and target', () => {
  expect(buildFirstRow(LAMP, { power: true, brightness: 40 })).toStrictEqual({
    time: '22:30',
    name: 'Lamp',
    target: 'On 40%',
  });
});

it('adds the weekday to later days, and the date to a row a week ahead', () => {
  expect(listTimes(buildProps([DAILY_TRIGGER]))).toEqual([
    '22:30',
    'Sat 22:30',
    'Sun 22:30',
    'Mon 22:30',
    'Tue 22:30',
    'Wed 22:30',
    'Thu 22:30',
    '15 Jan 22:30',
  ]);
});

it.each([
  [true, '22:30'],
  [false, '10:30 pm'],
])('follows uses24HourClock=%s', (uses24HourClock, expectedTime) => {
  expect(buildProps([DAILY_TRIGGER], { locale: { uses24HourClock } }).rows[0].time).toBe(
    expectedTime,
  );
});

it('keeps and names the home’s time zone when the phone is in another', () => {
  const props = buildProps([DAILY_TRIGGER], { locale: { timeZone: 'Asia/Tokyo' } });
  expect([props.rows[0].time, props.timeZoneLabel]).toEqual(['22:30', 'London time']);
});

it('marks a change that may not run', () => {
  const props = buildProps([createLampTrigger('22:30', { predicate: SOMEONE_HOME_PREDICATE })]);
  expect([props.rows[0].isConditional, props.conditionalLabel]).toEqual([true, 'May not run']);
});

it.each([
  ['lock', { lock: 0 }],
  ['door', { targetPosition: 100 }],
  ['garageDoor', { targetDoorState: 0 }],
  ['alarm', { targetAlarmState: 3 }],
])('makes the row of a %s private', (kind, values) => {
  expect(buildFirstRow(createDevice(kind, 'Device', values), values).isPrivate).toBe(true);
});

it('names a shortcut by its automation', () => {
  expect(buildProps([createTimeTrigger('Radio', '21:00', [SHORTCUT_ACTION])]).rows[0]).toEqual({
    time: '21:00',
    name: 'Radio',
    target: 'Runs a shortcut',
  });
});

it('truncates a long name at a code point boundary', () => {
  expect(buildFirstRow(createLight('💡'.repeat(40)), { power: true }).name).toBe(
    `${'💡'.repeat(14)}…`,
  );
});

it('omits a disabled automation', () => {
  expect(buildProps([{ ...DAILY_TRIGGER, isEnabled: false }]).message.kind).toBe('empty');
});

it.each([
  ['notAvailable', 'No hub: won’t run'],
  ['disconnected', 'Hub offline: won’t run'],
])('warns when the hub is %s', (hubState, expectedWarning) => {
  expect(buildProps([DAILY_TRIGGER], { hubState }).warning).toBe(expectedWarning);
});

describe('without coordinates', () => {
  it('warns that solar changes are missing', () => {
    expect(buildProps([DAILY_TRIGGER, SUNSET_TRIGGER], WITHOUT_COORDINATES).warning).toBe(
      'Sun times missing',
    );
  });

  it('does not claim that nothing is scheduled', () => {
    expect(buildProps([SUNSET_TRIGGER], WITHOUT_COORDINATES).message.kind).toBe('locationUnknown');
  });

  it('does not warn about a disabled solar automation', () => {
    const triggers = [DAILY_TRIGGER, { ...SUNSET_TRIGGER, isEnabled: false }];
    expect(buildProps(triggers, WITHOUT_COORDINATES)).not.toHaveProperty('warning');
  });
});
