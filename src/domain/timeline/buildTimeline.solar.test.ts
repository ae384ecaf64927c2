import { createSolarEvent } from '../../../dev/fixtures/triggers';
import {
  buildTestTimeline,
  createLampEventTrigger,
  listEntryTimes,
  REYKJAVIK,
  TROMSO,
} from '../../../test/scheduleFixtures';

const SUNRISE_TRIGGER = createLampEventTrigger(createSolarEvent('sunrise'));
const SUNSET_TRIGGER = createLampEventTrigger(createSolarEvent('sunset'));

describe('solar triggers', () => {
  // The expected times are from the US Naval Observatory.
  it.each([
    ['sunset', 'America/Anchorage', 61.21667, -149.86667, '2020-02-05T02:15Z'],
    ['sunrise', 'Europe/Stockholm', 59.32938, 18.06871, '2026-12-21T07:43Z'],
    ['sunset', 'Asia/Singapore', 1.28333, 103.83333, '2020-03-21T11:15Z'],
    ['sunset', 'Pacific/Auckland', -36.83333, 174.8, '2020-02-05T07:29Z'],
    ['sunrise', 'America/Argentina/Ushuaia', -54.81084, -68.31591, '2026-06-21T12:59Z'],
  ])(
    'computes %s in %s to within a minute',
    (event, timeZone, latitude, longitude, expectedTime) => {
      const { entries } = buildTestTimeline(createLampEventTrigger(createSolarEvent(event)), {
        location: { timeZone, latitude, longitude },
        now: `${expectedTime.slice(0, 10)}T00:00Z`,
      });
      expect(Math.abs(entries[0].timestampMs - Date.parse(expectedTime))).toBeLessThanOrEqual(
        60_000,
      );
    },
  );

  it('lists the next two sunrises in the afternoon', () => {
    expect(listEntryTimes(SUNRISE_TRIGGER, { now: '2019-06-21T15:00-04:00' })).toEqual([
      'Sat 06:26',
      'Sun 06:26',
    ]);
  });

  it('sums the hours and minutes of an offset', () => {
    const event = { kind: 'significantTime', event: 'sunset', offset: { hour: -1, minute: -18 } };
    expect(listEntryTimes(createLampEventTrigger(event))).toEqual(['Fri 19:08', 'Sat 19:08']);
  });

  it('carries an offset past midnight', () => {
    expect(listEntryTimes(createLampEventTrigger(createSolarEvent('sunset', 240)))).toEqual([
      'Sat 00:26',
      'Sun 00:26',
    ]);
  });

  it('applies the weekday to the date of the solar event', () => {
    const trigger = createLampEventTrigger(createSolarEvent('sunset', 240), {
      recurrences: [{ weekday: 6 }],
    });
    expect(listEntryTimes(trigger)).toEqual(['Sat 00:26']);
  });

  it('includes a run whose solar event is on the date before the window', () => {
    const trigger = createLampEventTrigger(createSolarEvent('sunset', 240));
    expect(listEntryTimes(trigger, { now: '2019-06-21T00:10-04:00' })).toEqual([
      'Fri 00:26',
      'Sat 00:26',
    ]);
  });

  it('includes a run whose solar event is on the date after the window', () => {
    const trigger = createLampEventTrigger(createSolarEvent('sunrise', -420));
    expect(listEntryTimes(trigger, { now: '2019-06-20T23:30-04:00' })).toEqual([
      'Fri 23:26',
      'Sat 23:26',
    ]);
  });

  it('assigns a sunset after midnight to the previous weekday', () => {
    const trigger = { ...SUNSET_TRIGGER, recurrences: [{ weekday: 7 }] };
    expect(listEntryTimes(trigger, { location: REYKJAVIK, now: '2026-06-21T00:00Z' })).toEqual([
      expect.stringMatching(/^Sun 00:0[34]$/),
    ]);
  });

  it('uses the local weekday in a zone across the date line from its longitude', () => {
    const location = { timeZone: 'Pacific/Kiritimati', latitude: 1.87, longitude: -157.43 };
    const trigger = { ...SUNRISE_TRIGGER, recurrences: [{ weekday: 2 }] };
    expect(listEntryTimes(trigger, { location, now: '2027-01-10T12:00+14:00' })).toEqual([
      expect.stringMatching(/^Mon 06:/),
    ]);
  });

  it('lists the automation without an entry during polar night', () => {
    const timeline = buildTestTimeline(SUNRISE_TRIGGER, {
      location: TROMSO,
      now: '2026-12-21T00:00+01:00',
    });
    expect(timeline).toMatchObject({
      entries: [],
      untimedAutomations: [{ reason: 'noSolarEvent' }],
    });
  });

  it('lists the automation without an entry when the location is unknown', () => {
    const timeline = buildTestTimeline(SUNSET_TRIGGER, { location: { timeZone: 'UTC' } });
    expect(timeline).toMatchObject({
      entries: [],
      untimedAutomations: [{ reason: 'locationUnknown' }],
    });
  });

  it('treats latitude and longitude 0 as a location', () => {
    const location = { timeZone: 'UTC', latitude: 0, longitude: 0 };
    expect(listEntryTimes(SUNSET_TRIGGER, { location })).toHaveLength(2);
  });

  it('does not list an automation as untimed because its weekday is outside the window', () => {
    const timeline = buildTestTimeline({ ...SUNSET_TRIGGER, recurrences: [{ weekday: 4 }] });
    expect(timeline).toEqual({ entries: [], untimedAutomations: [] });
  });
});
