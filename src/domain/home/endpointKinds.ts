import type { CharacteristicName } from './characteristics';

export type EndpointCategory =
  'light' | 'plug' | 'button' | 'sensor' | 'lock' | 'thermostat' | 'other';

type EndpointKindDefinition = {
  /** Short hexadecimal service type codes of the HomeKit Accessory Protocol. */
  typeCodes: readonly string[];
  category: EndpointCategory;
  /** The characteristic that holds the endpoint's current state. */
  stateCharacteristic?: CharacteristicName;
};

const DEFINITIONS = {
  light: { typeCodes: ['43'], category: 'light', stateCharacteristic: 'power' },
  plug: { typeCodes: ['47'], category: 'plug', stateCharacteristic: 'power' },
  switch: { typeCodes: ['49'], category: 'plug', stateCharacteristic: 'power' },
  fan: { typeCodes: ['40', 'B7'], category: 'other', stateCharacteristic: 'power' },
  thermostat: { typeCodes: ['4A'], category: 'thermostat' },
  heaterCooler: { typeCodes: ['BC'], category: 'thermostat' },
  lock: { typeCodes: ['45'], category: 'lock', stateCharacteristic: 'lockState' },
  garageDoor: { typeCodes: ['41'], category: 'other', stateCharacteristic: 'doorState' },
  blind: { typeCodes: ['8C'], category: 'other', stateCharacteristic: 'position' },
  window: { typeCodes: ['8B'], category: 'other', stateCharacteristic: 'position' },
  door: { typeCodes: ['81'], category: 'other', stateCharacteristic: 'position' },
  valve: { typeCodes: ['D0'], category: 'other', stateCharacteristic: 'power' },
  faucet: { typeCodes: ['D7'], category: 'other', stateCharacteristic: 'power' },
  irrigation: { typeCodes: ['CF'], category: 'other', stateCharacteristic: 'power' },
  alarm: { typeCodes: ['7E'], category: 'other', stateCharacteristic: 'alarmState' },
  airPurifier: { typeCodes: ['BB'], category: 'other', stateCharacteristic: 'power' },
  humidifier: { typeCodes: ['BD'], category: 'other', stateCharacteristic: 'power' },
  television: { typeCodes: ['D8'], category: 'other', stateCharacteristic: 'power' },
  button: { typeCodes: ['89'], category: 'button' },
  doorbell: { typeCodes: ['121'], category: 'button' },
  temperatureSensor: { typeCodes: ['8A'], category: 'sensor', stateCharacteristic: 'temperature' },
  humiditySensor: { typeCodes: ['82'], category: 'sensor', stateCharacteristic: 'humidity' },
  lightSensor: { typeCodes: ['84'], category: 'sensor', stateCharacteristic: 'lightLevel' },
  motionSensor: { typeCodes: ['85'], category: 'sensor', stateCharacteristic: 'motion' },
  occupancySensor: { typeCodes: ['86'], category: 'sensor', stateCharacteristic: 'occupancy' },
  contactSensor: { typeCodes: ['80'], category: 'sensor', stateCharacteristic: 'contact' },
  leakSensor: { typeCodes: ['83'], category: 'sensor', stateCharacteristic: 'leak' },
  smokeSensor: { typeCodes: ['87'], category: 'sensor', stateCharacteristic: 'smoke' },
  carbonMonoxideSensor: {
    typeCodes: ['7F'],
    category: 'sensor',
    stateCharacteristic: 'carbonMonoxide',
  },
  carbonDioxideSensor: {
    typeCodes: ['97'],
    category: 'sensor',
    stateCharacteristic: 'carbonDioxide',
  },
  airQualitySensor: { typeCodes: ['8D'], category: 'sensor', stateCharacteristic: 'airQuality' },
  /** A service that is absent from this table but that a scene or an automation refers to. */
  other: { typeCodes: [], category: 'other' },
} as const satisfies Record<string, EndpointKindDefinition>;

export type EndpointKind = keyof typeof DEFINITIONS;

export const ENDPOINT_KIND_DEFINITIONS: Record<EndpointKind, EndpointKindDefinition> = DEFINITIONS;

export const ENDPOINT_KINDS = Object.keys(DEFINITIONS) as EndpointKind[];

export function getCategory(kind: EndpointKind): EndpointCategory {
  return ENDPOINT_KIND_DEFINITIONS[kind].category;
}

/** True for kinds that accept commands, as opposed to sensors, buttons and vendor services. */
export function isControlKind(kind: EndpointKind): boolean {
  const category = getCategory(kind);
  return kind !== 'other' && category !== 'sensor' && category !== 'button';
}

/** True for kinds whose state is on or off. */
export function isSwitchable(kind: EndpointKind): boolean {
  return ENDPOINT_KIND_DEFINITIONS[kind].stateCharacteristic === 'power';
}
