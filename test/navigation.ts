import { advanceTime, pressButton, renderApp } from './renderApp';

export async function renderTab(tabName, options) {
  const standIns = await renderApp(options);
  await pressButton(tabName);
  return standIns;
}

/** Renders the app and opens Device detail for accessory, from the Devices tab. */
export async function renderDeviceDetail(accessory, options) {
  const standIns = await renderTab('Devices', { accessories: [accessory], ...options });
  await pressButton(new RegExp(accessory.name));
  return standIns;
}

/** Each of the three tabs behind the Timeline mounts on a timer that the previous one starts. */
export async function waitForPreloadedTabs() {
  await advanceTime(1_000);
  await advanceTime(1_000);
  await advanceTime(1_000);
}
