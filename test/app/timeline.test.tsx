import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createLight, createPlug } from '../../dev/fixtures/accessories';
import { SOMEONE_HOME_PREDICATE } from '../../dev/fixtures/predicates';
import {
  createEventTrigger,
  createTimerTrigger,
  createTimeTrigger,
  SHORTCUT_ACTION,
  switchOff,
  switchOn,
} from '../../dev/fixtures/triggers';
import { advanceTime, pressButton, renderApp, runAndSettle } from '../renderApp';

const lamp = createLight('Lamp', { power: true });

function createBedtime(actions = switchOff(lamp), overrides) {
  return createTimeTrigger('Bedtime', '22:30', actions, { executeOnce: true, ...overrides });
}

function renderTimeline(trigger = createBedtime(), options) {
  return renderApp({ accessories: [lamp], triggers: [trigger], ...options });
}

function countRunNowButtons() {
  return screen.queryAllByRole('button', { name: /^Run now/ }).length;
}

describe('time', () => {
  test('counts down to the next change', async () => {
    await renderTimeline();

    await advanceTime(60_000);

    expect(screen.getByText('in 2 h 29 min')).toBeVisible();
  });

  test('an entry joins when the window reaches it', async () => {
    await renderTimeline(
      createTimerTrigger('Later', Date.parse('2027-01-10T20:02Z'), switchOff(lamp)),
    );
    expect(screen.getByText('Nothing scheduled in the next 48 hours')).toBeVisible();

    await advanceTime(120_000);

    expect(screen.getByText('20:02')).toBeVisible();
  });

  test('follows a 12-hour clock', async () => {
    await renderTimeline(createBedtime(), { locale: { uses24HourClock: false } });

    expect(screen.getByText('10:30 pm')).toBeVisible();
  });

  test('shows times in the zone of the home, and names it', async () => {
    await renderTimeline(createBedtime(), {
      location: { timeZone: 'America/Chicago' },
      locale: { timeZone: 'Asia/Tokyo' },
    });

    expect(screen.getByText('22:30')).toBeVisible();
    expect(screen.getByText('Times are in Chicago time, 15 h behind you.')).toBeVisible();
  });
});

describe('status', () => {
  test('rows appear as "checking" before their first read settles', async () => {
    await renderTimeline(createBedtime(), {
      configureHome: ({ behavior }) => (behavior.readLatencyMs = 5_000),
    });

    expect(screen.getByText('checking')).toBeVisible();
  });

  test('reads the scheduled devices first', async () => {
    const { fakeHome } = await renderTimeline(createBedtime(), {
      accessories: [createPlug('Radio'), lamp],
      configureHome: ({ homeKit }) => jest.spyOn(homeKit, 'readValue'),
    });

    expect(fakeHome.homeKit.readValue).toHaveBeenNthCalledWith(1, 'Living Room/Lamp/0/power');
  });

  test('follows a change made elsewhere', async () => {
    const { fakeHome } = await renderTimeline();

    await runAndSettle(() => fakeHome.setValue(lamp, 'power', false));

    expect(screen.getByText('off now')).toBeVisible();
  });

  test('follows a device that stops responding', async () => {
    const { fakeHome } = await renderTimeline();

    await runAndSettle(() => fakeHome.setReachable(lamp, false));

    expect(screen.getByText('not responding')).toBeVisible();
  });

  test('pull to refresh finds a change whose event was lost', async () => {
    const { fakeHome } = await renderTimeline();
    fakeHome.setValue(lamp, 'power', false, { emitsEvent: false });

    await runAndSettle(screen.getByTestId('timeline-list').props.refreshControl.props.onRefresh);

    expect(screen.getByText('off now')).toBeVisible();
  });
});

describe('rows', () => {
  test('follows an automation that is edited in the Home app', async () => {
    const { fakeHome } = await renderTimeline();
    const triggers = [createBedtime(switchOn(lamp))];

    await runAndSettle(() => fakeHome.setHomes([{ ...fakeHome.getHomes()[0], triggers }]));

    expect(screen.getByRole('button', { name: 'Run now: Lamp, On' })).toBeVisible();
  });

  test('says why an entry may not run', async () => {
    await renderTimeline(createBedtime(switchOff(lamp), { predicate: SOMEONE_HOME_PREDICATE }));

    expect(screen.getByText('may not run')).toBeVisible();
    expect(screen.getByText('Only when someone is home')).toBeVisible();
  });

  test('a shortcut has a row without Run now', async () => {
    await renderTimeline(createBedtime([SHORTCUT_ACTION]));

    expect(screen.getByText('Runs a shortcut')).toBeVisible();
    expect(countRunNowButtons()).toBe(0);
  });

  test('"turn off after" adds a row without Run now', async () => {
    await renderTimeline(
      createBedtime(switchOn(lamp), { endEvents: [{ kind: 'duration', durationSeconds: 600 }] }),
    );

    expect(screen.getByText('Back to how it was')).toBeVisible();
    expect(countRunNowButtons()).toBe(1);
  });

  test('a short interval says how often it repeats', async () => {
    await renderTimeline(
      createTimerTrigger('Pump', Date.now(), switchOn(lamp), { recurrence: { minute: 5 } }),
    );

    expect(screen.getByText('Repeats every 5 min')).toBeVisible();
  });

  test('lists an untimed automation with its trigger', async () => {
    const event = { kind: 'presence', eventType: 'firstEntry', userType: 'homeUsers' };

    await renderTimeline(createEventTrigger('Welcome', event, switchOn(lamp)));

    expect(screen.getByText('When the first person arrives')).toBeVisible();
  });

  test('a 25-light scene shows four rows until it is expanded', async () => {
    const lights = range(25).map((index) => createLight(`Light ${index}`));
    await renderTimeline(createBedtime(switchOff(...lights)), { accessories: lights });
    expect(countRunNowButtons()).toBe(4);

    await pressButton(/Show 21 more changes/);

    expect(countRunNowButtons()).toBe(25);
  });
});

test.each(['disconnected', 'notAvailable'])('warns when the hub state is %s', async (hubState) => {
  await renderTimeline(createBedtime(), { hubState });

  expect(screen.getByText('Automations won’t run')).toBeVisible();
});

test('a 12-hour time cannot break across lines', async () => {
  await renderTimeline(createBedtime(), { locale: { uses24HourClock: false } });

  expect(screen.getByText('10:30 pm').props.children).toBe('10:30\u00a0pm');
});
