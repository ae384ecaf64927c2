import { PRESS_TYPES, type Trigger } from '@/domain/home/automationTypes';

import type { CharacteristicIndex } from './CharacteristicIndex';
import { decodeValue } from './characteristicValues';
import { isValidDateTime, mapOffsetMinutes, mapWeekday } from './dateComponents';
import type { HomeKitEvent } from './homeKitTypes';
import { mapOrDefault } from './mapOrDefault';

type EventOfKind<Kind> = Extract<HomeKitEvent, { kind: Kind }>;

const OTHER_TRIGGER: Trigger = { type: 'other' };
const PRESENCE_EVENTS = ['everyEntry', 'everyExit', 'firstEntry', 'lastExit'] as const;

function mapCalendarEvent({ components }: EventOfKind<'calendar'>): Trigger {
  const { hour, minute = 0, month, day } = components;
  if (hour === undefined || !isValidDateTime(components)) return OTHER_TRIGGER;
  return { type: 'time', hour, minute, month, day, weekday: mapWeekday(components) };
}

function mapSolarEvent({ event, offset }: EventOfKind<'significantTime'>): Trigger {
  const offsetMinutes = mapOffsetMinutes(offset);
  if (offsetMinutes === undefined || !['sunrise', 'sunset'].includes(event)) return OTHER_TRIGGER;
  return { type: 'solar', event, offsetMinutes };
}

function mapCharacteristicEvent(
  event: EventOfKind<'characteristic' | 'threshold'>,
  characteristicIndex: CharacteristicIndex,
): Trigger {
  const metadata = characteristicIndex.get(event.characteristicId);
  if (!metadata) return OTHER_TRIGGER;
  const { endpointId, characteristicId, characteristic } = metadata;
  const sensorTrigger = { type: 'sensor', endpointId, characteristicId, characteristic } as const;

  if (event.kind === 'threshold') {
    // "Below 58" arrives as [0, 58]: a bound at the characteristic's own limit is no bound.
    const { minValue = -Infinity, maxValue = Infinity } = event;
    return {
      ...sensorTrigger,
      minValue: minValue > (metadata.minValue ?? -Infinity) ? minValue : undefined,
      maxValue: maxValue < (metadata.maxValue ?? Infinity) ? maxValue : undefined,
    };
  }
  if (characteristic === 'buttonPress') {
    if (event.value === undefined) return { type: 'button', endpointId };
    const press = PRESS_TYPES[Number(event.value)];
    return press ? { type: 'button', endpointId, press } : OTHER_TRIGGER;
  }
  if (event.value === undefined) return sensorTrigger;
  return { ...sensorTrigger, value: decodeValue(characteristic, event.value) };
}

function mapPresenceEvent({ eventType, userType }: EventOfKind<'presence'>): Trigger {
  const event = PRESENCE_EVENTS.find((presenceEvent) => presenceEvent === eventType);
  const users = userType === 'currentUser' || userType === 'homeUsers' ? userType : 'customUsers';
  return event ? { type: 'presence', event, users } : OTHER_TRIGGER;
}

function mapLocationEvent({ notifyOnEntry, notifyOnExit }: EventOfKind<'location'>): Trigger {
  // Both flags are false when HomeKit withholds the region.
  if (notifyOnEntry === notifyOnExit) return { type: 'location', event: 'entryOrExit' };
  return { type: 'location', event: notifyOnEntry ? 'entry' : 'exit' };
}

/** An unknown or malformed event maps to the trigger type `other`. */
export function mapEvent(event: HomeKitEvent, characteristicIndex: CharacteristicIndex): Trigger {
  return mapOrDefault(() => {
    switch (event.kind) {
      case 'calendar':
        return mapCalendarEvent(event);
      case 'significantTime':
        return mapSolarEvent(event);
      case 'characteristic':
      case 'threshold':
        return mapCharacteristicEvent(event, characteristicIndex);
      case 'presence':
        return mapPresenceEvent(event);
      case 'location':
        return mapLocationEvent(event);
      default:
        return OTHER_TRIGGER;
    }
  }, OTHER_TRIGGER);
}
