import { test } from '@playwright/test';

import { openScenario, SCENARIOS } from './scenarios';

const ANIMATION_WAIT_MS = 600;

const WINDOWS = [
  { width: 320, height: 568 },
  { width: 393, height: 852, parameters: 'insets' },
  { width: 820, height: 1180 },
];

for (const { width, height, parameters } of WINDOWS) {
  for (const [name, scenario] of Object.entries(SCENARIOS)) {
    test(`${name} at ${width}`, async ({ page }) => {
      await page.setViewportSize({ width, height });
      await openScenario(page, scenario, parameters);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_WAIT_MS);
        await page.screenshot({ path: `screenshots/${width}-${colorScheme}/${name}.png` });
      }
    });
  }
}
