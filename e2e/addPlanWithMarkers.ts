import { expect } from '@playwright/test';
import { range } from 'es-toolkit';

import { addSamplePlan, findButton, pressButtons } from './steps';

/** Adds a plan with markerCount markers at its centre, and returns to the list of plans. */
export async function addPlanWithMarkers(page, markerCount) {
  await addSamplePlan(page);
  for (const index of range(markerCount)) {
    await page.locator('[aria-label^="Place "]').first().dispatchEvent('click');
    await findButton(page, 'Place in the centre').dispatchEvent('click');
    await expect(page.locator('button > [data-testid^=marker-]')).toHaveCount(index + 1);
    await expect(page.locator('[aria-label^="Place "][aria-selected=true]')).toHaveCount(0);
  }
  await pressButtons(page, 'Back');
}
