import type { CharacteristicName, CharacteristicValue } from './characteristics';
import { ENDPOINT_KIND_DEFINITIONS } from './endpointKinds';
import { getNumber, getValue } from './liveValues';
import { getSetpointNames, getThermostatMode } from './thermostat';
import type { CharacteristicValues, Endpoint, LiveState } from './types';

/** Flat, so that a shallow comparison detects a change. */
export type EndpointStatus =
  | { type: 'checking' | 'notResponding' | 'unknown' | 'ready' }
  | { type: 'power'; isOn: boolean; levelPercent?: number }
  | { type: 'setpoint'; celsius: number; upperCelsius?: number }
  | { type: 'value'; characteristic: CharacteristicName; value: CharacteristicValue };

function getThermostatStatus(endpoint: Endpoint, values: CharacteristicValues): EndpointStatus {
  const mode = getThermostatMode(endpoint, values);
  if (mode === 'off') return { type: 'power', isOn: false };
  const [celsius, upperCelsius] = getSetpointNames(endpoint, values).map((name) =>
    getNumber(endpoint, name, values),
  );
  if (celsius !== undefined) return { type: 'setpoint', celsius, upperCelsius };
  return mode ? { type: 'power', isOn: true } : { type: 'unknown' };
}

export function getEndpointStatus(endpoint: Endpoint, live: LiveState): EndpointStatus {
  const connection = live.connections.get(endpoint.accessoryId) ?? 'checking';
  if (connection !== 'responding') return { type: connection };

  const { category, stateCharacteristic } = ENDPOINT_KIND_DEFINITIONS[endpoint.kind];
  if (category === 'thermostat') return getThermostatStatus(endpoint, live.values);
  // A carbon dioxide sensor's level is optional, and says more than its alarm flag.
  const characteristic = endpoint.characteristics.carbonDioxideLevel
    ? 'carbonDioxideLevel'
    : stateCharacteristic;
  if (!characteristic) return { type: 'ready' };

  const value = getValue(endpoint, characteristic, live.values);
  if (value === undefined) return { type: 'unknown' };
  if (characteristic !== 'power') return { type: 'value', characteristic, value };
  const levelPercent =
    getNumber(endpoint, 'brightness', live.values) ?? getNumber(endpoint, 'fanSpeed', live.values);
  return { type: 'power', isOn: value === true, levelPercent };
}
