import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { createApp } from '@/createApp';

import { createTestServices } from './createTestServices';

const SETTLE_MS = 400;

setUpTests();

export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs operation, such as a change to a stand-in, and lets the app respond to it. */
export async function runAndSettle(operation) {
  await act(async () => void operation());
  await advanceTime();
}

/** Renders the whole app on the stand-ins of `createTestServices`, and returns those. */
export async function renderApp(options) {
  const standIns = createTestServices(options);
  const App = createApp(standIns.services);
  render(<App />);
  await advanceTime();
  await advanceTime();
  return standIns;
}

/** Presses the first control with role and name. A daily automation has two identical rows. */
export function pressControl(role, name) {
  const [control] = screen.getAllByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function typeQuery(query) {
  return runAndSettle(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
}
