import { range } from 'es-toolkit';

const STEP_COUNT = 16;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one finger along each `[start, end]` of paths at the same time, and lifts them. */
export async function dragFingers(page, ...paths) {
  const session = await page.context().newCDPSession(page);
  for (const step of range(STEP_COUNT + 1)) {
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / STEP_COUNT,
      y: start.y + ((end.y - start.y) * step) / STEP_COUNT,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
