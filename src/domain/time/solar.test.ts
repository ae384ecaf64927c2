import { DAY_MS } from './durations';
import { getSolarTimes, getSunAltitudeDegrees } from './solar';
import { LONDON } from '../../../dev/fixtures/homes';
import { FLORIDA } from '../../../test/scheduleFixtures';

const SOLSTICE_EPOCH_DAY = Date.parse('2019-06-21') / DAY_MS;

describe('getSolarTimes', () => {
  it('returns the sunrise and sunset of the local date', () => {
    expect(getSolarTimes(SOLSTICE_EPOCH_DAY, FLORIDA)).toEqual({
      sunriseMs: Date.parse('2019-06-21T06:26-04:00'),
      sunsetMs: Date.parse('2019-06-21T20:26-04:00'),
    });
  });

  it('is empty without coordinates', () => {
    expect(getSolarTimes(SOLSTICE_EPOCH_DAY, { timeZone: 'UTC' })).toEqual({});
  });
});

describe('getSunAltitudeDegrees', () => {
  it.each([
    ['2019-06-21T12:00Z', 62],
    ['2019-06-21T00:00Z', -15],
  ])('in London at %s is %i', (time, expectedDegrees) => {
    expect(getSunAltitudeDegrees(Date.parse(time), LONDON)).toBeCloseTo(expectedDegrees, 0);
  });
});
