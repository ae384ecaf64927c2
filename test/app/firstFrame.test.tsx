import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

import { createLight, createPlug } from '../../dev/fixtures/accessories';
import { createTimeTrigger, switchOn } from '../../dev/fixtures/triggers';
import { renderTab } from '../navigation';
import { advanceTime, renderApp } from '../renderApp';

const lamp = createLight('Lamp');
const home = {
  accessories: [lamp, createPlug('Kettle')],
  triggers: [createTimeTrigger('Dusk', '21:00', switchOn(lamp))],
};

/** Unlike `pressControl`, this runs no timer. */
function pressWithoutWaiting(role, name) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

afterEach(() => advanceTime());

test('a tab is selected before its screen renders', async () => {
  await renderApp(home);

  await pressWithoutWaiting('button', 'Devices');

  expect(screen.getByRole('button', { name: 'Devices' })).toBeSelected();
  expect(screen.queryByRole('searchbox')).toBeNull();
});

test('two tab presses in one frame open the second tab', async () => {
  await renderApp(home);

  await pressWithoutWaiting('button', 'Devices');
  await pressWithoutWaiting('button', 'Plans');
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Plans' })).toBeSelected();
  expect(screen.getByRole('heading', { name: 'Plans' })).toBeVisible();
});

test('a filter is selected before the list changes', async () => {
  await renderTab('Devices', home);

  await pressWithoutWaiting('radio', 'Lights, 1');

  expect(screen.getByRole('radio', { name: 'Lights, 1' })).toBeChecked();
  expect(screen.getByText('Kettle')).toBeVisible();
});

test('the chart marks a tap until the list has scrolled', async () => {
  await renderApp(home);

  await act(async () => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 120 }]));
  expect(screen.getByTestId('chart-cursor')).toHaveStyle({ left: 120 });

  await advanceTime();
  await advanceTime();
  await advanceTime();
  expect(screen.queryByTestId('chart-cursor')).toBeNull();
});
