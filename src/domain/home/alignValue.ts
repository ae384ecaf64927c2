import { clamp, round } from 'es-toolkit';

/** Absorbs the noise of limits that are 32-bit floats, such as 33.299999. */
const DIGIT_COUNT = 3;

/** Returns the nearest value to value that is a whole number of steps above minValue, within range. */
export function alignValue(
  value: number,
  minValue: number,
  maxValue: number,
  step: number,
): number {
  const maxStepCount = Math.floor(round((maxValue - minValue) / step, DIGIT_COUNT));
  const stepCount = clamp(Math.round((value - minValue) / step), 0, maxStepCount);
  return clamp(round(minValue + stepCount * step, DIGIT_COUNT), minValue, maxValue);
}
