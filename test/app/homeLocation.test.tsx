import { screen } from '@testing-library/react-native';

import { createLight } from '../../dev/fixtures/accessories';
import { createEventTrigger, createSolarEvent, switchOn } from '../../dev/fixtures/triggers';
import { advanceTime, pressButton, renderApp, typeQuery } from '../renderApp';

const lamp = createLight('Lamp');
const trigger = createEventTrigger('Evening', createSolarEvent('sunset'), switchOn(lamp));

function renderWithoutLocation(options) {
  return renderApp({ accessories: [lamp], triggers: [trigger], location: null, ...options });
}

async function requestPosition() {
  await pressButton('Set location');
  await pressButton(/I’m at this home now/);
  await advanceTime(1_000);
}

test('the banner says how many automations need the location', async () => {
  await renderWithoutLocation();

  expect(screen.getByText(/^1 automation depends on sunrise or sunset/)).toBeVisible();
});

test('a solar automation is "Not time-based" without a location', async () => {
  await renderWithoutLocation();

  expect(screen.getByText('Home location unknown')).toBeVisible();
});

test('a dismissed banner stays dismissed after a relaunch', async () => {
  const { storage } = await renderWithoutLocation();
  await pressButton('Dismiss');
  screen.unmount();

  await renderWithoutLocation({ storage });

  expect(screen.queryByText('Where is this home?')).toBeNull();
});

test('the current position puts the solar automation on the Timeline', async () => {
  await renderWithoutLocation();

  await requestPosition();

  expect(screen.getByText('2 changes in 48 hours')).toBeVisible();
});

test('choosing a city sets the time zone too', async () => {
  await renderWithoutLocation();
  await pressButton('Set location');
  await typeQuery('chicago');

  await pressButton(/Chicago/);

  expect(screen.getByText('Times are in Chicago time, 6 h behind you.')).toBeVisible();
});

test('denied location access points to the city search', async () => {
  const { fakeSystem } = await renderWithoutLocation();
  fakeSystem.behavior.position = 'denied';

  await requestPosition();

  expect(screen.getByText('Turn it on in Settings, or search for the nearest city.')).toBeVisible();
});

test('a failed position fix says so', async () => {
  const { fakeSystem } = await renderWithoutLocation();
  jest.spyOn(fakeSystem.service, 'requestCoordinates').mockRejectedValue(new Error('No fix'));

  await requestPosition();

  expect(screen.getByText('Your location couldn’t be found')).toBeVisible();
});
