import type { CharacteristicCondition } from '@/domain/home/automationTypes';
import type { CharacteristicName } from '@/domain/home/characteristics';
import { getHomeIndex } from '@/domain/home/getHomeIndex';
import type { HomeSnapshot } from '@/domain/home/types';
import { t } from '@/translations';

import { formatValue } from './formatValue';
import type { DisplayPreferences } from './types';

const ORDER_KEYS = { '<': 'below', '<=': 'atMost', '>': 'above', '>=': 'atLeast' } as const;

/** The characteristics whose values do not read well after "is". */
const VERBS: Partial<Record<CharacteristicName, 'detects' | 'reports' | 'isSetTo'>> = {
  motion: 'detects',
  smoke: 'reports',
  leak: 'reports',
  carbonMonoxide: 'reports',
  carbonDioxide: 'reports',
  airQuality: 'reports',
  lowBattery: 'reports',
  alarmState: 'reports',
  fault: 'reports',
  heatingMode: 'isSetTo',
  heaterCoolerMode: 'isSetTo',
  targetTemperature: 'isSetTo',
  targetDoorState: 'isSetTo',
  targetAlarmState: 'isSetTo',
  lock: 'isSetTo',
};

export function formatDeviceName(endpointId: string, snapshot: HomeSnapshot): string {
  return (
    getHomeIndex(snapshot).endpoints.get(endpointId)?.name ?? t('schedule.state.unknownDevice')
  );
}

/** "Front door is open", "Hall sensor detects motion" or "Climate sensor is below 18.0 °C". */
export function formatDeviceState(
  { endpointId, characteristic, operator, value }: Omit<CharacteristicCondition, 'type'>,
  snapshot: HomeSnapshot,
  preferences: DisplayPreferences,
): string {
  const device = formatDeviceName(endpointId, snapshot);
  if (characteristic === 'other' || characteristic === 'buttonPress') {
    return t('schedule.state.unreadable', { device });
  }
  const parameters = { device, value: formatValue(characteristic, value, preferences) };
  if (operator !== '==' && operator !== '!=') {
    return t(`schedule.state.${ORDER_KEYS[operator]}`, parameters);
  }
  const verb = VERBS[characteristic] ?? 'is';
  return t(`schedule.state.${verb}.${operator === '==' ? 'equal' : 'notEqual'}`, parameters);
}
