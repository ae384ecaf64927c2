import { stepTemperature } from './temperature';

const ECOBEE_RANGE = { minValue: 7.2, maxValue: 33.3, stepValue: 0.1 };

test.each([
  ['steps by half a degree', 21, 1, { stepValue: 0.1 }, 21.5],
  ['snaps to the next half degree', 22.2, -1, ECOBEE_RANGE, 22],
  ['steps up by a larger device step', 22, 1, { stepValue: 1 }, 23],
  ['steps down by a larger device step', 22, -1, { stepValue: 1 }, 21],
  ['clamps to the maximum', 33, 1, ECOBEE_RANGE, 33.3],
  ['clamps to the minimum', 7.5, -1, ECOBEE_RANGE, 7.2],
  ['has no step beyond the range', 33.3, 1, ECOBEE_RANGE, undefined],
])('in Celsius it %s', (_, celsius, direction, setpoint, expectedCelsius) => {
  expect(stepTemperature(celsius, direction, setpoint, 'celsius')).toBe(expectedCelsius);
});

test.each([
  ['steps from 72 to 73 °F', 22, { stepValue: 0.5 }, 23],
  ['steps from 73 to 74 °F', 23, { stepValue: 0.5 }, 23.5],
  ['moves an integer-only device by its own step', 23, { stepValue: 1 }, 24],
])('in Fahrenheit it %s', (_, celsius, setpoint, expectedCelsius) => {
  expect(stepTemperature(celsius, 1, setpoint, 'fahrenheit')).toBe(expectedCelsius);
});
