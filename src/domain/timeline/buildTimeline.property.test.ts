import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { getTimes } from 'suncalc';

import { LONDON } from '../../../dev/fixtures/homes';
import { createSolarEvent } from '../../../dev/fixtures/triggers';
import {
  buildTestTimeline,
  createCalendarEvent,
  createLampEventTrigger,
  createLampTimer,
  FLORIDA,
  REYKJAVIK,
  TROMSO,
} from '../../../test/scheduleFixtures';

const MINUTE_MS = 60_000;
const DAY_MS = 1440 * MINUTE_MS;
const STEP_MS = 15 * MINUTE_MS;
const PARAMETERS = { seed: 48, numRuns: 200 };

/** Time zones, each with the date of a DST transition if it has any. */
const ZONE_DATES = [
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['America/Havana', '2027-03-14'],
  ['America/Santiago', '2027-04-04'],
  ['America/Nuuk', '2027-03-28'],
  ['America/St_Johns', '2027-11-07'],
  ['Antarctica/Troll', '2027-03-28'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Chatham', '2027-09-26'],
  ['Pacific/Kiritimati', '2028-01-01'],
  ['Pacific/Pago_Pago', '2028-02-29'],
];

const scenarioArbitrary = fc
  .tuple(fc.constantFrom(...ZONE_DATES), fc.integer({ min: -3 * 1440, max: 1440 }))
  .map(([[timeZone, date], minutes]) => ({
    location: { timeZone },
    now: new Date(Date.parse(date) + minutes * MINUTE_MS).toISOString(),
  }));
const clockTimeArbitrary = fc.record({
  hour: fc.oneof(fc.constantFrom(23, 0, 1, 2, 3), fc.nat(23)),
  minute: fc.constantFrom(0, 15, 30, 45),
});
const weekdaysArbitrary = fc.subarray(range(7), { minLength: 1 });

function isInWindow(timestampMs, now) {
  return timestampMs > Date.parse(now) && timestampMs <= Date.parse(now) + 2 * DAY_MS;
}

function createWeeklyTrigger(event, weekdays) {
  const recurrences = weekdays.map((weekday) => ({ weekday: weekday + 1 }));
  return createLampEventTrigger(event, { recurrences });
}

function listTimestamps(trigger, scenario) {
  return buildTestTimeline(trigger, scenario).entries.map(({ timestampMs }) => timestampMs);
}

/** The oracle: reads the clock through Intl every 15 minutes and fires when it passes clockTime. */
function simulateClock({ hour, minute }, weekdays, { location, now }) {
  const { format } = new Intl.DateTimeFormat('sv-SE', {
    ...location,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const readClockMs = (timestampMs) => Date.parse(`${format(timestampMs).replace(' ', 'T')}Z`);
  const startMs = Math.floor(Date.parse(now) / STEP_MS) * STEP_MS - DAY_MS / 4;

  const runs = [];
  let nextClockMs = readClockMs(startMs);
  for (const timestampMs of range(startMs, startMs + 2.5 * DAY_MS, STEP_MS)) {
    const clockMs = readClockMs(timestampMs);
    for (let delayMs = 0; nextClockMs <= clockMs; nextClockMs += STEP_MS, delayMs += STEP_MS) {
      const clock = new Date(nextClockMs);
      if (
        clock.getUTCHours() === hour &&
        clock.getUTCMinutes() === minute &&
        weekdays.includes(clock.getUTCDay())
      ) {
        const isSkipped = nextClockMs < clockMs;
        runs.push({
          timestampMs: timestampMs + (isSkipped ? delayMs : 0),
          isConditional: isSkipped,
        });
      }
    }
  }
  return runs.filter(({ timestampMs }) => isInWindow(timestampMs, now));
}

describe('schedule expansion', () => {
  it('agrees with a simulated clock for clock triggers', () => {
    fc.assert(
      fc.property(
        clockTimeArbitrary,
        weekdaysArbitrary,
        scenarioArbitrary,
        (clockTime, weekdays, scenario) => {
          const trigger = createWeeklyTrigger(createCalendarEvent(clockTime), weekdays);
          expect(buildTestTimeline(trigger, scenario).entries).toMatchObject(
            simulateClock(clockTime, weekdays, scenario),
          );
        },
      ),
      PARAMETERS,
    );
  });

  it('agrees with a simulated clock for daily timers', () => {
    fc.assert(
      fc.property(clockTimeArbitrary, scenarioArbitrary, (clockTime, scenario) => {
        const [firstRun] = simulateClock(clockTime, range(7), {
          ...scenario,
          now: '2026-07-01T00:00Z',
        });
        const timer = createLampTimer(new Date(firstRun.timestampMs).toISOString(), { day: 1 });
        expect(buildTestTimeline(timer, scenario).entries).toMatchObject(
          simulateClock(clockTime, range(7), scenario),
        );
      }),
      PARAMETERS,
    );
  });

  it('agrees with repeated addition for elapsed intervals', () => {
    const fireDate = '2027-03-01T00:00Z';
    fc.assert(
      fc.property(fc.integer({ min: 60, max: 5000 }), scenarioArbitrary, (minute, scenario) => {
        const allRunsMs = range(Date.parse(fireDate), Date.parse('2028-04-01'), minute * MINUTE_MS);
        expect(listTimestamps(createLampTimer(fireDate, { minute }), scenario)).toEqual(
          allRunsMs.filter((timestampMs) => isInWindow(timestampMs, scenario.now)),
        );
      }),
      PARAMETERS,
    );
  });

  it('agrees with a scan of the whole month for solar triggers', () => {
    const inputArbitrary = fc.record({
      event: fc.constantFrom('sunrise', 'sunset'),
      offsetMinutes: fc.integer({ min: -1500, max: 1500 }),
      weekdays: weekdaysArbitrary,
      location: fc.constantFrom(FLORIDA, LONDON, REYKJAVIK, TROMSO),
      month: fc.nat(11),
      minutes: fc.nat(14 * 1440),
    });
    fc.assert(
      fc.property(
        inputArbitrary,
        ({ event, offsetMinutes, weekdays, location, month, minutes }) => {
          const now = new Date(Date.UTC(2027, month, 10, 0, minutes)).toISOString();
          const expectedTimestamps = range(1, 32)
            .map((day) => new Date(Date.UTC(2027, month, day, 12)))
            .filter((noon) => weekdays.includes(noon.getUTCDay()))
            .flatMap((noon) => getTimes(noon, location.latitude, location.longitude)[event] ?? [])
            .map((date) => (Math.round(date.getTime() / MINUTE_MS) + offsetMinutes) * MINUTE_MS)
            .filter((timestampMs) => isInWindow(timestampMs, now));
          const trigger = createWeeklyTrigger(createSolarEvent(event, offsetMinutes), weekdays);
          expect(listTimestamps(trigger, { location, now })).toEqual(expectedTimestamps);
        },
      ),
      PARAMETERS,
    );
  });
});
