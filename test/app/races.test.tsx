import { screen } from '@testing-library/react-native';

import {
  createButton,
  createLight,
  createLock,
  createPlug,
  createStrip,
  getService,
} from '../../dev/fixtures/accessories';
import { createHome } from '../../dev/fixtures/homes';
import { createValuePredicate } from '../../dev/fixtures/predicates';
import {
  createActions,
  createEventTrigger,
  createPressEvent,
  createScene,
  switchOff,
  switchOn,
} from '../../dev/fixtures/triggers';
import { renderDeviceDetail, renderTab } from '../navigation';
import { advanceTime, pressButton, pressControl, renderApp, runAndSettle } from '../renderApp';

const lamp = createLight('Lamp');
const lock = createLock('Door');
const cottage = createHome({ name: 'Cottage', isPrimary: false });

test('a scene that gained an unlock since the home was read asks first', async () => {
  const { fakeHome } = await renderTab('Devices', {
    accessories: [lamp, lock],
    actionSets: [createScene('Arrive', switchOn(lamp))],
  });
  fakeHome.getHomes()[0].actionSets[0].actions.push(...createActions(lock, { lock: 0 }));

  await pressButton('Run scene: Arrive');

  expect(screen.getByText('Unlock Door?')).toBeVisible();
});

test('a scene that gained a device since the home was read reports both devices', async () => {
  const pendant = createLight('Pendant');
  const { fakeHome } = await renderTab('Devices', {
    accessories: [lamp, pendant],
    actionSets: [createScene('Arrive', switchOn(lamp))],
  });
  fakeHome.getHomes()[0].actionSets[0].actions.push(...switchOn(pendant));

  await pressButton('Run scene: Arrive');

  expect(screen.getByText('2 devices changed.')).toBeVisible();
});

test('a scene runs after the pending write to its device', async () => {
  const { fakeHome } = await renderTab('Devices', {
    accessories: [lamp],
    actionSets: [createScene('Dark', switchOff(lamp))],
  });
  fakeHome.behavior.writeLatencyMs = 3_000;
  await pressControl('switch', 'Lamp');
  fakeHome.behavior.writeLatencyMs = 0;

  await pressButton('Run scene: Dark');
  await advanceTime(4_000);

  expect(fakeHome.getValue(lamp, 'power')).toBe(false);
});

test('a strip that answers a write after a failure is read again', async () => {
  const strip = createStrip('Strip', ['Printer', 'Router']);
  const { fakeHome } = await renderTab('Devices', {
    accessories: [strip],
    configureHome: ({ homeKit }) =>
      jest.spyOn(homeKit, 'readValue').mockRejectedValueOnce({ code: 'HMErrorDomain:88' }),
  });
  fakeHome.setValue(getService(strip, 1), 'power', true, { emitsEvent: false });

  await pressControl('switch', 'Printer');

  expect(screen.getByRole('switch', { name: 'Router' })).toBeChecked();
});

test('a read that times out does not override a later success', async () => {
  await renderTab('Devices', {
    accessories: [createPlug('Kettle')],
    configureHome: ({ behavior }) => (behavior.readLatencyMs = 60_000),
  });

  await pressControl('switch', 'Kettle');
  await advanceTime(11_000);

  expect(screen.getByText('on now')).toBeVisible();
});

test('a jammed lock that frees itself within seconds reports no failure', async () => {
  const jammedLock = createLock('Door', { lockState: 2 });
  const { fakeHome } = await renderDeviceDetail(jammedLock);
  setTimeout(() => fakeHome.setValue(jammedLock, 'lockState', 1), 2_000);

  await pressButton('Lock Door');
  await advanceTime(5_000);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a simulated press evaluates a condition on a value that no screen shows', async () => {
  const button = createButton('Clicker');
  const trigger = createEventTrigger(
    'If unlocked',
    createPressEvent(button, 'single'),
    switchOn(lamp),
    { predicate: createValuePredicate(lock, 'lock', 0) },
  );
  await renderDeviceDetail(button, { accessories: [button, lamp, lock], triggers: [trigger] });

  await pressButton(/^Simulate single press/);

  expect(screen.getByText('Nothing ran')).toBeVisible();
});

test('a failed reload keeps the open screen and says that it may be out of date', async () => {
  const { fakeHome, fakeSystem } = await renderTab('Devices', { accessories: [lamp] });
  fakeHome.behavior.failsToLoad = true;

  await runAndSettle(fakeSystem.enterForeground);

  expect(screen.getByRole('switch', { name: 'Lamp' })).toBeVisible();
  expect(screen.getByText(/may be out of date/)).toBeVisible();
});

test('an unreadable primary home does not block another home', async () => {
  const { fakeHome } = await renderApp({
    homes: [createHome(), cottage],
    configureHome: ({ behavior }) => (behavior.failsToLoad = true),
  });
  fakeHome.behavior.failsToLoad = false;

  await pressControl('radio', 'Cottage');

  expect(screen.getByRole('button', { name: 'Cottage, change home' })).toBeVisible();
});

test('a link to a deleted home keeps the selected home', async () => {
  const { fakeSystem } = await renderApp({
    homes: [createHome(), cottage],
    launchUrl: 'lampcast://timeline?homeId=Cottage',
  });

  await runAndSettle(() => fakeSystem.openLink('lampcast://timeline?homeId=Deleted'));

  expect(screen.getByRole('button', { name: 'Cottage, change home' })).toBeVisible();
});
