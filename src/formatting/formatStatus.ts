import type { EndpointStatus } from '@/domain/home/getEndpointStatus';
import { t } from '@/translations';

import { formatTemperatures } from './formatTemperatures';
import { formatPercent, formatValue } from './formatValue';
import type { DisplayPreferences } from './types';

/** Returns status in lower case: "on now", "locked", "set to 21.0 °C". */
export function formatStatus(status: EndpointStatus, preferences: DisplayPreferences): string {
  switch (status.type) {
    case 'power':
      return t(status.isOn ? 'home.status.on' : 'home.status.off');
    case 'setpoint': {
      const setpoints = [status.celsius, status.upperCelsius].filter(
        (value) => value !== undefined,
      );
      return t('home.status.setTo', { value: formatTemperatures(setpoints, preferences) });
    }
    case 'value': {
      const value = formatValue(status.characteristic, status.value, preferences);
      return status.characteristic === 'humidity' ? t('home.status.humidity', { value }) : value;
    }
    default:
      return t(`home.status.${status.type}`);
  }
}

/** Adds the brightness or speed of a device that is on: "on now · 80%". */
export function formatStatusWithLevel(status: EndpointStatus, preferences: DisplayPreferences) {
  const text = formatStatus(status, preferences);
  const levelPercent = status.type === 'power' && status.isOn ? status.levelPercent : undefined;
  return levelPercent ? `${text} · ${formatPercent(levelPercent)}` : text;
}
