import { screen } from '@testing-library/react-native';

import { createLight, createLock, createPlug } from '../../dev/fixtures/accessories';
import { createActions, createTimeTrigger, switchOff, switchOn } from '../../dev/fixtures/triggers';
import { swipeRow } from '../gestures';
import { advanceTime, pressButton, renderApp } from '../renderApp';

const lamp = createLight('Lamp');
const radio = createPlug('Radio');
const unreachableLight = createLight('Fairy lights', { isReachable: false });
const jammedLock = createLock('Back door', { lockState: 2 });
const accessories = [lamp, radio, unreachableLight, jammedLock];

function renderEvening(actions, overrides) {
  const trigger = createTimeTrigger('Evening', '22:30', actions, {
    executeOnce: true,
    ...overrides,
  });
  return renderApp({ accessories, triggers: [trigger] });
}

test('writes the power before the brightness', async () => {
  const { writeValue } = await renderEvening(createActions(lamp, { brightness: 40, power: true }));

  await pressButton('Run now: Lamp, On 40%');

  expect(writeValue.mock.calls).toEqual([
    ['Living Room/Lamp/0/power', true],
    ['Living Room/Lamp/0/brightness', 40],
  ]);
});

test('writes only the power when the target is off', async () => {
  const { writeValue } = await renderEvening(createActions(lamp, { power: false, brightness: 2 }));

  await pressButton('Run now: Lamp, Off');

  expect(writeValue.mock.calls).toEqual([['Living Room/Lamp/0/power', false]]);
});

test('confirms with a toast', async () => {
  await renderEvening(switchOn(lamp));

  await pressButton('Run now: Lamp, On');

  expect(screen.getByRole('alert')).toHaveTextContent(/Lamp → OnStill scheduled for 22:30\./);
});

test('confirms with a haptic', async () => {
  const { fakeSystem } = await renderEvening(switchOn(lamp));
  const playHaptic = jest.spyOn(fakeSystem.service, 'playHaptic');

  await pressButton('Run now: Lamp, On');

  expect(playHaptic.mock.calls).toEqual([['success']]);
});

test('says that it sets no timer for an automation with "turn off after"', async () => {
  await renderEvening(switchOn(lamp), { endEvents: [{ kind: 'duration', durationSeconds: 600 }] });

  await pressButton('Run now: Lamp, On');

  expect(screen.getByText(/Run now sets no timer/)).toBeVisible();
});

test('a swipe runs the row', async () => {
  const { fakeHome } = await renderEvening(switchOn(lamp));

  await swipeRow('Lamp');

  expect(fakeHome.getValue(lamp, 'power')).toBe(true);
});

test('a short swipe runs nothing', async () => {
  const { writeValue } = await renderEvening(switchOn(lamp));

  await swipeRow('Lamp', 40);

  expect(writeValue).not.toHaveBeenCalled();
});

test('ignores a second request while the first is pending', async () => {
  const { fakeHome, writeValue } = await renderEvening(switchOn(lamp));
  fakeHome.behavior.writeLatencyMs = 3_000;
  await pressButton('Run now: Lamp, On');

  await swipeRow('Lamp');
  await advanceTime(9_000);

  expect(writeValue).toHaveBeenCalledTimes(1);
});

test('names the kind of an unreachable device', async () => {
  await renderEvening(switchOn(unreachableLight));

  await pressButton('Run now: Fairy lights, On');

  expect(
    screen.getByText(
      'The light seems switched off or out of range. Check its power and try again.',
    ),
  ).toBeVisible();
});

test('reports a timeout after 10 s', async () => {
  const { fakeHome } = await renderEvening(switchOn(lamp));
  fakeHome.behavior.writeLatencyMs = 60_000;

  await pressButton('Run now: Lamp, On');
  await advanceTime(10_000);

  expect(screen.getByText('No answer from the device.')).toBeVisible();
});

test('a write that completes after the timeout updates the status', async () => {
  const { fakeHome } = await renderEvening(switchOn(lamp));
  fakeHome.behavior.writeLatencyMs = 12_000;

  await pressButton('Run now: Lamp, On');
  await advanceTime(12_000);

  expect(screen.getByText('on now')).toBeVisible();
});

test('reports refused access', async () => {
  const { writeValue } = await renderEvening(switchOn(lamp));
  writeValue.mockRejectedValue({ code: 'HMErrorDomain:47' });

  await pressButton('Run now: Lamp, On');

  expect(screen.getByText('Home access is off. Turn it on in Settings.')).toBeVisible();
});

test('reports a lock that accepts the write and stays jammed', async () => {
  await renderEvening(createActions(jammedLock, { lock: 1 }));

  await pressButton('Run now: Back door, Lock');
  await advanceTime(4_000);

  expect(screen.getByText(/The lock could not finish moving/)).toBeVisible();
});

test('Run all reports a partial success', async () => {
  await renderEvening(switchOff(lamp, radio, unreachableLight));

  await pressButton('Run all: Evening');

  expect(screen.getByText('2 of 3 changed. Fairy lights did not respond.')).toBeVisible();
});

test('Run all leaves out another automation at the same time', async () => {
  const triggers = [
    createTimeTrigger('Evening', '22:30', switchOn(lamp, radio)),
    createTimeTrigger('Lock up', '22:30', createActions(jammedLock, { lock: 1 })),
  ];
  const { writeValue } = await renderApp({ accessories, triggers });

  await pressButton('Run all: Evening');

  expect(writeValue.mock.calls).toEqual([
    ['Living Room/Lamp/0/power', true],
    ['Living Room/Radio/0/power', true],
  ]);
});
