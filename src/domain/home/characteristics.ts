type CharacteristicDefinition = {
  /** Short hexadecimal type codes of the HomeKit Accessory Protocol. */
  typeCodes: readonly string[];
  format: 'boolean' | 'enum' | 'number' | 'temperature' | 'text';
  /** For the boolean and enum formats: the name of each value, indexed by its numeric value. */
  options?: readonly string[];
  /** The target value that lets someone into the home and therefore needs confirmation. */
  unlockValue?: number;
};

/**
 * Every characteristic that the app interprets. The order is the order in which the actions of one
 * endpoint are described and written.
 */
const DEFINITIONS = {
  power: { typeCodes: ['25', 'B0'], format: 'boolean', options: ['off', 'on'] },
  brightness: { typeCodes: ['8'], format: 'number' },
  heatingMode: { typeCodes: ['33'], format: 'enum', options: ['off', 'heat', 'cool', 'auto'] },
  heaterCoolerMode: { typeCodes: ['B2'], format: 'enum', options: ['auto', 'heat', 'cool'] },
  targetTemperature: { typeCodes: ['35'], format: 'temperature' },
  heatingThreshold: { typeCodes: ['12'], format: 'temperature' },
  coolingThreshold: { typeCodes: ['D'], format: 'temperature' },
  fanSpeed: { typeCodes: ['29'], format: 'number' },
  hue: { typeCodes: ['13'], format: 'number' },
  saturation: { typeCodes: ['2F'], format: 'number' },
  colorTemperature: { typeCodes: ['CE'], format: 'number' },
  targetDoorState: {
    typeCodes: ['32'],
    format: 'enum',
    options: ['open', 'close'],
    unlockValue: 0,
  },
  lock: { typeCodes: ['1E'], format: 'enum', options: ['unlock', 'lock'], unlockValue: 0 },
  targetPosition: { typeCodes: ['7C'], format: 'number' },
  targetAlarmState: {
    typeCodes: ['67'],
    format: 'enum',
    options: ['armHome', 'armAway', 'armNight', 'disarm'],
    unlockValue: 3,
  },

  lockState: {
    typeCodes: ['1D'],
    format: 'enum',
    options: ['unlocked', 'locked', 'jammed', 'unknown'],
  },
  doorState: {
    typeCodes: ['E'],
    format: 'enum',
    options: ['open', 'closed', 'opening', 'closing', 'stopped'],
  },
  position: { typeCodes: ['6D'], format: 'number' },
  alarmState: {
    typeCodes: ['66'],
    format: 'enum',
    options: ['armedHome', 'armedAway', 'armedNight', 'disarmed', 'triggered'],
  },

  temperature: { typeCodes: ['11'], format: 'temperature' },
  humidity: { typeCodes: ['10'], format: 'number' },
  lightLevel: { typeCodes: ['6B'], format: 'number' },
  motion: { typeCodes: ['22'], format: 'boolean', options: ['noMotion', 'motion'] },
  occupancy: { typeCodes: ['71'], format: 'enum', options: ['unoccupied', 'occupied'] },
  contact: { typeCodes: ['6A'], format: 'enum', options: ['closed', 'open'] },
  leak: { typeCodes: ['70'], format: 'enum', options: ['noLeak', 'leak'] },
  smoke: { typeCodes: ['76'], format: 'enum', options: ['noSmoke', 'smoke'] },
  carbonMonoxide: {
    typeCodes: ['69'],
    format: 'enum',
    options: ['noCarbonMonoxide', 'carbonMonoxide'],
  },
  carbonDioxide: {
    typeCodes: ['92'],
    format: 'enum',
    options: ['normalCarbonDioxide', 'highCarbonDioxide'],
  },
  carbonDioxideLevel: { typeCodes: ['93'], format: 'number' },
  airQuality: {
    typeCodes: ['95'],
    format: 'enum',
    options: ['unknown', 'excellentAir', 'goodAir', 'fairAir', 'inferiorAir', 'poorAir'],
  },
  buttonPress: { typeCodes: ['73'], format: 'number' },

  batteryLevel: { typeCodes: ['68'], format: 'number' },
  lowBattery: { typeCodes: ['79'], format: 'enum', options: ['normalBattery', 'lowBattery'] },
  fault: { typeCodes: ['77'], format: 'enum', options: ['noFault', 'fault'] },
  serialNumber: { typeCodes: ['30'], format: 'text' },
  factoryName: { typeCodes: ['23'], format: 'text' },
  labelIndex: { typeCodes: ['CB'], format: 'number' },

  /** Any characteristic that is absent from this table, such as a vendor's own. */
  other: { typeCodes: [], format: 'text' },
} as const satisfies Record<string, CharacteristicDefinition>;

export type CharacteristicName = keyof typeof DEFINITIONS;

export type OptionName = Extract<
  (typeof DEFINITIONS)[CharacteristicName],
  { options: unknown }
>['options'][number];

export const CHARACTERISTIC_DEFINITIONS: Record<
  CharacteristicName,
  Omit<CharacteristicDefinition, 'options'> & { options?: readonly OptionName[] }
> = DEFINITIONS;

export const CHARACTERISTIC_NAMES = Object.keys(DEFINITIONS) as CharacteristicName[];

export type CharacteristicValue = boolean | number | string;

/** Returns the name of a boolean or enum value, or undefined if value is absent or out of range. */
export function getOptionName(
  characteristic: CharacteristicName,
  value: CharacteristicValue | undefined,
): OptionName | undefined {
  return CHARACTERISTIC_DEFINITIONS[characteristic].options?.[Number(value)];
}

export function getOptionValue(characteristic: CharacteristicName, option: OptionName): number {
  return CHARACTERISTIC_DEFINITIONS[characteristic].options?.indexOf(option) ?? -1;
}
