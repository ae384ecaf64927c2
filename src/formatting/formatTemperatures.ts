import { round } from 'es-toolkit';

import { convertFromCelsius } from '@/domain/home/temperature';
import { t } from '@/translations';

import type { DisplayPreferences } from './types';

/** Returns the number alone: "21.0" in Celsius, "70" in Fahrenheit. */
export function formatDegrees(celsius: number, { temperatureUnit }: DisplayPreferences): string {
  const digitCount = temperatureUnit === 'celsius' ? 1 : 0;
  return round(convertFromCelsius(celsius, temperatureUnit), digitCount).toFixed(digitCount);
}

/** Returns one temperature or a range with its unit: "21.0 °C", "19.0–24.0 °C". */
export function formatTemperatures(
  celsiusValues: number[],
  preferences: DisplayPreferences,
): string {
  const degrees = celsiusValues.map((celsius) => formatDegrees(celsius, preferences));
  return `${degrees.join('–')} ${t(`home.unit.${preferences.temperatureUnit}`)}`;
}
