import { expect, test } from '@playwright/test';

import { openScenario, SCENARIOS } from './scenarios';

const MIN_TARGET_SIZE = 44;
const BUNDLED_FILE_PATTERN = /^(blob:|data:|http:\/\/localhost:\d+\/(\?|_expo\/|assets\/|favicon))/;

test.use({ viewport: { width: 320, height: 568 } });

function findSmallControls(page) {
  const [first, ...others] = ['button', 'switch', 'radio'].map((role) => page.getByRole(role));
  return others
    .reduce((union, locator) => union.or(locator), first)
    .evaluateAll(
      (elements, minSize) =>
        elements
          // A closing sheet can unmount after the locator resolves, and then measures 0.
          .filter(({ isConnected }) => isConnected)
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    );
}

/** The filter chips are exempt, because they scroll sideways. */
function findOverflowingTexts(page) {
  return page
    .locator('[dir=auto]:not([role=radiogroup] *)')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.getBoundingClientRect().right > innerWidth)
        .map(({ textContent }) => textContent),
    );
}

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`${name} meets the baseline on the smallest phone`, async ({ page }) => {
    const networkRequests = [];
    const errors = [];
    page.on(
      'request',
      (request) => BUNDLED_FILE_PATTERN.test(request.url()) || networkRequests.push(request.url()),
    );
    page.on('websocket', (socket) => networkRequests.push(socket.url()));
    page.on('pageerror', ({ message }) => errors.push(message));

    await openScenario(page, scenario);

    expect({
      networkRequests,
      errors,
      smallControls: await findSmallControls(page),
      overflowingTexts: await findOverflowingTexts(page),
    }).toEqual({ networkRequests: [], errors: [], smallControls: [], overflowingTexts: [] });
  });
}
