import { expect, test } from '@playwright/test';

import { addPlanWithMarkers } from './addPlanWithMarkers';
import {
  addSamplePlan,
  chooseFile,
  findButton,
  openApp,
  openTab,
  placeMarker,
  pressButtons,
} from './steps';
import { dragFingers, getCenter } from './touch';

const MAX_POSITION_ERROR = 0.01;

async function convertToPosition(page, point) {
  const { x, y, width, height } = await page.getByTestId('plan-picture').boundingBox();
  return { x: (point.x - x) / width, y: (point.y - y) / height };
}

function expectMarkerAt(page, expectedPosition) {
  return expect
    .poll(async () => {
      const { x, y } = await convertToPosition(
        page,
        await getCenter(findButton(page, /^Floor lamp, /)),
      );
      return Math.hypot(x - expectedPosition.x, y - expectedPosition.y);
    })
    .toBeLessThan(MAX_POSITION_ERROR);
}

function pinchOpen(page) {
  return dragFingers(
    page,
    [
      { x: 120, y: 420 },
      { x: 30, y: 420 },
    ],
    [
      { x: 180, y: 420 },
      { x: 270, y: 420 },
    ],
  );
}

function panPlan(page) {
  return dragFingers(page, [
    { x: 200, y: 500 },
    { x: 120, y: 440 },
  ]);
}

async function getPictureBox(page) {
  return page.getByTestId('plan-picture').boundingBox();
}

test.describe('on a sample plan', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, 'insets');
    await addSamplePlan(page);
  });

  test('a marker dropped while zoomed and panned is under the finger, also after a reload', async ({
    page,
  }) => {
    await pinchOpen(page);
    await panPlan(page);
    expect((await getPictureBox(page)).width).toBeGreaterThan(500);
    const tile = await getCenter(findButton(page, 'Place Floor lamp'));
    const finger = { x: 90, y: tile.y + 120 };
    const expectedPosition = await convertToPosition(page, finger);

    await dragFingers(page, [tile, finger]);
    await expectMarkerAt(page, expectedPosition);

    await page.reload();
    await openTab(page, 'Plans');
    await pressButtons(page, /^Ground floor/);
    await expectMarkerAt(page, expectedPosition);
  });

  test('a marker keeps its size when the plan zooms', async ({ page }) => {
    await placeMarker(page, 'Floor lamp', 0.5, 0.7);

    await pinchOpen(page);

    expect((await findButton(page, /^Floor lamp, /).boundingBox()).width).toBeCloseTo(44);
  });

  test('dragging a marker moves it', async ({ page }) => {
    await placeMarker(page, 'Floor lamp', 0.2, 0.2);
    const finger = { x: 200, y: 520 };

    await dragFingers(page, [await getCenter(findButton(page, /^Floor lamp, /)), finger]);

    await expectMarkerAt(page, await convertToPosition(page, finger));
  });

  test('dropping a marker on the bottom bar removes it', async ({ page }) => {
    await placeMarker(page, 'Floor lamp', 0.5, 0.5);

    await dragFingers(page, [
      await getCenter(findButton(page, /^Floor lamp, /)),
      { x: 190, y: 775 },
    ]);

    await expect(findButton(page, 'Place Floor lamp')).toBeVisible();
  });

  test('a double tap zooms in', async ({ page }) => {
    const { width } = await getPictureBox(page);

    await page.mouse.dblclick(150, 450);

    await expect.poll(async () => (await getPictureBox(page)).width / width).toBeCloseTo(2.5);
  });
});

test('a plan with 100 markers pans without a React render', async ({ page }) => {
  await page.addInitScript(() => {
    globalThis.commitCount = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (globalThis.commitCount += 1),
    };
  });
  await openApp(page, 'home=generated&size=200');
  await addPlanWithMarkers(page, 100);
  await pressButtons(page, /^Ground floor/);
  await expect(page.getByRole('button', { name: /, (on now|off now|locked)/ })).toHaveCount(100);
  await pinchOpen(page);
  await page.waitForTimeout(1_000);
  const { x } = await getPictureBox(page);
  const initialCommitCount = await page.evaluate(() => commitCount);
  expect(initialCommitCount).toBeGreaterThan(0);

  await panPlan(page);

  expect((await getPictureBox(page)).x).toBeLessThan(x - 40);
  expect(await page.evaluate(() => commitCount)).toBe(initialCommitCount);
});

test('the first page of a PDF becomes a 4096 px plan', async ({ page, context }) => {
  const pdfPage = await context.newPage();
  await pdfPage.setContent('<h1>Ground floor</h1>');
  const buffer = await pdfPage.pdf({ format: 'A4' });
  await pdfPage.close();
  await openApp(page);

  await chooseFile(page, /^Choose a PDF/, {
    name: 'plan.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await pressButtons(page, 'Save plan');

  await expect(page.getByTestId('plan-picture').locator('img')).toHaveJSProperty(
    'naturalHeight',
    4096,
  );
});
