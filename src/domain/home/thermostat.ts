import type { OptionName } from './characteristics';
import { getOption } from './liveValues';
import type { CharacteristicValues, Endpoint } from './types';

export type SetpointName = 'targetTemperature' | 'heatingThreshold' | 'coolingThreshold';

export function getThermostatMode(
  endpoint: Endpoint,
  values: CharacteristicValues,
): OptionName | undefined {
  if (getOption(endpoint, 'power', values) === 'off') return 'off';
  return (
    getOption(endpoint, 'heatingMode', values) ?? getOption(endpoint, 'heaterCoolerMode', values)
  );
}

/** Returns the characteristics that set the temperature of endpoint in its current mode. */
export function getSetpointNames(endpoint: Endpoint, values: CharacteristicValues): SetpointName[] {
  const { characteristics } = endpoint;
  const mode =
    getOption(endpoint, 'heaterCoolerMode', values) ?? getThermostatMode(endpoint, values);
  const thresholds = (['heatingThreshold', 'coolingThreshold'] as const).filter(
    (name) => characteristics[name],
  );
  if (mode === 'auto' && thresholds.length === 2) return thresholds;
  if (characteristics.targetTemperature) return ['targetTemperature'];
  if (mode === 'heat') return thresholds.filter((name) => name === 'heatingThreshold');
  if (mode === 'cool') return thresholds.filter((name) => name === 'coolingThreshold');
  return thresholds;
}
