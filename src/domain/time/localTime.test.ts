import { DAY_MS } from './durations';
import { getDayStartMs, getEpochDay, isValidTimeZone } from './localTime';

describe('getEpochDay', () => {
  it.each([
    ['2026-12-31T10:44Z', 'Pacific/Kiritimati', 20_819],
    ['2027-01-01T02:00Z', 'America/St_Johns', 20_818],
  ])('at %s in %s is %d', (time, timeZone, expectedDay) => {
    expect(getEpochDay(Date.parse(time), timeZone)).toBe(expectedDay);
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
