export type TemperatureUnit = 'celsius' | 'fahrenheit';

export function convertFromCelsius(celsius: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? celsius : celsius * 1.8 + 32;
}
