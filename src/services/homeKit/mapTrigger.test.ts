import { getCharacteristicId, getService } from '../../../dev/fixtures/accessories';
import { createValuePredicate, SOMEONE_HOME_PREDICATE } from '../../../dev/fixtures/predicates';
import { createScene, MONDAY_TO_FRIDAY, WEEKEND } from '../../../dev/fixtures/triggers';
import {
  BUTTON,
  combinePredicates,
  createCalendarEvent,
  createLampEventTrigger,
  createLampTimer,
  createLampTimeTrigger,
  LAMP_ON,
  listEntryTimes,
  mapTestHome,
} from '../../../test/scheduleFixtures';

const ANY_PRESS_EVENT = {
  kind: 'characteristic',
  characteristicId: getCharacteristicId(BUTTON, 'buttonPress'),
};

function mapAutomation(trigger) {
  return mapTestHome(trigger).automations[0];
}

describe('mapTrigger', () => {
  it('normalizes all seven weekdays to every day', () => {
    const recurrences = [...WEEKEND, ...MONDAY_TO_FRIDAY];
    expect(mapAutomation(createLampTimeTrigger('07:00', { recurrences })).weekdays).toEqual([]);
  });

  it('lists scenes but not the trigger-owned set', () => {
    const trigger = createLampTimeTrigger('07:00');
    trigger.actionSets.push(createScene('Morning', LAMP_ON));
    expect(mapAutomation(trigger).sceneIds).toEqual(['scene/Morning']);
  });

  it('takes the shortest of several durations', () => {
    const endEvents = [600, 300].map((durationSeconds) => ({ kind: 'duration', durationSeconds }));
    expect(mapAutomation(createLampTimeTrigger('07:00', { endEvents })).durationSeconds).toBe(300);
  });

  it('reads a button event without a value as any press', () => {
    expect(mapAutomation(createLampEventTrigger(ANY_PRESS_EVENT)).triggers).toEqual([
      { type: 'button', endpointId: getService(BUTTON).id },
    ]);
  });

  it('moves a trigger value from the predicate to the trigger', () => {
    const predicate = combinePredicates(
      'and',
      createValuePredicate(BUTTON, 'buttonPress', 2),
      SOMEONE_HOME_PREDICATE,
    );
    expect(mapAutomation(createLampEventTrigger(ANY_PRESS_EVENT, { predicate }))).toMatchObject({
      triggers: [{ type: 'button', press: 'long' }],
      condition: { type: 'presence' },
    });
  });
});

describe('mapTrigger with malformed input', () => {
  it.each([
    null,
    { kind: 'calendar' },
    { kind: 'calendar', components: { minute: 30 } },
    { kind: 'calendar', components: { hour: 25, minute: 0 } },
    { kind: 'significantTime', event: 'moonrise' },
    { kind: 'significantTime', event: 'sunset', offset: { minute: 2 ** 63 } },
    { kind: 'characteristic', characteristicId: 'removed' },
    { kind: 'presence', eventType: 'unknown', userType: 'unknown' },
    { kind: 'unknown', className: 'HMFutureEvent' },
  ])('maps the event %j to "other" and keeps its sibling', (event) => {
    const events = [event, createCalendarEvent({ hour: 7, minute: 0 })];
    expect(mapAutomation(createLampTimeTrigger('07:00', { events })).triggers).toMatchObject([
      { type: 'other' },
      { type: 'time', hour: 7 },
    ]);
  });

  it('maps a timer without a fire date to "other"', () => {
    expect(mapAutomation(createLampTimer('invalid', { day: 1 })).triggers).toEqual([
      { type: 'other' },
    ]);
  });

  it.each(['name', 'recurrences', 'endEvents', 'actionSets'])(
    'keeps the schedule when %s is absent',
    (field) => {
      expect(listEntryTimes(createLampTimeTrigger('19:00', { [field]: undefined }))).toEqual([
        'Fri 19:00',
        'Sat 19:00',
      ]);
    },
  );

  it('marks a malformed action set as unreadable and keeps the others', () => {
    const actionSets = [null, { id: 'no actions' }, createScene('Morning', LAMP_ON)];
    expect(mapAutomation(createLampTimeTrigger('07:00', { actionSets }))).toMatchObject({
      actions: [{ characteristic: 'power', value: true }],
      unreadableActions: ['other'],
    });
  });
});
