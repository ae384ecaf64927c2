import { screen } from '@testing-library/react-native';
import { noop, range } from 'es-toolkit';

import * as chipModule from '@/components/ui/Chip';

import { createMemoryStorage } from '../../dev/createMemoryStorage';
import { createLight, createLock } from '../../dev/fixtures/accessories';
import { createHome } from '../../dev/fixtures/homes';
import { createActions, createTimeTrigger, switchOff } from '../../dev/fixtures/triggers';
import { advanceTime, pressButton, pressControl, renderApp, runAndSettle } from '../renderApp';

const lamp = createLight('Lamp', { power: true });
const mapleHouse = createHome({
  accessories: [lamp],
  triggers: [createTimeTrigger('Bedtime', '22:30', switchOff(lamp))],
});
const cottage = createHome({ name: 'Cottage', isPrimary: false });
const homes = [mapleHouse, cottage];

async function chooseHome(name) {
  await pressButton(/change home/);
  await pressControl('radio', new RegExp(name));
}

afterEach(() => jest.restoreAllMocks());

describe('access revoked mid-use', () => {
  test('returns to the gate from Device detail', async () => {
    const { fakeHome } = await renderApp({ homes });
    await pressButton(/^Lamp/);

    await runAndSettle(() => fakeHome.setAuthorization('denied'));

    expect(screen.getByText('Home access is off')).toBeVisible();
  });

  test('drops an unanswered unlock confirmation', async () => {
    const lock = createLock('Door');
    const { fakeHome } = await renderApp({
      accessories: [lock],
      triggers: [createTimeTrigger('Open', '21:00', createActions(lock, { lock: 0 }))],
    });
    await pressButton(/^Run now/);

    await runAndSettle(() => fakeHome.setAuthorization('denied'));
    await runAndSettle(() => fakeHome.setAuthorization('granted'));

    expect(screen.queryByText('Unlock Door?')).toBeNull();
  });
});

describe('homes', () => {
  test('deleting the selected home opens another', async () => {
    const { fakeHome } = await renderApp({ homes });

    await runAndSettle(() => fakeHome.setHomes([cottage]));

    expect(screen.getByText('Cottage')).toBeVisible();
  });

  test('the last choice wins when homes are switched during a load', async () => {
    const { fakeHome } = await renderApp({ homes });
    fakeHome.behavior.loadLatencyMs = 5_000;
    await chooseHome('Cottage');
    fakeHome.behavior.loadLatencyMs = 0;

    await chooseHome('Maple House');
    await advanceTime(6_000);

    expect(screen.getByRole('button', { name: 'Maple House, change home' })).toBeVisible();
  });
});

describe('a day in the background', () => {
  async function returnNextDay(changeHome = noop) {
    const { fakeHome, fakeSystem } = await renderApp({ homes });
    changeHome(fakeHome);
    jest.setSystemTime(new Date('2027-01-09T20:00Z'));
    await runAndSettle(fakeSystem.enterForeground);
  }

  test('moves the window', async () => {
    await returnNextDay();

    expect(
      screen
        .getAllByText(/^\w{3} \d+ Jan$/)
        .map(({ props }) => props.children)
        .sort(),
    ).toEqual(['Sat 9 Jan', 'Sun 10 Jan']);
  });

  test('finds a change that sent no event', async () => {
    await returnNextDay((fakeHome) =>
      fakeHome.setValue(lamp, 'power', false, { emitsEvent: false }),
    );

    expect(screen.getAllByText('off now')).toHaveLength(2);
  });

  test('shows no stale status while it reads again', async () => {
    await returnNextDay(({ behavior }) => (behavior.readLatencyMs = 5_000));

    expect(screen.getAllByText('checking')).toHaveLength(2);
  });
});

test('a home keeps its times when the phone changes time zone', async () => {
  const { fakeSystem } = await renderApp({ homes, location: null });
  fakeSystem.behavior.locale = { ...fakeSystem.behavior.locale, timeZone: 'America/New_York' };

  await runAndSettle(fakeSystem.enterForeground);

  expect(screen.getAllByText('22:30')).toHaveLength(2);
  expect(screen.getByText('Times are in London time, 5 h ahead of you.')).toBeVisible();
});

test('1,000 status events in a second end at the last value', async () => {
  const { fakeHome } = await renderApp({ homes });
  range(1_000).forEach((index) =>
    setTimeout(() => fakeHome.setValue(lamp, 'power', index % 2 === 0), index),
  );

  await advanceTime(1_100);

  expect(screen.getAllByText('off now')).toHaveLength(2);
});

test('corrupt stored data leads to the gate and then to a working Timeline', async () => {
  const storage = createMemoryStorage();
  ['settings', 'automations:Maple House'].forEach((key) => storage.set(key, '{"formatVersion":'));
  await renderApp({ homes, storage });

  await pressButton('Continue');

  expect(screen.getByText('2 changes in 48 hours')).toBeVisible();
});

test('a rendering error shows a screen that can recover', async () => {
  jest.spyOn(console, 'error').mockImplementation(noop);
  const { Chip } = chipModule;
  const renderChip = jest.spyOn(chipModule, 'Chip').mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderApp({ homes });
  renderChip.mockImplementation(Chip);

  await pressButton('Try again');

  expect(screen.getByText('2 changes in 48 hours')).toBeVisible();
});

test('Try again recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(noop);
  const renderChip = jest.spyOn(chipModule, 'Chip').mockImplementation(() => {
    throw new Error('Chip failed to render');
  });
  await renderApp({ homes });
  expect(screen.getByText('Something went wrong')).toBeVisible();
  renderChip.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('Today')).toBeVisible();
});
