import {
  CHARACTERISTIC_DEFINITIONS,
  type CharacteristicName,
  type CharacteristicValue,
  getOptionName,
} from '@/domain/home/characteristics';
import { t } from '@/translations';

import { formatTemperatures } from './formatTemperatures';
import type { DisplayPreferences } from './types';

export function formatPercent(value: number): string {
  return t('home.unit.percent', { value: Math.round(value) });
}

function formatPosition(percent: number, closedText: string): string {
  if (percent <= 0) return closedText;
  return percent >= 100
    ? t('home.option.open')
    : t('home.target.partlyOpen', { value: Math.round(percent) });
}

const NUMBER_FORMATTERS: Partial<Record<CharacteristicName, (value: number) => string>> = {
  brightness: formatPercent,
  fanSpeed: formatPercent,
  saturation: formatPercent,
  humidity: formatPercent,
  batteryLevel: formatPercent,
  hue: (value) => t('home.unit.degrees', { value: Math.round(value) }),
  colorTemperature: (mireds) => t('home.unit.kelvin', { value: Math.round(1e4 / mireds) * 100 }),
  lightLevel: (value) => t('home.unit.lux', { value: Math.round(value) }),
  carbonDioxideLevel: (value) => t('home.unit.partsPerMillion', { value: Math.round(value) }),
  position: (percent) => formatPosition(percent, t('home.option.closed')),
  targetPosition: (percent) => formatPosition(percent, t('home.option.close')),
};

/** Returns value in lower case and with its unit: "on", "40%", "21.0 °C". */
export function formatValue(
  characteristic: CharacteristicName,
  value: CharacteristicValue,
  preferences: DisplayPreferences,
): string {
  const { format, options } = CHARACTERISTIC_DEFINITIONS[characteristic];
  if (options) return t(`home.option.${getOptionName(characteristic, value) ?? 'unknown'}`);
  if (format === 'temperature') return formatTemperatures([Number(value)], preferences);
  return NUMBER_FORMATTERS[characteristic]?.(Number(value)) ?? String(value);
}
