import { screen } from '@testing-library/react-native';

import * as textModule from '@/components/ui/Text';

import {
  createAccessory,
  createLight,
  createLock,
  createPlug,
  createStrip,
} from '../../dev/fixtures/accessories';
import { createService } from '../../dev/fixtures/services';
import { createScene, createTimeTrigger, switchOff, switchOn } from '../../dev/fixtures/triggers';
import { renderTab, waitForPreloadedTabs } from '../navigation';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  typeQuery,
} from '../renderApp';

const lamp = createLight('Lamp');
const kettle = createPlug('Kettle', { room: 'Kitchen' });
const unreachablePlug = createPlug('Heater', { isReachable: false });

function renderDevices(accessories = [lamp, kettle], options) {
  return renderTab('Devices', { accessories, ...options });
}

function queryRow(name) {
  return screen.queryByRole('button', { name: new RegExp(name) });
}

describe('search and filters', () => {
  test('highlights the match', async () => {
    await renderDevices();

    await typeQuery('ket');

    expect(screen.getByTestId('search-match')).toHaveTextContent('Ket');
  });

  test('chip counts follow the query', async () => {
    await renderDevices();

    await typeQuery('ket');

    expect(screen.getAllByRole('radio', { name: /^(All, 1|Lights, 0|Plugs, 1)$/ })).toHaveLength(3);
  });

  test('the clear button restores the list', async () => {
    await renderDevices();
    await typeQuery('ket');

    await pressButton('Clear search');

    expect(queryRow('Lamp')).toBeVisible();
  });

  test('a matching socket expands its collapsed strip', async () => {
    await renderDevices([createStrip('Strip', ['Printer', 'Router'])]);
    await pressButton(/Strip/);
    expect(queryRow('Router')).toBeNull();

    await typeQuery('rout');

    expect(queryRow('Router')).toBeVisible();
  });

  test('a fan with a light appears under Lights', async () => {
    const services = [
      createService('fan', 'Blades', { power: false }),
      createService('light', 'Globe', { power: true }),
    ];
    await renderDevices([createAccessory('Ceiling', services)]);

    await pressControl('radio', 'Lights, 1');

    expect(screen.getByRole('switch')).toHaveAccessibleName('Globe');
  });

  test('query and filter survive a visit to Device detail', async () => {
    await renderDevices();
    await typeQuery('ket');
    await pressControl('radio', 'Plugs, 1');

    await pressButton(/Kettle/);
    await pressButton('Back');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('ket');
    expect(screen.getByRole('radio', { name: 'Plugs, 1' })).toBeChecked();
  });

  test('no match in a filter offers the matches in All', async () => {
    await renderDevices();
    await pressControl('radio', 'Lights, 1');
    await typeQuery('kettle');

    await pressButton('Show 1 match in All');

    expect(queryRow('Kettle')).toBeVisible();
  });

  test('no match names the home', async () => {
    await renderDevices();

    await typeQuery('zebra');

    expect(screen.getByText(/^Nothing in Maple House matches/)).toBeVisible();
  });

  test.each([
    ['All, 0', 'No devices yet'],
    ['Locks, 0', 'No locks yet'],
    ['Problems, 0', 'No problems found'],
  ])('"%s" says "%s"', async (chipName, expectedTitle) => {
    await renderDevices([]);

    await pressControl('radio', chipName);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });
});

describe('rows', () => {
  test('show the next scheduled change', async () => {
    await renderDevices([lamp], {
      triggers: [createTimeTrigger('Late', '00:15', switchOff(lamp))],
    });

    expect(screen.getByText('→ Off at 00:15 Sat')).toBeVisible();
  });

  test('show a low battery', async () => {
    await renderDevices([createLock('Door', { lowBattery: 1 })]);

    expect(screen.getByText('low battery')).toBeVisible();
  });

  test('the power button shows the pending state, and reverts on failure', async () => {
    const { fakeHome } = await renderDevices([lamp]);
    fakeHome.behavior.writeLatencyMs = 60_000;

    await pressControl('switch', 'Lamp');
    expect(screen.getByRole('switch')).toBeChecked();

    await advanceTime(10_000);
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('a scene updates its devices, for which HomeKit sends no event', async () => {
    await renderDevices([lamp], { actionSets: [createScene('Cosy', switchOn(lamp))] });

    await pressButton('Run scene: Cosy');

    expect(screen.getByRole('switch', { name: 'Lamp' })).toBeChecked();
  });

  test('a scene names the device that did not respond', async () => {
    await renderDevices([lamp, unreachablePlug], {
      actionSets: [createScene('Cosy', switchOn(lamp, unreachablePlug))],
    });

    await pressButton('Run scene: Cosy');

    expect(screen.getByText('1 of 2 changed. Heater did not respond.')).toBeVisible();
  });

  test('a status change re-renders only the texts that show it', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    const { fakeHome } = await renderDevices();
    await waitForPreloadedTabs();
    renderText.mockClear();

    await runAndSettle(() => fakeHome.setValue(kettle, 'power', true));

    expect(renderText.mock.calls.map(([props]) => props.children).sort()).toEqual([
      '1 on',
      'on now',
    ]);
  });
});

describe('Problems', () => {
  const triggers = [createTimeTrigger('Bedtime', '22:30', switchOff(unreachablePlug))];

  test('the banner leads to the change that a device is due to miss', async () => {
    await renderDevices([unreachablePlug], { triggers });

    await pressButton('1 device needs attention');

    expect(screen.getByText('Due to turn off at 22:30')).toBeVisible();
  });

  test('the chip on the Timeline leads to it', async () => {
    await renderApp({ accessories: [unreachablePlug], triggers });

    await pressButton('1 device not responding');

    expect(screen.getByRole('radio', { name: 'Problems, 1' })).toBeChecked();
  });

  test('lists a jammed lock with advice', async () => {
    await renderDevices([createLock('Door', { lockState: 2 })]);

    await pressControl('radio', 'Problems, 1');

    expect(screen.getByText(/^The lock could not finish moving/)).toBeVisible();
  });

  test('is the only filter that lists a bridge', async () => {
    await renderDevices([createAccessory('Hue Bridge', [], { isReachable: false })]);
    expect(queryRow('Hue Bridge')).toBeNull();

    await pressControl('radio', 'Problems, 1');

    expect(queryRow('Hue Bridge')).toBeVisible();
  });

  test('"Check again" finds a device that failed without an event', async () => {
    const { fakeHome } = await renderDevices([lamp]);
    await pressControl('radio', 'Problems, 0');
    jest.spyOn(fakeHome.homeKit, 'readValue').mockRejectedValue({ code: 'HMErrorDomain:88' });

    await pressButton('Check again');

    expect(queryRow('Lamp')).toBeVisible();
  });
});
