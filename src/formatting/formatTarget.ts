import { upperFirst } from 'es-toolkit';

import { selectWrites } from '@/domain/commands/selectWrites';
import type { Action } from '@/domain/home/automationTypes';
import {
  type CharacteristicName,
  type CharacteristicValue,
  getOptionName,
} from '@/domain/home/characteristics';
import type { TimelineEntry } from '@/domain/timeline/types';
import { t } from '@/translations';

import { formatColor } from './formatColor';
import { formatValue } from './formatValue';
import type { DisplayPreferences } from './types';

/** The targets that are listed after the power state, in the order of their description. */
const DESCRIBED_TARGETS = [
  'heatingMode',
  'heaterCoolerMode',
  'targetTemperature',
  'heatingThreshold',
  'coolingThreshold',
  'brightness',
  'fanSpeed',
  'targetDoorState',
  'lock',
  'targetPosition',
  'targetAlarmState',
] as const;

/** Targets whose value alone would not say what is set. */
const TARGET_LABEL_KEYS = {
  brightness: 'home.target.brightness',
  fanSpeed: 'home.target.fanSpeed',
  heatingThreshold: 'home.target.heatingThreshold',
  coolingThreshold: 'home.target.coolingThreshold',
} as const;

type TargetValues = Partial<Record<CharacteristicName, CharacteristicValue>>;

function formatLabeledValue(
  name: CharacteristicName,
  value: CharacteristicValue,
  preferences: DisplayPreferences,
): string {
  const text = formatValue(name, value, preferences);
  const labelKey = TARGET_LABEL_KEYS[name as keyof typeof TARGET_LABEL_KEYS];
  return labelKey ? t(labelKey, { value: text }) : text;
}

/** Describes the actions of one endpoint in lower case: "off", "on 40%, warm white", "21.0 °C". */
export function formatActions(actions: Action[], preferences: DisplayPreferences): string {
  const targets: TargetValues = Object.fromEntries(
    selectWrites(actions).map(({ characteristic, value }) => [characteristic, value]),
  );
  if (targets.power === false || getOptionName('heatingMode', targets.heatingMode) === 'off') {
    return t('home.option.off');
  }

  const parts: string[] = [];
  if (targets.power) {
    const { brightness } = targets;
    const level =
      brightness === undefined ? '' : formatValue('brightness', brightness, preferences);
    parts.push(`${t('home.option.on')} ${level}`.trim());
    delete targets.brightness;
  }
  for (const name of DESCRIBED_TARGETS) {
    const value = targets[name];
    if (value !== undefined) parts.push(formatLabeledValue(name, value, preferences));
  }
  const color = formatColor(targets);
  if (color) parts.push(color);
  return parts.length > 0 ? parts.join(', ') : t('home.target.setting');
}

export function formatTarget(entry: TimelineEntry, preferences: DisplayPreferences): string {
  return entry.kind === 'change'
    ? upperFirst(formatActions(entry.actions, preferences))
    : t(`home.target.${entry.kind}`);
}
