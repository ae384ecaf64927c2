import type { HomeLocation } from '@/domain/home/types';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import type { FormatOptions } from '@/formatting/types';
import type {
  HomeKitEvent,
  HomeKitEventTrigger,
  HomeKitPredicate,
  HomeKitTrigger,
  DateComponents,
  HomeKitExpression,
} from '@/services/homeKit/homeKitTypes';
import { mapHome } from '@/services/homeKit/mapHome';

import { createButton, createDevice, createLight } from '../dev/fixtures/accessories';
import { createHome } from '../dev/fixtures/homes';
import { NOW_EXPRESSION } from '../dev/fixtures/predicates';
import {
  createActions,
  createEventTrigger,
  createTimerTrigger,
  createTimeTrigger,
} from '../dev/fixtures/triggers';

/** From 20 to 23 June 2019, sunrise is at 06:26 and sunset at 20:26. */
export const FLORIDA = { timeZone: 'America/New_York', latitude: 29, longitude: -81 };
export const TROMSO = { timeZone: 'Europe/Oslo', latitude: 69.6489, longitude: 18.95508 };
export const REYKJAVIK = {
  timeZone: 'Atlantic/Reykjavik',
  latitude: 64.13548,
  longitude: -21.89541,
};

export const FRIDAY_NOON = '2019-06-21T12:00-04:00';

export const FORMAT_OPTIONS: FormatOptions = {
  timeZone: FLORIDA.timeZone,
  uses24HourClock: true,
  temperatureUnit: 'celsius',
};

export const LAMP = createLight('Lamp', { hue: 0, saturation: 0, other: 0 });
export const BUTTON = createButton('Bedside button');
export const MOTION_SENSOR = createDevice('motionSensor', 'Hall sensor', { motion: false });
export const CLIMATE_SENSOR = createDevice('temperatureSensor', 'Climate sensor', {
  temperature: { minValue: 0, maxValue: 100 },
  humidity: { minValue: 0, maxValue: 100 },
});
export const LAMP_ON = createActions(LAMP, { power: true });

const DEFAULT_SCENARIO = {
  now: FRIDAY_NOON,
  location: FLORIDA as HomeLocation,
  accessories: [LAMP, BUTTON, MOTION_SENSOR, CLIMATE_SENSOR],
};

type Scenario = Partial<typeof DEFAULT_SCENARIO>;
type Overrides = Partial<HomeKitEventTrigger>;

export function createLampTimeTrigger(clockTime: string, overrides?: Overrides) {
  return createTimeTrigger('Lamp on', clockTime, LAMP_ON, overrides);
}

export function createLampEventTrigger(event: HomeKitEvent, overrides?: Overrides) {
  return createEventTrigger('Lamp on', event, LAMP_ON, overrides);
}

export function createLampTimer(fireDate: string, recurrence?: DateComponents) {
  return createTimerTrigger('Lamp on', Date.parse(fireDate), LAMP_ON, { recurrence });
}

export function createCalendarEvent(components: DateComponents): HomeKitEvent {
  return { kind: 'calendar', components };
}

export function combinePredicates(kind: 'and' | 'or' | 'not', ...operands: HomeKitPredicate[]) {
  return { kind, operands };
}

/** `now + minutes` */
export function createOffsetExpression(minutes: number): HomeKitExpression {
  const addend = { kind: 'dateComponents', components: { minute: minutes } } as const;
  return { kind: 'function', name: 'add:to:', arguments: [NOW_EXPRESSION, addend] };
}

export function mapTestHome(triggers: HomeKitTrigger | HomeKitTrigger[], scenario?: Scenario) {
  const { accessories, location } = { ...DEFAULT_SCENARIO, ...scenario };
  return mapHome(createHome({ accessories, triggers: [triggers].flat() }), location);
}

export function buildTestTimeline(
  triggers: HomeKitTrigger | HomeKitTrigger[],
  scenario?: Scenario,
) {
  return buildTimeline(mapTestHome(triggers, scenario), Date.parse(scenario?.now ?? FRIDAY_NOON));
}

/** Returns each entry as "Fri 22:30" or "Fri 22:30 (may not run)", in the home's time zone. */
export function listEntryTimes(trigger: HomeKitTrigger, scenario?: Scenario): string[] {
  const { format } = new Intl.DateTimeFormat('en-GB', {
    timeZone: (scenario?.location ?? FLORIDA).timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return buildTestTimeline(trigger, scenario).entries.map(
    ({ timestampMs, isConditional }) =>
      `${format(timestampMs).replace(',', '')}${isConditional ? ' (may not run)' : ''}`,
  );
}
