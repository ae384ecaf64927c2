import { expect, test } from '@playwright/test';

import { findButton, openApp, openDevice, openTab, pressButtons } from './steps';
import { dragFingers, getCenter } from './touch';

test('swiping a row runs it', async ({ page }) => {
  await openApp(page);
  const start = await getCenter(findButton(page, /^Floor lamp/));

  await dragFingers(page, [start, { ...start, x: start.x - 130 }]);

  await expect(page.getByRole('alert')).toContainText('Floor lamp → On 40%');
});

test('a swipe with a mouse does not open the row', async ({ page }) => {
  await openApp(page);
  const { x, y } = await getCenter(findButton(page, /^Floor lamp/));

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 130, y, { steps: 10 });
  await page.mouse.up();

  await page.getByRole('alert').waitFor();
  await expect(findButton(page, 'Timeline')).toBeVisible();
});

test('a tap on the chart scrolls to that time', async ({ page }) => {
  await openApp(page);

  await page.getByRole('img', { name: /^Daylight/ }).tap({ position: { x: 292, y: 30 } });

  await expect(page.getByText('15:58')).toBeInViewport();
});

test('in a long Timeline, the tapped card is positioned directly below the day header', async ({
  page,
}) => {
  const expectedY = 122;
  await openApp(page, 'home=generated&seed=5');

  await page.getByRole('img', { name: /^Daylight/ }).tap({ position: { x: 54, y: 30 } });

  await expect
    .poll(async () => (await page.getByText('02:50', { exact: true }).boundingBox()).y)
    .toBeCloseTo(expectedY, -1);
});

test('the brightness slider commits where the finger lifts', async ({ page }) => {
  await openApp(page);
  await openDevice(page, 'Floor lamp');
  const slider = page.getByRole('slider');
  const center = await getCenter(slider);

  await dragFingers(page, [{ ...center, x: center.x + 100 }, center]);

  await expect(slider).toHaveAttribute('aria-valuenow', '50');
});

test('the scroll position of Devices survives a visit to Device detail', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Devices');
  const list = page.getByTestId('device-list');
  await list.getByText('Bay blind').hover();
  await page.mouse.wheel(0, 700);
  await expect(findButton(list, /^Back door/)).toBeInViewport();

  await pressButtons(page, /^Back door/, 'Back');

  await expect(findButton(list, /^Back door/)).toBeInViewport();
});
