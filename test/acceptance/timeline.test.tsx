import { screen } from '@testing-library/react-native';

import { createLight } from '../../dev/fixtures/accessories';
import {
  createEventTrigger,
  createSolarEvent,
  createTimerTrigger,
  createTimeTrigger,
  MONDAY_TO_FRIDAY,
  switchOff,
  switchOn,
} from '../../dev/fixtures/triggers';
import { advanceTime, pressButton, pressControl, renderApp } from '../renderApp';

const lamp = createLight('Lamp', { power: true });
const bedtime = createTimeTrigger('Bedtime', '22:30', switchOff(lamp), {
  recurrences: MONDAY_TO_FRIDAY,
});

test('Permission denied', async () => {
  await renderApp({
    isFirstLaunch: true,
    configureHome: (home) => home.setAuthorization('denied'),
  });

  await pressButton('Continue');

  expect(screen.getByText(/Lampcast needs it to show what your home will do next/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  expect(screen.queryAllByRole('button', { name: 'Timeline' })).toEqual([]);
});

test('Weekday timer', async () => {
  await renderApp({ accessories: [lamp], triggers: [bedtime] });

  expect(screen.getAllByRole('button', { name: 'Run now: Lamp, Off' })).toHaveLength(1);
  expect(screen.getByText('22:30')).toBeVisible();
  expect(screen.getByText('Today')).toBeVisible();
  expect(screen.queryByText('Tomorrow')).toBeNull();
});

test('Sunset with offset', async () => {
  const trigger = createEventTrigger('Evening', createSolarEvent('sunset', -15), switchOn(lamp));
  const location = { latitude: 29, longitude: -81, timeZone: 'America/New_York' };
  jest.setSystemTime(new Date('2019-06-21T12:00-04:00'));

  await renderApp({ accessories: [lamp], triggers: [trigger], location });

  expect(screen.getAllByLabelText('Sunset 20:26')).toHaveLength(2);
  expect(screen.getAllByText('20:11')).toHaveLength(2);
});

test('Entry expiry', async () => {
  const trigger = createTimerTrigger('Soon', Date.parse('2027-01-08T20:01Z'), switchOff(lamp));
  const { fakeWidgets } = await renderApp({ accessories: [lamp], triggers: [trigger] });
  expect(screen.getByText('20:01')).toBeVisible();
  expect(fakeWidgets.getVisibleProps(Date.now()).rows).toMatchObject([{ time: '20:01' }]);

  await advanceTime(120_000);

  expect(screen.queryByText('20:01')).toBeNull();
  expect(fakeWidgets.getVisibleProps(Date.now()).rows).toBeUndefined();
});

test('Run now', async () => {
  const { fakeHome } = await renderApp({ accessories: [lamp], triggers: [bedtime] });
  expect(screen.getByText('on now')).toBeVisible();

  await pressButton('Run now: Lamp, Off');

  expect(fakeHome.getValue(lamp, 'power')).toBe(false);
  expect(screen.getByText('off now')).toBeVisible();
  expect(screen.getByText('22:30')).toBeVisible();
});

test('Automation toggle', async () => {
  await renderApp({ accessories: [lamp], triggers: [bedtime] });
  await pressButton('Automations');

  await pressControl('switch', 'Bedtime');

  await pressButton('Timeline');
  expect(screen.getByText('Nothing scheduled in the next 48 hours')).toBeVisible();
});
