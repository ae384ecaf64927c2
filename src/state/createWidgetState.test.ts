import { delay, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { createHomeState } from './createHomeState';
import { createSettingsState } from './createSettingsState';
import { createWidgetState } from './createWidgetState';
import { createFakeWidgets } from '../../dev/fakeWidgets';
import { createLight } from '../../dev/fixtures/accessories';
import { createHome } from '../../dev/fixtures/homes';
import { createTimeTrigger, switchOn } from '../../dev/fixtures/triggers';
import { createTestServices } from '../../test/createTestServices';
import { createLampTrigger, LAMP } from '../../test/widgets/widgetFixtures';

const LANTERN = createLight('Lantern');
const PRIMARY_HOME = createHome({
  accessories: [LAMP],
  triggers: [createLampTrigger('20:01'), createLampTrigger('22:30')],
});
const COTTAGE = createHome({
  name: 'Cottage',
  isPrimary: false,
  accessories: [LANTERN],
  triggers: [createTimeTrigger('Evening', '21:00', switchOn(LANTERN))],
});

const waitForUpdate = () => jest.advanceTimersByTimeAsync(1000);

function createState(options = {}) {
  const { services, fakeHome } = createTestServices({ homes: [COTTAGE, PRIMARY_HOME], ...options });
  const { system, storage } = services;
  const fakeWidgets = createFakeWidgets();
  const writeTimeline = jest.spyOn(fakeWidgets.service, 'writeTimeline');
  const locale = { store: createStore(() => system.getLocaleSettings()) };
  const settings = createSettingsState(storage);
  const home = createHomeState(services, settings);
  const widget = createWidgetState(
    { widgets: fakeWidgets.service, system },
    { home, settings, locale },
  );
  void home.loadHome();
  const getProps = () => fakeWidgets.getVisibleProps(Date.now());
  return { fakeHome, locale, settings, home, widget, writeTimeline, getProps };
}

async function loadState({ widgetHomeId, ...options } = {}) {
  const state = createState(options);
  state.settings.updateSettings({ widgetHomeId });
  await waitForUpdate();
  return state;
}

afterEach(() => jest.restoreAllMocks());

describe('the widget home', () => {
  it('is the primary home, whichever home is on screen', async () => {
    const { home, widget, getProps } = await loadState();
    void home.selectHome('Cottage');
    await waitForUpdate();
    expect(getProps().homeName).toBe('Maple House');
    expect(widget.store.getState().snapshot.home.id).toBe('Maple House');
  });

  it('follows the setting without a delay', async () => {
    const { settings, getProps } = await loadState();
    settings.updateSettings({ widgetHomeId: 'Cottage' });
    await jest.advanceTimersByTimeAsync(10);
    expect(getProps().rows[0]).toEqual({ time: '21:00', name: 'Lantern', target: 'On' });
  });

  it('falls back to the primary home when it is deleted', async () => {
    const { fakeHome, getProps } = await loadState({ widgetHomeId: 'Cottage' });
    fakeHome.setHomes([PRIMARY_HOME]);
    await waitForUpdate();
    expect(getProps().homeName).toBe('Maple House');
  });

  it('ends at the latest choice when an earlier read finishes last', async () => {
    const { home, settings, getProps } = await loadState();
    const { readSnapshot } = home;
    home.readSnapshot = (homeId) => delay(3000).then(() => readSnapshot(homeId));
    settings.updateSettings({ widgetHomeId: 'Cottage' });
    await waitForUpdate();
    settings.updateSettings({ widgetHomeId: 'Maple House' });
    await jest.advanceTimersByTimeAsync(5000);
    expect(getProps().homeName).toBe('Maple House');
  });
});

describe('the widget timeline', () => {
  it('is written once, and later than the home is published', async () => {
    const { home, writeTimeline } = createState();
    await jest.advanceTimersByTimeAsync(100);
    expect(home.store.getState().status).toBe('ready');
    expect(writeTimeline).not.toHaveBeenCalled();
    await waitForUpdate();
    expect(writeTimeline).toHaveBeenCalledTimes(1);
  });

  it('drops an entry that was due in one minute after two, without another write', async () => {
    const { writeTimeline, getProps } = await loadState();
    expect(getProps().rows[0].time).toBe('20:01');
    await jest.advanceTimersByTimeAsync(120_000);
    expect(getProps().rows[0].time).toBe('22:30');
    expect(writeTimeline).toHaveBeenCalledTimes(1);
  });

  it('is rewritten by a load that finds no change', async () => {
    const { home, getProps } = await loadState();
    jest.setSystemTime(new Date('2027-01-20T09:00Z'));
    void home.loadHome();
    await waitForUpdate();
    expect(getProps().updatedLabel).toBe('Updated 09:00');
  });

  it('drops an automation that is disabled while another home is on screen', async () => {
    const { fakeHome, getProps } = await loadState({ widgetHomeId: 'Cottage' });
    void fakeHome.gateway.setAutomationEnabled('Evening', false);
    await waitForUpdate();
    expect(getProps().message.kind).toBe('empty');
  });

  it('follows the location of a home that is not on screen', async () => {
    const { home, getProps } = await loadState({ widgetHomeId: 'Cottage' });
    void home.changeLocation('Cottage', { timeZone: 'America/New_York' });
    await waitForUpdate();
    expect(getProps().timeZoneLabel).toBe('New York time');
  });

  it('follows the locale and keeps the time at which the home was read', async () => {
    const { locale, getProps } = await loadState();
    jest.setSystemTime(new Date('2027-01-08T21:00Z'));
    locale.store.setState({ uses24HourClock: false });
    await waitForUpdate();
    expect(getProps().updatedLabel).toBe('Updated 8:00 pm');
  });
});

describe('without a home', () => {
  it('writes empty props before access is requested', async () => {
    const { writeTimeline } = await loadState({ isFirstLaunch: true });
    expect(writeTimeline).toHaveBeenCalledWith([{ timestampMs: expect.any(Number), props: {} }]);
  });

  it.each(['denied', 'restricted'])('clears the data when access is %s', async (authorization) => {
    const { fakeHome, widget, writeTimeline } = await loadState();
    fakeHome.setAuthorization(authorization);
    await waitForUpdate();
    const props = { message: expect.objectContaining({ kind: 'noAccess' }) };
    expect(writeTimeline).toHaveBeenLastCalledWith([{ timestampMs: expect.any(Number), props }]);
    expect(widget.store.getState().snapshot).toBeUndefined();
  });

  it('says so when the last home is deleted', async () => {
    const { fakeHome, getProps } = await loadState();
    fakeHome.setHomes([]);
    await waitForUpdate();
    expect(getProps().message.kind).toBe('noHomes');
  });
});

describe('after a failure', () => {
  it.each(['Maple House', 'Cottage'])('keeps the data if %s cannot be read', async (failingId) => {
    const { fakeHome, home, widget, writeTimeline } = await loadState({ widgetHomeId: 'Cottage' });
    const { readHome } = fakeHome.homeKit;
    fakeHome.homeKit.readHome = (id) =>
      id === failingId ? Promise.reject(new Error('Read failed')) : readHome(id);
    void home.loadHome();
    await waitForUpdate();
    expect(writeTimeline).toHaveBeenCalledTimes(1);
    expect(widget.store.getState().snapshot.home.id).toBe('Cottage');
  });

  it('logs a failed write and retries at the next load', async () => {
    const logWarning = jest.spyOn(console, 'warn').mockImplementation(noop);
    const { home, writeTimeline, getProps } = createState();
    writeTimeline.mockImplementationOnce(() => {
      throw new Error('Write failed');
    });
    await waitForUpdate();
    expect(logWarning).toHaveBeenCalledTimes(1);
    void home.loadHome();
    await waitForUpdate();
    expect(getProps().homeName).toBe('Maple House');
  });
});
