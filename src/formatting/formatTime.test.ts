import {
  formatDate,
  formatDayAndTime,
  formatDayName,
  formatDuration,
  formatTime,
  formatWeekday,
} from './formatTime';

const OPTIONS = { timeZone: 'America/Chicago', uses24HourClock: true, temperatureUnit: 'celsius' };

/** A Friday in Chicago, and already Saturday in UTC. */
const NOW_MS = parseChicagoTime('2027-01-08T20:00');

function parseChicagoTime(dateTime) {
  return Date.parse(`${dateTime}-06:00`);
}

describe('formatTime', () => {
  it("uses the home's time zone", () => {
    expect(formatTime(Date.parse('2027-01-11T14:20Z'), OPTIONS)).toBe('08:20');
  });

  it.each(['00:44', '22:30'])('shows %s on a 24-hour clock', (time) => {
    expect(formatTime(parseChicagoTime(`2027-01-08T${time}`), OPTIONS)).toBe(time);
  });

  it.each([
    ['00:44', '12:44 am'],
    ['12:58', '12:58 pm'],
    ['19:05', '7:05 pm'],
  ])('shows %s as %s on a 12-hour clock', (time, expected) => {
    const options = { ...OPTIONS, uses24HourClock: false };
    expect(formatTime(parseChicagoTime(`2027-01-08T${time}`), options)).toBe(expected);
  });
});

describe('dates', () => {
  it("formats the date in the home's time zone", () => {
    expect(formatDate(NOW_MS, OPTIONS)).toBe('Fri 8 Jan');
  });

  it.each([
    ['long', 'Friday'],
    ['short', 'Fri'],
  ])('formats a %s weekday', (width, expected) => {
    expect(formatWeekday(NOW_MS, OPTIONS, width)).toBe(expected);
  });

  it.each([
    ['2027-01-08T23:59', 'Today'],
    ['2027-01-09T00:00', 'Tomorrow'],
    ['2027-01-10T07:00', 'Sunday'],
  ])('names the day of %s "%s"', (time, expected) => {
    expect(formatDayName(parseChicagoTime(time), NOW_MS, OPTIONS)).toBe(expected);
  });

  it.each([
    ['2027-01-05T09:00', '5 Jan at 09:00'],
    ['2027-01-07T09:00', 'yesterday at 09:00'],
    ['2027-01-08T20:45', 'today at 20:45'],
    ['2027-01-09T15:56', 'tomorrow at 15:56'],
    ['2027-01-11T06:45', 'Monday at 06:45'],
    ['2027-01-15T06:45', '15 Jan at 06:45'],
    ['2027-12-25T07:00', '25 Dec at 07:00'],
    ['2028-02-29T07:00', '29 Feb 2028 at 07:00'],
  ])('formats %s as "%s"', (time, expected) => {
    expect(formatDayAndTime(parseChicagoTime(time), NOW_MS, OPTIONS)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0.5, '30 s'],
    [45, '45 min'],
    [59.7, '1 h'],
    [120, '2 h'],
    [125, '2 h 5 min'],
  ])('formats %p minutes as "%s"', (minutes, expected) => {
    expect(formatDuration(minutes)).toBe(expected);
  });
});
