import { fireEvent, screen } from '@testing-library/react-native';

import {
  createButton,
  createLight,
  createLock,
  createPlug,
  createStrip,
  getService,
} from '../../dev/fixtures/accessories';
import {
  createEventTrigger,
  createPressEvent,
  createScene,
  switchOff,
  switchOn,
} from '../../dev/fixtures/triggers';
import { renderDeviceDetail, renderTab } from '../navigation';
import { pressButton, pressControl, runAndSettle } from '../renderApp';

const lamp = createLight('Lamp');
const plug = createPlug('Heater');
const button = createButton('Remote');

test('Unreachable plug', async () => {
  await renderTab('Devices', { accessories: [lamp, { ...plug, isReachable: false }] });

  await pressControl('switch', 'Heater');
  expect(
    screen.getByText('The plug seems switched off or out of range. Check its power and try again.'),
  ).toBeVisible();

  await pressControl('radio', 'Problems, 1');
  expect(screen.getByRole('button', { name: /Heater/ })).toHaveTextContent(/not responding/);
});

test('Button conflict', async () => {
  const triggers = [
    createEventTrigger('Reading', createPressEvent(button, 'single'), switchOn(lamp)),
    createEventTrigger('Dark', createPressEvent(button, 'single'), switchOff(lamp)),
  ];

  await renderDeviceDetail(button, { accessories: [button, lamp], triggers });

  expect(
    screen.getByText(
      'On a single press, “Reading” tells Lamp to turn on and “Dark” tells it to turn off.',
    ),
  ).toBeVisible();
});

test('Button simulation', async () => {
  const actionSets = [createScene('Cosy', switchOn(lamp, plug))];
  const triggers = [
    createEventTrigger('Hold', createPressEvent(button, 'long'), [], { actionSets }),
  ];
  const { fakeHome } = await renderDeviceDetail(button, {
    accessories: [button, lamp, plug],
    actionSets,
    triggers,
  });

  await pressButton(/^Simulate long press/);

  expect([fakeHome.getValue(lamp, 'power'), fakeHome.getValue(plug, 'power')]).toEqual([
    true,
    true,
  ]);
});

test('Unlock confirmation', async () => {
  const lock = createLock('Front door');
  const { fakeHome } = await renderDeviceDetail(lock);

  await pressButton('Unlock Front door');
  expect(screen.getByText('Unlock Front door?')).toBeVisible();

  await pressButton('Cancel');
  expect(fakeHome.getValue(lock, 'lockState')).toBe(1);

  await pressButton('Unlock Front door');
  await runAndSettle(() => fireEvent.press(screen.getByLabelText('Unlock')));
  expect(fakeHome.getValue(lock, 'lockState')).toBe(0);
});

test('Power strip', async () => {
  const strip = createStrip('Strip', ['Strip', 'Strip', 'Strip']);
  const { fakeHome } = await renderTab('Devices', { accessories: [strip] });
  expect(screen.getAllByRole('switch')).toHaveLength(3);

  await pressControl('switch', 'Strip · Socket 2');

  expect([0, 1, 2].map((index) => fakeHome.getValue(getService(strip, index), 'power'))).toEqual([
    false,
    true,
    false,
  ]);
});
