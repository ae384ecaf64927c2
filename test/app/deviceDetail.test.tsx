import { fireEvent, screen } from '@testing-library/react-native';

import {
  createDevice,
  createLight,
  createLock,
  createThermostat,
} from '../../dev/fixtures/accessories';
import { createHome } from '../../dev/fixtures/homes';
import { createTimeTrigger, switchOn } from '../../dev/fixtures/triggers';
import { fireGesture } from '../gestures';
import { renderDeviceDetail } from '../navigation';
import { advanceTime, pressButton, pressControl, renderApp, runAndSettle } from '../renderApp';

const lamp = createLight('Lamp');

function getWrittenValues(writeValue) {
  return writeValue.mock.calls.map(([, value]) => value);
}

test('a Timeline row opens its device', async () => {
  await renderApp({
    accessories: [lamp],
    triggers: [createTimeTrigger('Dusk', '21:00', switchOn(lamp))],
  });

  await pressButton(/^Lamp/);

  expect(screen.getByText('Due to turn on at 21:00')).toBeVisible();
});

test('the large icon switches the device', async () => {
  const { fakeHome } = await renderDeviceDetail(lamp);

  await pressControl('switch', 'Lamp');

  expect(fakeHome.getValue(lamp, 'power')).toBe(true);
});

test('a slow device shows that it is switching', async () => {
  const { fakeHome } = await renderDeviceDetail(lamp);
  fakeHome.behavior.writeLatencyMs = 5_000;

  await pressControl('switch', 'Power');

  expect(screen.getByText('Turning on…')).toBeVisible();
});

test('says so when the device is removed while open', async () => {
  const { fakeHome } = await renderDeviceDetail(lamp);

  await runAndSettle(() => fakeHome.setHomes([createHome()]));

  expect(screen.getByText('This device is no longer in your home')).toBeVisible();
});

test.each([
  ['22.8 °C', createDevice('temperatureSensor', 'Degree', { temperature: 22.7719 })],
  ['120 lux', createDevice('lightSensor', 'Daylight', { lightLevel: 120 })],
  ['30% open', createDevice('blind', 'Blind', { position: 30 })],
  ['Armed for away', createDevice('alarm', 'Alarm', { alarmState: 1 })],
  ['Battery 58%', createLock('Door', { batteryLevel: 58 })],
])('shows "%s"', async (expectedText, accessory) => {
  await renderDeviceDetail(accessory);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a jammed lock offers both commands', async () => {
  await renderDeviceDetail(createLock('Door', { lockState: 2 }));

  expect(screen.getAllByRole('button', { name: /^(Lock|Unlock) Door$/ })).toHaveLength(2);
});

describe('brightness slider', () => {
  test.each([
    ['switches on and sets the level', 80, [true, 40]],
    ['clamps beyond its end', 260, [true, 100]],
    ['switches off at zero', -10, [false]],
  ])('%s on release', async (_, x, expectedValues) => {
    const { writeValue } = await renderDeviceDetail(lamp);
    await runAndSettle(() =>
      fireEvent(screen.getByRole('adjustable'), 'layout', {
        nativeEvent: { layout: { width: 200 } },
      }),
    );

    await fireGesture('slider:Brightness', { x });

    expect(getWrittenValues(writeValue)).toEqual(expectedValues);
  });

  test('is adjustable with VoiceOver', async () => {
    const dimmedLamp = createLight('Lamp', { power: true, brightness: 40 });
    const { fakeHome } = await renderDeviceDetail(dimmedLamp);

    await runAndSettle(() =>
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      }),
    );

    expect(fakeHome.getValue(dimmedLamp, 'brightness')).toBe(50);
  });
});

describe('thermostat', () => {
  const autoThermostat = createThermostat('Heating', {
    heatingMode: 3,
    heatingThreshold: 21,
    coolingThreshold: 22,
  });

  test('rapid steps end at the last value and skip those in between', async () => {
    const { fakeHome, writeValue } = await renderDeviceDetail(createThermostat('Heating'));
    fakeHome.behavior.writeLatencyMs = 3_000;

    await pressButton('Target: warmer');
    await pressButton('Target: warmer');
    await pressButton('Target: warmer');
    await advanceTime(9_000);

    expect(getWrittenValues(writeValue)).toEqual([21.5, 22.5]);
  });

  test('steps by one degree in Fahrenheit', async () => {
    await renderDeviceDetail(createThermostat('Heating', { targetTemperature: 22 }), {
      locale: { temperatureUnit: 'fahrenheit' },
    });

    await pressButton('Target: warmer');

    expect(screen.getByText('73')).toBeVisible();
  });

  test('sets each of two thresholds in auto mode', async () => {
    const { fakeHome } = await renderDeviceDetail(autoThermostat);

    await pressButton('Cool to: warmer');

    expect(fakeHome.getValue(autoThermostat, 'coolingThreshold')).toBe(22.5);
  });

  test('keeps the heating threshold below the cooling threshold', async () => {
    await renderDeviceDetail(autoThermostat);

    await pressButton('Heat to: warmer');

    expect(screen.getByRole('button', { name: 'Heat to: warmer' })).toBeDisabled();
  });

  test('can be switched off', async () => {
    await renderDeviceDetail(createThermostat('Heating'));

    await pressControl('radio', 'Off');

    expect(screen.getByText('Switched off')).toBeVisible();
  });
});
