import { expect, test } from '@playwright/test';

import { findButton, pressButtons } from './steps';

test('the desktop preview leads from the gate to Run now', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?now=2027-01-08T22:45Z');
  const app = page.frameLocator('iframe');

  await pressButtons(app, 'Continue', 'Run now: Floor lamp, Off');

  await expect(findButton(app, /^Floor lamp/)).toContainText('off now');
});

test('the desktop preview centres the app at phone size', async ({ page }) => {
  await page.setViewportSize({ width: 1293, height: 900 });

  await page.goto('/');

  expect(await page.locator('iframe').boundingBox()).toEqual({
    x: 450,
    y: 24,
    width: 393,
    height: 852,
  });
});

test('the control panel changes the running app', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?skipGate');
  const app = page.frameLocator('iframe');
  await findButton(app, 'Timeline').waitFor();

  await page.getByLabel('Fairy lights unreachable').check();

  await expect(app.getByText('1 device not responding')).toBeVisible();
});
