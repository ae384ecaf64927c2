import { getOptionName, type OptionName } from '@/domain/home/characteristics';
import type { EndpointKind } from '@/domain/home/endpointKinds';
import type { EndpointStatus } from '@/domain/home/getEndpointStatus';
import type { Endpoint } from '@/domain/home/types';

import type { IconName } from './ui/Icon';

const KIND_ICONS: Record<EndpointKind, IconName> = {
  light: 'lightbulb',
  plug: 'power-plug-outline',
  switch: 'light-switch',
  fan: 'fan',
  thermostat: 'home-thermometer-outline',
  heaterCooler: 'air-conditioner',
  lock: 'lock-outline',
  garageDoor: 'garage-variant',
  blind: 'roller-shade',
  window: 'window-closed-variant',
  door: 'door',
  valve: 'sprinkler-variant',
  faucet: 'faucet',
  irrigation: 'sprinkler',
  alarm: 'shield-home-outline',
  airPurifier: 'air-purifier',
  humidifier: 'air-humidifier',
  television: 'television',
  button: 'gesture-tap-button',
  doorbell: 'doorbell',
  temperatureSensor: 'thermometer',
  humiditySensor: 'water-percent',
  lightSensor: 'brightness-6',
  motionSensor: 'motion-sensor',
  occupancySensor: 'home-account',
  contactSensor: 'window-closed-variant',
  leakSensor: 'water-alert-outline',
  smokeSensor: 'smoke-detector-variant',
  carbonMonoxideSensor: 'molecule-co',
  carbonDioxideSensor: 'molecule-co2',
  airQualitySensor: 'air-filter',
  other: 'devices',
};

/** HomeKit does not expose the icon chosen in the Home app, so the name refines the kind's icon. */
const NAME_ICONS: Partial<Record<EndpointKind, [RegExp, IconName][]>> = {
  light: [
    [/floor lamp|standing/i, 'floor-lamp'],
    [/desk/i, 'desk-lamp'],
    [/fairy|string|festoon/i, 'string-lights'],
    [/porch|outdoor|path|lantern/i, 'coach-lamp'],
    [/ceiling|pendant|main/i, 'ceiling-light'],
    [/strip|worktop|cabinet/i, 'led-strip-variant'],
    [/spot|downlight/i, 'light-recessed'],
    [/\blamp\b/i, 'lamp'],
  ],
  contactSensor: [[/door/i, 'door']],
};

const OPTION_ICONS: Partial<Record<OptionName, IconName>> = {
  unlocked: 'lock-open-variant-outline',
  jammed: 'lock-alert-outline',
};

export function getEndpointIcon({ kind, name }: Endpoint, status?: EndpointStatus): IconName {
  const option =
    status?.type === 'value' ? getOptionName(status.characteristic, status.value) : undefined;
  const nameIcon = NAME_ICONS[kind]?.find(([pattern]) => pattern.test(name))?.[1];
  return (option && OPTION_ICONS[option]) ?? nameIcon ?? KIND_ICONS[kind];
}
