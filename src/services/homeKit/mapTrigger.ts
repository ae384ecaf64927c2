import { range } from 'es-toolkit';

import type { Automation, Condition, Trigger } from '@/domain/home/automationTypes';
import { DAYS_PER_WEEK } from '@/domain/time/durations';

import type { CharacteristicIndex } from './CharacteristicIndex';
import { mapInterval, mapWeekday, MAX_DURATION_SECONDS } from './dateComponents';
import type {
  DateComponents,
  HomeKitActionSet,
  HomeKitEvent,
  HomeKitEventTrigger,
  HomeKitTimerTrigger,
  HomeKitTrigger,
} from './homeKitTypes';
import { mapActions } from './mapActions';
import { mapEvent } from './mapEvent';
import { mapName } from './mapName';
import { mapOrDefault } from './mapOrDefault';
import { mapPredicate } from './mapPredicate';

type Activation = Pick<Automation, 'triggers' | 'condition'>;

const UNKNOWN_ACTIVATION: Activation = { triggers: [{ type: 'other' }] };

/** Foundation's `Date.distantFuture`. */
const MAX_FIRE_DATE_MS = Date.UTC(4001, 0, 1);

/** Replaces an action set that cannot be mapped. */
const UNREADABLE_ACTION_SET: HomeKitActionSet = {
  id: '',
  name: '',
  isTriggerOwned: true,
  actions: [{ kind: 'unknown', className: '' }],
};

function mapTimer({ fireDateMs, recurrence }: HomeKitTimerTrigger): Trigger {
  const isValid = fireDateMs > 0 && fireDateMs <= MAX_FIRE_DATE_MS;
  if (!isValid) return { type: 'other' };
  return { type: 'timer', fireDateMs, interval: mapInterval(recurrence ?? {}) };
}

/**
 * Some apps store "when the value becomes x" as an event without a value and a condition on the same
 * characteristic. Returns the equivalent activation with the value in its trigger.
 */
function moveValueToTrigger(
  event: HomeKitEvent,
  condition: Condition,
  characteristicIndex: CharacteristicIndex,
): Activation | undefined {
  if (event.kind !== 'characteristic' || event.value !== undefined) return undefined;
  const conditions = condition.type === 'and' ? condition.operands : [condition];
  const valueCondition = conditions
    .filter((operand) => operand.type === 'characteristic')
    .find(
      ({ characteristicId, operator }) =>
        characteristicId === event.characteristicId && operator === '==',
    );
  if (!valueCondition) return undefined;

  const operands = conditions.filter((operand) => operand !== valueCondition);
  return {
    triggers: [mapEvent({ ...event, value: valueCondition.value }, characteristicIndex)],
    condition: operands.length > 1 ? { type: 'and', operands } : operands[0],
  };
}

function mapEventActivation(
  { events, predicate }: HomeKitEventTrigger,
  characteristicIndex: CharacteristicIndex,
): Activation {
  const condition = mapPredicate(predicate, characteristicIndex);
  if (events.length === 0) return { ...UNKNOWN_ACTIVATION, condition };
  const onlyEvent = events.length === 1 ? events[0] : undefined;
  const activation =
    onlyEvent && condition && moveValueToTrigger(onlyEvent, condition, characteristicIndex);
  if (activation) return activation;
  return { triggers: events.map((event) => mapEvent(event, characteristicIndex)), condition };
}

function mapWeekdays(recurrences: DateComponents[]): number[] {
  const listedWeekdays = recurrences.filter(Boolean).map(mapWeekday);
  const weekdays = range(DAYS_PER_WEEK).filter((weekday) => listedWeekdays.includes(weekday));
  return weekdays.length === DAYS_PER_WEEK ? [] : weekdays;
}

/** The first end event restores the previous state, so the shortest duration applies. */
function mapDurationSeconds(endEvents: HomeKitEvent[]): number | undefined {
  const durations = endEvents
    .filter(Boolean)
    .flatMap((event) => (event.kind === 'duration' ? [event.durationSeconds] : []))
    .filter((seconds) => seconds > 0 && seconds <= MAX_DURATION_SECONDS);
  return durations.length > 0 ? Math.min(...durations) : undefined;
}

function mapSchedule(trigger: HomeKitTrigger, characteristicIndex: CharacteristicIndex) {
  if (trigger.kind !== 'event') {
    const activation =
      trigger.kind === 'timer' ? { triggers: [mapTimer(trigger)] } : UNKNOWN_ACTIVATION;
    return { ...activation, weekdays: [], runsOnce: false };
  }
  return {
    ...mapOrDefault(() => mapEventActivation(trigger, characteristicIndex), UNKNOWN_ACTIVATION),
    weekdays: mapOrDefault(() => mapWeekdays(trigger.recurrences), []),
    durationSeconds: mapOrDefault(() => mapDurationSeconds(trigger.endEvents), undefined),
    runsOnce: trigger.executeOnce,
  };
}

function replaceMalformedActionSets(actionSets: HomeKitActionSet[]): HomeKitActionSet[] {
  if (!Array.isArray(actionSets)) return [UNREADABLE_ACTION_SET];
  return actionSets.map((actionSet) =>
    Array.isArray(actionSet?.actions) ? actionSet : UNREADABLE_ACTION_SET,
  );
}

/** A malformed event, predicate or action set is marked unreadable; the other parts are kept. */
export function mapTrigger(
  trigger: HomeKitTrigger,
  characteristicIndex: CharacteristicIndex,
): Automation {
  const actionSets = replaceMalformedActionSets(trigger.actionSets);
  return {
    id: trigger.id,
    name: mapOrDefault(() => mapName(trigger.name), undefined),
    isEnabled: trigger.isEnabled,
    ...mapSchedule(trigger, characteristicIndex),
    ...mapActions(actionSets, characteristicIndex),
    sceneIds: actionSets.filter(({ isTriggerOwned }) => !isTriggerOwned).map(({ id }) => id),
  };
}
