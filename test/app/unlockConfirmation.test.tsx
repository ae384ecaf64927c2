import { screen } from '@testing-library/react-native';

import {
  createButton,
  createDevice,
  createLight,
  createLock,
} from '../../dev/fixtures/accessories';
import {
  createActions,
  createEventTrigger,
  createPressEvent,
  createScene,
  createTimeTrigger,
  switchOn,
} from '../../dev/fixtures/triggers';
import { swipeRow } from '../gestures';
import { addPlanWithMarkers } from '../plans/planSteps';
import { pressButton, renderApp } from '../renderApp';

const lamp = createLight('Lamp');
const lock = createLock('Front door');
const button = createButton('Remote');
const garageDoor = createDevice('garageDoor', 'Garage', { doorState: 1, targetDoorState: 1 });
const gate = createDevice('door', 'Gate', { position: 0, targetPosition: 0 });
const alarm = createDevice('alarm', 'Alarm', { alarmState: 1, targetAlarmState: 1 });

/** Renders a home in which a timer, a scene and a button press all perform actions. */
function renderWithActions(actions) {
  return renderApp({
    accessories: [lamp, lock, button, garageDoor, gate, alarm],
    actionSets: [createScene('Arrive', actions)],
    triggers: [
      createTimeTrigger('Evening', '22:30', actions, { executeOnce: true }),
      createEventTrigger('Press', createPressEvent(button, 'single'), actions),
    ],
  });
}

async function pressInDevices(...buttonNames) {
  await pressButton('Devices');
  for (const name of buttonNames) await pressButton(name);
}

async function unlockFromMarker() {
  await addPlanWithMarkers(['Front door']);
  await pressButton(/^Front door, locked/);
  await pressButton('Unlock Front door');
}

test.each([
  ['Run now', () => pressButton('Run now: Front door, Unlock')],
  ['a swipe', () => swipeRow('Front door')],
  ['Run all', () => pressButton('Run all: Evening')],
  ['a scene', () => pressInDevices('Run scene: Arrive')],
  ['the lock control', () => pressInDevices(/Front door/, 'Unlock Front door')],
  ['Run now in Device detail', () => pressInDevices(/Front door/, /^Run now/)],
  ['the marker sheet', unlockFromMarker],
  ['a simulated press', () => pressInDevices(/Remote/, /^Simulate single press/)],
])('cancelling an unlock by %s writes nothing', async (_, requestUnlock) => {
  const { fakeHome, writeValue } = await renderWithActions([
    ...switchOn(lamp),
    ...createActions(lock, { lock: 0 }),
  ]);
  const executeActionSet = jest.spyOn(fakeHome.homeKit, 'executeActionSet');
  await requestUnlock();

  await pressButton('Cancel');

  expect(writeValue).not.toHaveBeenCalled();
  expect(executeActionSet).not.toHaveBeenCalled();
});

test.each([
  ['Unlock Front door?', createActions(lock, { lock: false })],
  ['Open Garage?', createActions(garageDoor, { targetDoorState: 0 })],
  ['Open Gate?', createActions(gate, { targetPosition: 100 })],
  ['Disarm Alarm?', createActions(alarm, { targetAlarmState: 3 })],
])('asks "%s"', async (expectedTitle, actions) => {
  await renderWithActions(actions);

  await pressButton(/^Run now/);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('names every device that a command unlocks', async () => {
  await renderWithActions([
    ...createActions(lock, { lock: 0 }),
    ...createActions(alarm, { targetAlarmState: 3 }),
  ]);

  await pressButton('Run all: Evening');

  expect(screen.getByText('Disarm Alarm and unlock Front door?')).toBeVisible();
});

test('locking needs no confirmation', async () => {
  const { writeValue } = await renderWithActions(createActions(lock, { lock: 1 }));

  await pressButton(/^Run now/);

  expect(writeValue).toHaveBeenCalledWith('Living Room/Front door/0/lock', 1);
});
