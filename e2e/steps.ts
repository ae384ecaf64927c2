import { expect } from '@playwright/test';

/** Opens the preview on Friday at 20:00. parameters are those of `dev/devOptions.ts`. */
export async function openApp(page, parameters = '', { showsGate = false } = {}) {
  await page.goto(
    `/?fullWindow&now=2027-01-08T20:00Z&${showsGate ? '' : 'skipGate&'}${parameters}`,
  );
}

/** A string matches the whole name. Of several matches, such as a daily row, this is the first. */
export function findButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first();
}

export async function pressButtons(page, ...names) {
  for (const name of names) await findButton(page, name).click();
}

export function openTab(page, name) {
  return findButton(page, name).click();
}

export async function searchDevices(page, query) {
  await openTab(page, 'Devices');
  await page.getByRole('searchbox').fill(query);
}

export async function openDevice(page, name) {
  await searchDevices(page, name);
  await expect(page.getByTestId('search-match').first()).toBeVisible();
  await pressButtons(page, new RegExp(`^${name}`));
}

/** Adds a sample plan, which opens in edit mode. */
export async function addSamplePlan(page, sourceName = /^Sample house/) {
  await openTab(page, 'Plans');
  await pressButtons(page, 'Add plan', sourceName, 'Save plan');
  await expect(page.getByTestId('plan-picture')).toBeVisible();
}

/** Places the device with name at fractions x and y of the plan, by tapping. */
export async function placeMarker(page, name, x, y) {
  await page.getByRole('searchbox').fill(name);
  await pressButtons(page, `Place ${name}`);
  const box = await page.getByTestId('plan-picture').boundingBox();
  await page.touchscreen.tap(box.x + box.width * x, box.y + box.height * y);
  await expect(findButton(page, new RegExp(`^${name}, `))).toBeVisible();
  await page.getByRole('searchbox').clear();
}

export async function chooseFile(page, sourceName, file) {
  await openTab(page, 'Plans');
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Add plan', sourceName);
  await (await pendingChooser).setFiles(file);
}
