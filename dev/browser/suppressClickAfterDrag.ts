const MAX_CLICK_DISTANCE = 10;

/** A finger that drags presses nothing, but a mouse that drags still clicks when it is released. */
export function suppressClickAfterDrag() {
  let isDrag = false;
  let start = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), true);
  window.addEventListener(
    'pointerup',
    ({ x, y }) => (isDrag = Math.hypot(x - start.x, y - start.y) > MAX_CLICK_DISTANCE),
    true,
  );
  // A click from the keyboard has a `detail` of 0.
  window.addEventListener(
    'click',
    (event) => isDrag && event.detail > 0 && event.stopPropagation(),
    true,
  );
}
