import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { findEndpoint } from '@/domain/home/getHomeIndex';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { formatTarget } from '@/formatting/formatTarget';
import { formatTime } from '@/formatting/formatTime';

import { buildWidgetTimeline } from './buildWidgetTimeline';
import { createFakeWidgets } from '../../../dev/fakeWidgets';
import { createLight, createLock } from '../../../dev/fixtures/accessories';
import { LONDON } from '../../../dev/fixtures/homes';
import { SOMEONE_HOME_PREDICATE } from '../../../dev/fixtures/predicates';
import {
  createActions,
  createTimerTrigger,
  createTimeTrigger,
  switchOn,
} from '../../../dev/fixtures/triggers';
import { createFamilyHome } from '../../../dev/sampleHomes/familyHome';
import { generateHome } from '../../../dev/sampleHomes/generateHome';
import {
  createFortyTriggers,
  createLampTrigger,
  createSnapshot,
  FRIDAY_EVENING_MS,
  LAMP,
  listTimes,
  LOCALE,
} from '../../../test/widgets/widgetFixtures';
import { mapHome } from '../homeKit/mapHome';

const LIGHTS = range(8).map((index) => createLight(`Light ${index}`));

function writeTimeline(triggers, { nowMs = FRIDAY_EVENING_MS, ...homeFields } = {}) {
  const snapshot = createSnapshot(triggers, { accessories: [LAMP, ...LIGHTS], ...homeFields });
  const entries = buildWidgetTimeline(snapshot, nowMs, LOCALE);
  const widgets = createFakeWidgets();
  widgets.service.writeTimeline(entries);
  return { entries, getProps: (date) => widgets.getVisibleProps(Date.parse(date)) };
}

function createIntervalTrigger(fireDateMs, devices = [LIGHTS[0]]) {
  return createTimerTrigger('Pump', fireDateMs, switchOn(...devices), {
    recurrence: { minute: 5 },
  });
}

describe('while the app is closed', () => {
  it('drops a past entry', () => {
    const triggers = ['16:05', '17:00'].map((time) =>
      createLampTrigger(time, { executeOnce: true }),
    );
    expect(listTimes(writeTimeline(triggers).getProps('2027-01-09T16:19Z'))).toEqual(['17:00']);
  });

  it('moves the weekday from the row to the update at midnight', () => {
    const { getProps } = writeTimeline([createLampTrigger('07:00')]);
    expect(getProps('2027-01-08T23:59Z').rows[0].time).toBe('Sat 07:00');
    expect(getProps('2027-01-09T06:00Z').rows[0].time).toBe('07:00');
    expect(getProps('2027-01-09T06:00Z').updatedLabel).toBe('Updated Fri 20:00');
  });

  it('finds midnight after a DST transition', () => {
    const nowMs = Date.parse('2027-03-27T12:00Z');
    const { getProps } = writeTimeline([createLampTrigger('07:00')], { nowMs });
    expect(getProps('2027-03-28T23:59+01:00').rows[0].time).toBe('Mon 07:00');
    expect(getProps('2027-03-29T00:00+01:00').rows[0].time).toBe('07:00');
  });

  it('shows the entry that follows eight simultaneous ones', () => {
    const { getProps } = writeTimeline([
      createTimeTrigger('Scene', '22:00', switchOn(...LIGHTS)),
      createLampTrigger('07:00'),
    ]);
    expect(getProps('2027-01-08T22:01Z').rows[0].time).toBe('Sat 07:00');
  });

  it('is right after 72 hours with 40 change times a day', () => {
    const { getProps } = writeTimeline(createFortyTriggers(switchOn(LAMP)));
    expect(listTimes(getProps('2027-01-11T20:00Z')).join(', ')).toBe(
      '20:34, 21:10, 21:46, 22:22, 22:58, 23:34, Tue 00:10, Tue 00:46',
    );
  });

  it('starts with the entries of the Timeline until the end of every state', () => {
    const property = fc.property(
      fc.integer({ min: 2, max: 400 }),
      fc.integer({ min: 1, max: 365 }),
      (accessoryCount, dayCount) => {
        const snapshot = mapHome(generateHome(accessoryCount, dayCount), LONDON);
        const states = buildWidgetTimeline(snapshot, FRIDAY_EVENING_MS + dayCount * DAY_MS, LOCALE);
        states.slice(0, -1).forEach(({ props: { rows = [] } }, index) => {
          const { entries } = buildTimeline(snapshot, states[index + 1].timestampMs - 1);
          const expectedRows = entries.slice(0, 8).map((entry) => ({
            time: expect.stringContaining(formatTime(entry.timestampMs, LOCALE)),
            name: findEndpoint(snapshot, entry.endpointId).name,
            target: formatTarget(entry, LOCALE),
          }));
          expect(rows.slice(0, expectedRows.length)).toMatchObject(expectedRows);
        });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 6, examples: [[400, 3]] });
  });
});

describe('the end of the data', () => {
  it('comes after 7 days', () => {
    const { getProps } = writeTimeline([]);
    expect(getProps('2027-01-15T19:59Z').message.title).toBe('Nothing scheduled');
    expect(getProps('2027-01-15T20:00Z').message.title).toBe('Open Lampcast to update');
  });

  it('is the 150th state of a dense schedule', () => {
    const { entries } = writeTimeline(createFortyTriggers(switchOn(LAMP)));
    expect(entries.slice(148).map(({ props }) => props.message?.kind)).toEqual([
      undefined,
      'expired',
    ]);
  });

  it('gives the date of the update', () => {
    expect(writeTimeline([]).getProps('2027-03-01T12:00Z').updatedLabel).toBe(
      'Updated 8 Jan 20:00',
    );
  });

  it('does not hide a change that follows it', () => {
    const { getProps } = writeTimeline([
      createTimerTrigger('Once', Date.parse('2027-01-17T19:00Z'), switchOn(LAMP)),
    ]);
    expect(listTimes(getProps('2027-01-15T19:59Z'))).toEqual(['Sun 19:00']);
  });
});

describe('a 5-minute interval', () => {
  it('adds no states', () => {
    expect(writeTimeline([createIntervalTrigger(FRIDAY_EVENING_MS)]).entries).toHaveLength(9);
  });

  it('is one row without a clock time, also six days later', () => {
    const { getProps } = writeTimeline([
      createIntervalTrigger(FRIDAY_EVENING_MS),
      createLampTrigger('22:30'),
    ]);
    expect(listTimes(getProps('2027-01-14T20:00Z'))).toEqual([
      'Every 5 min',
      '22:30',
      'Fri 22:30',
      'Sat 22:30',
    ]);
  });

  it('shows the time of its first run until it starts', () => {
    const { getProps } = writeTimeline([createIntervalTrigger(Date.parse('2027-01-12T09:00Z'))]);
    expect(listTimes(getProps('2027-01-12T08:00Z'))).toEqual(['09:00']);
    expect(listTimes(getProps('2027-01-12T09:00Z'))).toEqual(['Every 5 min']);
  });

  it('leaves rows for other automations when it changes eight devices', () => {
    const { getProps } = writeTimeline([
      createIntervalTrigger(FRIDAY_EVENING_MS, LIGHTS),
      createLampTrigger('22:30'),
    ]);
    expect(listTimes(getProps('2027-01-08T21:00Z')).slice(0, 2)).toEqual(['Every 5 min', '22:30']);
  });
});

describe('the stored data', () => {
  function writeConditionalLocks(name, homeFields) {
    const lock = createLock(name);
    const triggers = createFortyTriggers(createActions(lock, { lock: 0 }), {
      predicate: SOMEONE_HOME_PREDICATE,
    });
    const id = '8F2A6C1E-5B3D-4E7F-9A10-C2D4E6F80B13';
    return writeTimeline(triggers, { id, name, accessories: [lock], ...homeFields }).entries;
  }

  it.each(['ж', '鍵', '🔑'])(
    'covers 72 hours in under 200 kB with names of 40 × %s',
    (character) => {
      const entries = writeConditionalLocks(character.repeat(40));
      expect(Buffer.byteLength(JSON.stringify(entries))).toBeLessThan(200_000);
      expect(entries.at(-1).timestampMs).toBeGreaterThan(FRIDAY_EVENING_MS + 72 * HOUR_MS);
    },
  );

  it('expires early instead of exceeding 200 kB', () => {
    const entries = writeConditionalLocks('Lock', { id: 'x'.repeat(2000) });
    expect(Buffer.byteLength(JSON.stringify(entries))).toBeLessThan(200_000);
    expect(entries.at(-1).props.message.kind).toBe('expired');
  });

  it('has no null or undefined value, which a property list cannot hold', () => {
    const snapshot = mapHome(createFamilyHome(FRIDAY_EVENING_MS), LONDON);
    const entries = buildWidgetTimeline(snapshot, FRIDAY_EVENING_MS, LOCALE);
    expect(JSON.stringify(entries, (_key, value) => value ?? null)).not.toContain('null');
  });
});
