import { screen } from '@testing-library/react-native';

import { createHome } from '../../dev/fixtures/homes';
import { pressButton, renderApp, runAndSettle } from '../renderApp';

function queryTimelineTab() {
  return screen.queryByRole('button', { name: 'Timeline' });
}

test('does not cause the system prompt before the button is pressed', async () => {
  const { fakeHome } = await renderApp({
    isFirstLaunch: true,
    configureHome: ({ homeKit }) => jest.spyOn(homeKit, 'requestAuthorization'),
  });

  expect(fakeHome.homeKit.requestAuthorization).not.toHaveBeenCalled();
});

test('the button is busy while the system prompt is open', async () => {
  const { fakeHome } = await renderApp({ isFirstLaunch: true });
  jest.spyOn(fakeHome.homeKit, 'requestAuthorization').mockReturnValue(new Promise(() => {}));

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeBusy();
});

test('granting access opens the Timeline', async () => {
  await renderApp({ isFirstLaunch: true });

  await pressButton('Continue');

  expect(queryTimelineTab()).toBeSelected();
});

test('a later launch skips the gate', async () => {
  const { storage } = await renderApp({ isFirstLaunch: true });
  await pressButton('Continue');
  screen.unmount();

  await renderApp({ storage });

  expect(queryTimelineTab()).toBeSelected();
});

test('"Open Settings" opens the system settings', async () => {
  const { fakeHome, fakeSystem } = await renderApp();
  const openSettings = jest.spyOn(fakeSystem.service, 'openSettings');
  await runAndSettle(() => fakeHome.setAuthorization('denied'));

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('restricted access has its own explanation', async () => {
  await renderApp({ configureHome: (home) => home.setAuthorization('restricted') });

  expect(screen.getByText('Home access is restricted')).toBeVisible();
});

test('homes that load late show a skeleton, not "no homes"', async () => {
  await renderApp({ configureHome: ({ behavior }) => (behavior.loadLatencyMs = 5_000) });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('asks for a home when there is none', async () => {
  await renderApp({ homes: [] });

  expect(screen.getByText('Set up a home in the Home app first')).toBeVisible();
});

test('advances without a restart when a home appears', async () => {
  const { fakeHome } = await renderApp({ homes: [] });

  await runAndSettle(() => fakeHome.setHomes([createHome()]));

  expect(queryTimelineTab()).toBeSelected();
});

test('says so when the Home app does not open', async () => {
  const { fakeSystem } = await renderApp({ homes: [] });
  jest.spyOn(fakeSystem.service, 'openHomeApp').mockRejectedValue(new Error('No URL handler'));

  await pressButton('Open the Home app');

  expect(screen.getByText('The Home app didn’t open')).toBeVisible();
});

test('"Try again" recovers from a failed load', async () => {
  const { fakeHome } = await renderApp({
    configureHome: ({ behavior }) => (behavior.failsToLoad = true),
  });
  fakeHome.behavior.failsToLoad = false;

  await pressButton('Try again');

  expect(queryTimelineTab()).toBeSelected();
});
