import { createLight, createStrip, getService } from '../../../dev/fixtures/accessories';
import { createClockPredicate, SOMEONE_HOME_PREDICATE } from '../../../dev/fixtures/predicates';
import {
  createActions,
  createPressEvent,
  createScene,
  createTimeTrigger,
  SHORTCUT_ACTION,
} from '../../../dev/fixtures/triggers';
import {
  buildTestTimeline,
  BUTTON,
  combinePredicates,
  createCalendarEvent,
  createLampEventTrigger,
  createLampTimeTrigger,
  LAMP,
  LAMP_ON,
  listEntryTimes,
} from '../../../test/scheduleFixtures';
import { selectWrites } from '../commands/selectWrites';

const FRIDAY_ONLY = { recurrences: [{ weekday: 6 }] };
const ONE_HOUR_DURATION = { endEvents: [{ kind: 'duration', durationSeconds: 3600 }] };
const MEDIA_ACTION = { kind: 'unknown', className: 'HMMediaPlaybackAction' };

function buildFridayEntries(actions, overrides = {}, scenario = {}) {
  const trigger = createTimeTrigger('Evening', '19:00', actions, { ...FRIDAY_ONLY, ...overrides });
  return buildTestTimeline(trigger, scenario).entries;
}

describe('entries', () => {
  it('holds all actions of one endpoint in one entry', () => {
    const actions = createActions(LAMP, { saturation: 80, hue: 30, brightness: 40, power: true });
    expect(buildFridayEntries(actions)).toMatchObject([
      {
        kind: 'change',
        automationId: 'Evening',
        endpointId: getService(LAMP).id,
        actions: [
          { characteristic: 'power', value: true },
          { characteristic: 'brightness', value: 40 },
          { characteristic: 'hue', value: 30 },
          { characteristic: 'saturation', value: 80 },
        ],
      },
    ]);
  });

  it('gives power off with a brightness one entry that writes only power', () => {
    const entries = buildFridayEntries(createActions(LAMP, { power: false, brightness: 2 }));
    expect(entries.map(({ actions }) => selectWrites(actions))).toMatchObject([
      [{ characteristic: 'power', value: false }],
    ]);
  });

  it('lists the union of three scenes and an empty trigger-owned set', () => {
    const accessories = ['A', 'B', 'C'].map((name) => createLight(name));
    const scenes = accessories.map((light) =>
      createScene(light.name, createActions(light, { power: true })),
    );
    const actionSets = [{ ...createScene('', []), isTriggerOwned: true }, ...scenes];
    const entries = buildFridayEntries([], { actionSets }, { accessories });
    expect(entries.map(({ endpointId }) => endpointId)).toEqual([
      'Living Room/A/0',
      'Living Room/B/0',
      'Living Room/C/0',
    ]);
  });

  it('lists each socket of a strip separately', () => {
    const strip = createStrip('Strip', ['Monitor', 'Printer']);
    const actions = [0, 1].flatMap((index) =>
      createActions(getService(strip, index), { power: false }),
    );
    expect(buildFridayEntries(actions, {}, { accessories: [strip] })).toHaveLength(2);
  });

  it.each([
    ['a shortcut', 'shortcut', [SHORTCUT_ACTION]],
    ['a media action', 'unreadable', [MEDIA_ACTION]],
    ['an empty action set', 'unreadable', []],
  ])('gives %s one entry of kind %s without an endpoint', (_name, kind, actions) => {
    expect(buildFridayEntries(actions)).toMatchObject([
      { kind, endpointId: undefined, actions: [] },
    ]);
  });

  it('lists an unreadable action after the readable ones', () => {
    expect(buildFridayEntries([MEDIA_ACTION, ...LAMP_ON]).map(({ kind }) => kind)).toEqual([
      'change',
      'unreadable',
    ]);
  });

  it('sorts entries of one time by name, in natural and case-insensitive order', () => {
    const accessories = ['Porch', 'Lamp 10', 'lamp 2'].map((name) =>
      createLight(name, { room: 'Hall' }),
    );
    const triggers = accessories.map((light) =>
      createTimeTrigger(light.name, '19:00', createActions(light, { power: true }), FRIDAY_ONLY),
    );
    const { entries } = buildTestTimeline(triggers, { accessories });
    expect(entries.map(({ endpointId }) => endpointId)).toEqual([
      'Hall/lamp 2/0',
      'Hall/Lamp 10/0',
      'Hall/Porch/0',
    ]);
  });

  it('keeps the id of an entry as the window advances', () => {
    const trigger = createLampTimeTrigger('19:00');
    const laterTimeline = buildTestTimeline(trigger, { now: '2019-06-22T12:00-04:00' });
    expect(laterTimeline.entries[0].id).toBe(buildTestTimeline(trigger).entries[1].id);
  });
});

describe('"turn off after"', () => {
  it('adds a restore entry without actions at the end of the duration', () => {
    expect(buildFridayEntries(LAMP_ON, ONE_HOUR_DURATION)).toMatchObject([
      { kind: 'change', timestampMs: Date.parse('2019-06-21T19:00-04:00') },
      { kind: 'restore', timestampMs: Date.parse('2019-06-21T20:00-04:00'), actions: [] },
    ]);
  });

  it('keeps the restore entry when the start is past', () => {
    const entries = buildFridayEntries(LAMP_ON, ONE_HOUR_DURATION, {
      now: '2019-06-21T19:30-04:00',
    });
    expect(entries).toMatchObject([{ kind: 'restore', endpointId: getService(LAMP).id }]);
  });

  it('omits a restore entry after the end of the window', () => {
    const entries = buildFridayEntries(LAMP_ON, ONE_HOUR_DURATION, {
      now: '2019-06-19T19:30-04:00',
    });
    expect(entries).toMatchObject([{ kind: 'change' }]);
  });

  it('evaluates the condition at the start, not at the end', () => {
    const predicate = combinePredicates(
      'and',
      SOMEONE_HOME_PREDICATE,
      createClockPredicate('<', '19:30'),
    );
    const trigger = createLampTimeTrigger('19:00', {
      ...FRIDAY_ONLY,
      ...ONE_HOUR_DURATION,
      predicate,
    });
    expect(listEntryTimes(trigger)).toEqual(['Fri 19:00 (may not run)', 'Fri 20:00 (may not run)']);
  });

  it('assumes no past start for a one-time automation that is still enabled', () => {
    const trigger = createLampTimeTrigger('11:30', { ...ONE_HOUR_DURATION, executeOnce: true });
    expect(listEntryTimes(trigger)).toEqual(['Sat 11:30', 'Sat 12:30']);
  });

  it('lists the end of a media action as unreadable', () => {
    expect(buildFridayEntries([MEDIA_ACTION], ONE_HOUR_DURATION).map(({ kind }) => kind)).toEqual([
      'unreadable',
      'unreadable',
    ]);
  });

  it('gives distinct ids to an end and a start at the same time', () => {
    const endEvents = [{ kind: 'duration', durationSeconds: 86_400 }];
    const { entries } = buildTestTimeline(createLampTimeTrigger('19:00', { endEvents }));
    expect(new Set(entries.map(({ id }) => id)).size).toBe(4);
  });
});

describe('untimed automations', () => {
  const pressEvent = createPressEvent(BUTTON, 'single');

  it('gives an automation with a time and a button both entries and a listing', () => {
    const events = [pressEvent, createCalendarEvent({ hour: 19, minute: 0 })];
    expect(buildTestTimeline(createLampEventTrigger(pressEvent, { events }))).toMatchObject({
      entries: [{ kind: 'change' }, { kind: 'change' }],
      untimedAutomations: [{ reason: 'untimedTrigger', triggers: [{ type: 'button' }] }],
    });
  });

  it.each([
    ['no events', { events: [] }],
    ['an unknown class', { kind: 'unknown' }],
  ])('lists a trigger with %s', (_name, overrides) => {
    const { untimedAutomations } = buildTestTimeline(createLampTimeTrigger('19:00', overrides));
    expect(untimedAutomations).toMatchObject([{ id: 'Lamp on', reason: 'untimedTrigger' }]);
  });

  it('omits a disabled automation', () => {
    const trigger = createLampEventTrigger(pressEvent, { isEnabled: false });
    expect(buildTestTimeline(trigger).untimedAutomations).toEqual([]);
  });
});
