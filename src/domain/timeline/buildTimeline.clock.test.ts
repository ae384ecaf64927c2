import { MONDAY_TO_FRIDAY } from '../../../dev/fixtures/triggers';
import {
  buildTestTimeline,
  createCalendarEvent,
  createLampEventTrigger,
  createLampTimer,
  createLampTimeTrigger,
  listEntryTimes,
} from '../../../test/scheduleFixtures';

function getFirstEntry(clockTime, timeZone, now) {
  return buildTestTimeline(createLampTimeTrigger(clockTime), { location: { timeZone }, now })
    .entries[0];
}

describe('clock triggers', () => {
  it('runs daily without recurrences', () => {
    expect(listEntryTimes(createLampTimeTrigger('22:30'))).toEqual(['Fri 22:30', 'Sat 22:30']);
  });

  it('reads weekdays 2 to 6 as Monday to Friday', () => {
    const trigger = createLampTimeTrigger('22:30', { recurrences: MONDAY_TO_FRIDAY });
    expect(listEntryTimes(trigger)).toEqual(['Fri 22:30']);
  });

  it('excludes the start of the window and includes its end', () => {
    expect(listEntryTimes(createLampTimeTrigger('12:00'))).toEqual(['Sat 12:00', 'Sun 12:00']);
  });

  it('takes the time from the event and not from the name', () => {
    const trigger = createLampTimeTrigger('07:15', { name: '07:30, daily' });
    expect(listEntryTimes(trigger)).toEqual(['Sat 07:15', 'Sun 07:15']);
  });

  it.each([{ month: 6, day: 23 }, { day: 23 }, { weekday: 1 }])(
    'runs only on the date %j',
    (date) => {
      const trigger = createLampEventTrigger(createCalendarEvent({ ...date, hour: 7, minute: 0 }));
      expect(listEntryTimes(trigger)).toEqual(['Sun 07:00']);
    },
  );

  it('does not run on the same day of another month', () => {
    const event = createCalendarEvent({ month: 12, day: 23, hour: 7, minute: 0 });
    expect(listEntryTimes(createLampEventTrigger(event))).toEqual([]);
  });

  it('expands every timed event, once per instant', () => {
    const events = [19, 7, 19].map((hour) => createCalendarEvent({ hour, minute: 0 }));
    expect(listEntryTimes(createLampTimeTrigger('19:00', { events }))).toEqual([
      'Fri 19:00',
      'Sat 07:00',
      'Sat 19:00',
      'Sun 07:00',
    ]);
  });

  it('has one occurrence with executeOnce', () => {
    expect(listEntryTimes(createLampTimeTrigger('19:00', { executeOnce: true }))).toEqual([
      'Fri 19:00',
    ]);
  });

  it('omits a disabled automation', () => {
    expect(listEntryTimes(createLampTimeTrigger('22:30', { isEnabled: false }))).toEqual([]);
  });
});

describe('time zones and DST', () => {
  it.each([
    ['America/Chicago', '2027-01-11T14:20Z'],
    ['Asia/Kathmandu', '2027-01-11T02:35Z'],
    ['Pacific/Kiritimati', '2027-01-11T18:20Z'],
  ])('resolves 08:20 in %s to %s', (timeZone, expectedTime) => {
    expect(getFirstEntry('08:20', timeZone, '2027-01-11T00:00Z').timestampMs).toBe(
      Date.parse(expectedTime),
    );
  });

  it.each([
    ['02:30', 'Europe/Paris', '2027-03-27T12:00Z', '2027-03-28T01:30Z'],
    ['02:15', 'Australia/Lord_Howe', '2027-10-02T03:00Z', '2027-10-03T02:45+11:00'],
    ['00:00', 'America/Havana', '2027-03-13T18:00Z', '2027-03-14T01:00-04:00'],
    ['23:30', 'America/Nuuk', '2027-03-28T00:10-01:00', '2027-03-28T00:30-01:00'],
  ])(
    'moves the skipped time %s in %s forward by the gap',
    (clockTime, timeZone, now, expectedTime) => {
      expect(getFirstEntry(clockTime, timeZone, now)).toMatchObject({
        timestampMs: Date.parse(expectedTime),
        isConditional: true,
        isInDstGap: true,
      });
    },
  );

  it('runs a repeated time once, at its earlier instant', () => {
    const scenario = { location: { timeZone: 'Europe/Berlin' }, now: '2027-10-30T12:00Z' };
    const { entries } = buildTestTimeline(createLampTimeTrigger('02:30'), scenario);
    expect(entries.map(({ timestampMs }) => new Date(timestampMs).toISOString())).toEqual([
      '2027-10-31T00:30:00.000Z',
      '2027-11-01T01:30:00.000Z',
    ]);
  });

  it('does not list a repeated time again after its first instant', () => {
    expect(getFirstEntry('02:30', 'Europe/Berlin', '2027-10-31T01:10Z').timestampMs).toBe(
      Date.parse('2027-11-01T01:30Z'),
    );
  });

  it('measures the window in elapsed hours', () => {
    const scenario = { location: { timeZone: 'Europe/Paris' }, now: '2027-03-27T12:00+01:00' };
    expect(listEntryTimes(createLampTimeTrigger('12:30'), scenario)).toEqual([
      'Sat 12:30',
      'Sun 12:30',
      'Mon 12:30',
    ]);
  });
});

describe('timer triggers', () => {
  const dstScenario = { location: { timeZone: 'Europe/Paris' }, now: '2027-03-27T06:00+01:00' };

  it('runs once without a recurrence', () => {
    expect(listEntryTimes(createLampTimer('2019-06-21T18:00-04:00'))).toEqual(['Fri 18:00']);
  });

  it('omits a one-time timer in the past', () => {
    expect(listEntryTimes(createLampTimer('2019-06-20T18:00-04:00'))).toEqual([]);
  });

  it('does not run before its fire date', () => {
    expect(listEntryTimes(createLampTimer('2019-06-22T18:00-04:00', { day: 1 }))).toEqual([
      'Sat 18:00',
    ]);
  });

  it.each([{ weekOfYear: 1 }, { day: 7 }])('advances a past fire date by %j', (recurrence) => {
    expect(listEntryTimes(createLampTimer('2017-01-07T09:00-05:00', recurrence))).toEqual([
      'Sat 09:00',
    ]);
  });

  it('keeps the day of the month for a monthly interval', () => {
    expect(listEntryTimes(createLampTimer('2015-01-22T09:00-05:00', { month: 1 }))).toEqual([
      'Sat 09:00',
    ]);
  });

  it('keeps the clock time of a daily interval across DST', () => {
    const timer = createLampTimer('2027-03-27T08:00+01:00', { day: 1 });
    expect(listEntryTimes(timer, dstScenario)).toEqual(['Sat 08:00', 'Sun 08:00']);
  });

  it('returns to the clock time on the day after a DST gap', () => {
    const timer = createLampTimer('2027-03-27T02:30+01:00', { day: 1 });
    expect(listEntryTimes(timer, dstScenario)).toEqual(['Sun 03:30 (may not run)', 'Mon 02:30']);
  });

  it('counts an interval in hours as elapsed time across DST', () => {
    const timer = createLampTimer('2027-03-27T20:00+01:00', { hour: 12 });
    expect(listEntryTimes(timer, dstScenario)).toEqual(['Sat 20:00', 'Sun 09:00', 'Sun 21:00']);
  });

  it('lists every run of an hourly interval', () => {
    expect(listEntryTimes(createLampTimer('2019-06-01T00:30-04:00', { hour: 1 }))).toHaveLength(48);
  });

  it('lists only the next run of a 5-minute interval', () => {
    const { entries } = buildTestTimeline(createLampTimer('2019-01-01T00:02-05:00', { minute: 5 }));
    expect(entries).toMatchObject([
      { timestampMs: Date.parse('2019-06-21T12:02-04:00'), repeatIntervalMinutes: 5 },
    ]);
  });

  it.each([{}, { day: 0 }, { minute: -5 }, { day: NaN }])(
    'runs once with the invalid recurrence %p',
    (recurrence) => {
      expect(listEntryTimes(createLampTimer('2019-06-21T18:00-04:00', recurrence))).toEqual([
        'Fri 18:00',
      ]);
    },
  );
});
