import { range } from 'es-toolkit';

import { createFakeHome } from '../../../dev/fakeHome';
import {
  createAccessory,
  createDevice,
  createLight,
  createPlug,
  getCharacteristicId,
} from '../../../dev/fixtures/accessories';
import { createHome, LONDON } from '../../../dev/fixtures/homes';
import { createService, expandTypeCode } from '../../../dev/fixtures/services';

const plug = createPlug('Plug');
const powerId = getCharacteristicId(plug, 'power');

/** Resolves to the result of promise, or to its error. */
async function settlePromise(promise, durationMs = 100) {
  const outcome = promise.catch((error) => error);
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

async function loadHome(accessories = [plug]) {
  const fakeHome = createFakeHome([createHome({ accessories })]);
  const changes = [];
  fakeHome.gateway.subscribeToChanges((change) => changes.push(change));
  const snapshot = await settlePromise(fakeHome.gateway.readHome('Maple House', LONDON));
  const readStates = () =>
    fakeHome.gateway.readStates(
      snapshot,
      accessories.map(({ id }) => id),
    );
  return { ...fakeHome, snapshot, changes, readStates };
}

function createConnectionChange(isResponding) {
  return { type: 'connection', accessoryId: plug.id, isResponding };
}

describe('writes', () => {
  test('reports its own write, for which HomeKit sends no event', async () => {
    const { gateway, changes } = await loadHome();

    await settlePromise(gateway.writeCharacteristic(powerId, true));

    expect(changes).toContainEqual({ type: 'value', characteristicId: powerId, value: true });
  });

  test('writes the power of an "Active" characteristic as an integer', async () => {
    const valve = createDevice('valve', 'Valve', {
      power: { type: expandTypeCode('B0'), value: 0 },
    });
    const { gateway, getValue } = await loadHome([valve]);

    await settlePromise(gateway.writeCharacteristic(getCharacteristicId(valve, 'power'), true));

    expect(getValue(valve, 'power')).toBe(1);
  });

  test('times out after 10 s', async () => {
    const { gateway, behavior } = await loadHome();
    behavior.writeLatencyMs = 10_001;

    expect(await settlePromise(gateway.writeCharacteristic(powerId, true), 10_000)).toMatchObject({
      code: 'timeout',
    });
  });

  test.each([
    ['HMErrorDomain:4', 'unreachable'],
    ['HMErrorDomain:8', 'timeout'],
    ['HMErrorDomain:17', 'insufficientPrivileges'],
    ['HMErrorDomain:47', 'notAuthorized'],
    ['HMErrorDomain:9999', 'unknown'],
    ['NSCocoaErrorDomain:4', 'unknown'],
  ])('converts the error %s to %s', async (code, expectedCode) => {
    const { gateway, homeKit } = await loadHome();
    jest.spyOn(homeKit, 'writeValue').mockRejectedValue({ code });

    expect(await settlePromise(gateway.writeCharacteristic(powerId, true))).toMatchObject({
      code: expectedCode,
    });
  });
});

describe('reads', () => {
  test('runs eight reads at a time', async () => {
    const { homeKit, behavior, readStates } = await loadHome(
      range(20).map((index) => createPlug(`Plug ${index}`)),
    );
    const readValue = jest.spyOn(homeKit, 'readValue');
    behavior.readLatencyMs = 1_000;

    readStates();
    await jest.advanceTimersByTimeAsync(999);

    expect(readValue).toHaveBeenCalledTimes(8);
  });

  test('reads only the characteristics that are displayed', async () => {
    const { homeKit, readStates } = await loadHome([createLight('Lamp', { hue: 10, other: 1 })]);
    const readValue = jest.spyOn(homeKit, 'readValue');

    await settlePromise(readStates());

    expect(readValue.mock.calls).toEqual([
      ['Living Room/Lamp/0/power'],
      ['Living Room/Lamp/0/brightness'],
    ]);
  });

  test('reports a reachable accessory whose read fails as not responding', async () => {
    const { homeKit, changes, readStates } = await loadHome();
    jest.spyOn(homeKit, 'readValue').mockRejectedValue({ code: 'HMErrorDomain:88' });

    await settlePromise(readStates());

    expect(changes).toEqual([createConnectionChange(false)]);
  });

  test('reports an accessory that is flagged unreachable but answers as responding', async () => {
    const { homeKit, changes, readStates } = await loadHome([{ ...plug, isReachable: false }]);
    jest.spyOn(homeKit, 'readValue').mockResolvedValue(true);

    await settlePromise(readStates());

    expect(changes.at(-1)).toEqual(createConnectionChange(true));
  });

  test('discards a read that a write overtook', async () => {
    const { gateway, homeKit, changes, readStates } = await loadHome();
    jest
      .spyOn(homeKit, 'readValue')
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 500, false)));
    readStates();

    await settlePromise(gateway.writeCharacteristic(powerId, true), 1_000);

    expect(changes.filter(({ type }) => type === 'value')).toMatchObject([{ value: true }]);
  });

  test('reads an accessory again when it becomes reachable', async () => {
    const { changes, setReachable, setValue } = await loadHome([{ ...plug, isReachable: false }]);
    setValue(plug, 'power', true);

    setReachable(plug, true);
    await jest.advanceTimersByTimeAsync(100);

    expect(changes.slice(-2)).toMatchObject([{ value: true }, createConnectionChange(true)]);
  });

  test('an unanswered serial number does not affect the status', async () => {
    const { gateway, snapshot, behavior, changes } = await loadHome();
    behavior.readLatencyMs = 60_000;

    await settlePromise(gateway.readIdentities(snapshot), 5_000);

    expect(changes).toEqual([]);
  });

  test('asks for one reload after it first reads a factory name', async () => {
    const service = createService('lock', 'Lock Mechanism', { factoryName: 'Lock Mechanism' });
    const { gateway, snapshot, changes } = await loadHome([createAccessory('Door', [service])]);

    await settlePromise(gateway.readIdentities(snapshot));
    await settlePromise(gateway.readIdentities(snapshot));

    expect(changes.filter(({ type }) => type === 'configuration')).toHaveLength(1);
  });
});
