import { screen } from '@testing-library/react-native';

import { createLight } from '../../dev/fixtures/accessories';
import {
  createEventTrigger,
  createTimeTrigger,
  MONDAY_TO_FRIDAY,
  switchOn,
} from '../../dev/fixtures/triggers';
import { renderTab } from '../navigation';
import { pressButton, pressControl } from '../renderApp';

const lamp = createLight('Lamp');
const triggers = [
  createTimeTrigger('Away', '21:00', switchOn(lamp), { isEnabled: false }),
  createEventTrigger(
    'Arrive',
    { kind: 'location', notifyOnEntry: true, notifyOnExit: false },
    switchOn(lamp),
  ),
  createTimeTrigger('Morning', '06:45', switchOn(lamp), { recurrences: MONDAY_TO_FRIDAY }),
  createTimeTrigger('Night', '22:30', switchOn(lamp)),
];

function renderAutomations(options) {
  return renderTab('Automations', { accessories: [lamp], triggers, ...options });
}

/** FlashList positions recycled cells absolutely, so their order in the tree is not the list's. */
function getListedNames() {
  return screen.UNSAFE_getByProps({ testID: 'automation-list' }).props.data.map(({ name }) => name);
}

test('sorts by next run, then untimed, then disabled', async () => {
  await renderAutomations();

  expect(getListedNames()).toEqual(['Night', 'Morning', 'Arrive', 'Away']);
});

test('the next run looks past 48 hours', async () => {
  await renderAutomations();

  expect(screen.getByText('Next Monday at 06:45')).toBeVisible();
});

test('remembers the sort across launches', async () => {
  const { storage } = await renderAutomations();
  await pressControl('radio', 'Name');
  screen.unmount();

  await renderAutomations({ storage });

  expect(getListedNames()).toEqual(['Arrive', 'Away', 'Morning', 'Night']);
});

test('an automation that was edited between launches sorts first by modification', async () => {
  const { storage } = await renderAutomations();
  screen.unmount();
  await renderAutomations({
    storage,
    triggers: [...triggers.slice(0, 3), createTimeTrigger('Night', '23:00', switchOn(lamp))],
  });

  await pressControl('radio', 'Modified');

  expect(getListedNames()).toEqual(['Night', 'Arrive', 'Away', 'Morning']);
});

test('explains why automations have no modified date', async () => {
  await renderAutomations();

  await pressControl('radio', 'Modified');

  expect(screen.getByText(/^The Home app doesn’t share dates/)).toBeVisible();
});

test('a row stays where it is when it is switched off', async () => {
  await renderAutomations();

  await pressControl('switch', 'Night');

  expect(getListedNames()[0]).toBe('Night');
});

test('a switched-off row sorts last on the next visit', async () => {
  await renderAutomations();
  await pressControl('switch', 'Night');

  await pressButton('Timeline');
  await pressButton('Automations');

  expect(getListedNames().at(-1)).toBe('Night');
});

test('a refused change reverts the switch with a friendly message', async () => {
  const { fakeHome } = await renderAutomations();
  jest.spyOn(fakeHome.homeKit, 'setTriggerEnabled').mockRejectedValue({ code: 'HMErrorDomain:28' });

  await pressControl('switch', 'Away');

  expect(screen.getByRole('switch', { name: 'Away' })).not.toBeChecked();
  expect(
    screen.getByText('Its time has passed. Give it a new time in the Home app.'),
  ).toBeVisible();
});

test('the switches are disabled, with the reason, for a user who is not an administrator', async () => {
  await renderAutomations({ isAdministrator: false });

  expect(screen.getByRole('switch', { name: 'Night' })).toBeDisabled();
  expect(screen.getByText(/^Only someone who manages this home/)).toBeVisible();
});

test('has an empty state', async () => {
  await renderAutomations({ triggers: [] });

  expect(screen.getByText('No automations yet')).toBeVisible();
});

test('a switch reads the home again only once', async () => {
  const { fakeHome } = await renderAutomations();
  const readHome = jest.spyOn(fakeHome.homeKit, 'readHome');

  await pressControl('switch', 'Night');

  expect(readHome).toHaveBeenCalledTimes(1);
});
