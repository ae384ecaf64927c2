import { round } from 'es-toolkit';

import { alignValue } from './alignValue';
import type { Characteristic } from './types';

export type TemperatureUnit = 'celsius' | 'fahrenheit';

const CELSIUS_STEP = 0.5;
const DEFAULT_DEVICE_STEP = 0.1;
const MIN_CHANGE_CELSIUS = 0.01;

export function convertFromCelsius(celsius: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? celsius : celsius * 1.8 + 32;
}

/** Returns the limits of setpoint in Celsius. HomeKit's defaults apply where it declares none. */
export function getSetpointRange({ minValue = 10, maxValue = 38 }: Partial<Characteristic> = {}) {
  return { minValue, maxValue };
}

/** Returns the next half degree Celsius or whole degree Fahrenheit, in Celsius. */
function getNextDisplayStep(celsius: number, direction: 1 | -1, unit: TemperatureUnit): number {
  if (unit === 'fahrenheit')
    return (Math.round(convertFromCelsius(celsius, unit)) + direction - 32) / 1.8;
  const stepCount = round(celsius / CELSIUS_STEP, 2);
  return (direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1) * CELSIUS_STEP;
}

/** Returns the next value that setpoint accepts, or undefined at the end of its range. */
export function stepTemperature(
  celsius: number,
  direction: 1 | -1,
  setpoint: Partial<Characteristic> | undefined,
  unit: TemperatureUnit,
): number | undefined {
  const { minValue, maxValue } = getSetpointRange(setpoint);
  const deviceStep = setpoint?.stepValue || DEFAULT_DEVICE_STEP;
  // A coarse device step can round the first candidate back to the current value.
  return [getNextDisplayStep(celsius, direction, unit), celsius + direction * deviceStep]
    .map((candidate) => alignValue(candidate, minValue, maxValue, deviceStep))
    .find((candidate) => (candidate - celsius) * direction > MIN_CHANGE_CELSIUS);
}
