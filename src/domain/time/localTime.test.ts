import { DAY_MS } from './durations';
import { getDayStartMs, getLocalTime, isValidTimeZone } from './localTime';

describe('getLocalTime', () => {
  it('returns the fields of a zone that is 14 hours ahead of UTC', () => {
    expect(getLocalTime(Date.parse('2026-12-31T10:44Z'), 'Pacific/Kiritimati')).toEqual({
      epochDay: 20_819,
      year: 2027,
      month: 1,
      day: 1,
      weekday: 5,
      hour: 0,
      minute: 44,
    });
  });

  it('returns the previous date in a zone behind UTC', () => {
    expect(getLocalTime(Date.parse('2027-01-01T02:00Z'), 'America/St_Johns')).toMatchObject({
      epochDay: 20_818,
      day: 31,
      hour: 22,
      minute: 30,
    });
  });
});

describe('getDayStartMs', () => {
  it.each([
    ['an ordinary date', 'Asia/Kolkata', '2027-01-08T00:00+05:30'],
    ['a date whose midnight is skipped', 'America/Havana', '2027-03-14T01:00-04:00'],
    ['a date whose midnight repeats', 'America/Havana', '2027-11-07T00:00-04:00'],
    ['the date after a repeated last hour', 'America/Santiago', '2027-04-04T00:00-04:00'],
  ])('returns the first instant of %s', (_name, timeZone, expectedTime) => {
    const epochDay = Date.parse(expectedTime.slice(0, 10)) / DAY_MS;
    expect(getDayStartMs(epochDay, timeZone)).toBe(Date.parse(expectedTime));
  });
});

describe('isValidTimeZone', () => {
  it.each([
    ['Europe/London', true],
    ['UTC', true],
    ['Europe/Atlantis', false],
    ['', false],
  ])('for "%s" is %p', (timeZone, expected) => {
    expect(isValidTimeZone(timeZone)).toBe(expected);
  });
});
