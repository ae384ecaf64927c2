import { formatTarget } from './formatTarget';

function createEntry(values) {
  const actions = Object.entries(values).map(([characteristic, value]) => ({
    endpointId: 'endpoint',
    characteristicId: characteristic,
    characteristic,
    value,
  }));
  return { kind: 'change', actions };
}

test.each([
  [{ power: true }, 'On'],
  [{ power: true, brightness: 40 }, 'On 40%'],
  [{ power: false, brightness: 2 }, 'Off'],
  [{ brightness: 40 }, 'Brightness 40%'],
  [{ power: true, brightness: 40, hue: 230, saturation: 90 }, 'On 40%, blue'],
  [{ hue: 230, saturation: 5 }, 'White'],
  [{ colorTemperature: 370 }, 'Warm white'],
  [{ power: true, fanSpeed: 50 }, 'On, speed 50%'],
  [{ targetTemperature: 21 }, '21.0 °C'],
  [{ heatingMode: 1, targetTemperature: 21 }, 'Heat, 21.0 °C'],
  [{ heatingMode: 0, targetTemperature: 21 }, 'Off'],
  [
    { heaterCoolerMode: 0, heatingThreshold: 19, coolingThreshold: 24 },
    'Auto, heat to 19.0 °C, cool to 24.0 °C',
  ],
  [{ lock: 0 }, 'Unlock'],
  [{ targetDoorState: 0 }, 'Open'],
  [{ targetPosition: 0 }, 'Close'],
  [{ targetPosition: 30 }, '30% open'],
  [{ targetAlarmState: 3 }, 'Disarm'],
  [{ other: 7 }, 'Changes a setting'],
])('formats %j as "%s"', (values, expectedText) => {
  expect(formatTarget(createEntry(values), { temperatureUnit: 'celsius' })).toBe(expectedText);
});

test('formats a temperature in whole degrees Fahrenheit', () => {
  expect(
    formatTarget(createEntry({ targetTemperature: 23 }), { temperatureUnit: 'fahrenheit' }),
  ).toBe('73 °F');
});
