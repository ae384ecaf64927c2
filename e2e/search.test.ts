import { expect, test } from '@playwright/test';

import { openApp, openTab } from './steps';

test('a keystroke just after new results raises no error on a slow device', async ({
  page,
  context,
}) => {
  const errors = [];
  page.on('pageerror', ({ message }) => errors.push(message));
  await openApp(page, 'home=generated');
  await openTab(page, 'Devices');
  await page.getByRole('searchbox').focus();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  // The rows of one result report their sizes while the next, empty result renders.
  for (const letter of 'lpd') {
    await page.keyboard.press(letter);
    await page.waitForFunction(() => document.querySelector('[data-testid=search-match]'));
    await page.keyboard.press('z');
    await expect(page.getByText('No match')).toBeVisible();
    await page.getByRole('searchbox').clear();
  }

  expect(errors).toEqual([]);
});
