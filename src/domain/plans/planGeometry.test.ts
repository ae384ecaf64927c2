import { convertToPoint, convertToPosition, fitRect, panRect, zoomRect } from './planGeometry';

const FRAME = { x: 0, y: 0, width: 400, height: 400 };

test.each([
  [390, 700, { x: 97.5, y: 398.75 }],
  [700, 390, { x: 175, y: 282.5 }],
])('places a marker on an image that is fitted into %d × %d', (width, height, expectedPoint) => {
  const imageRect = fitRect({ width: 2000, height: 1000 }, { x: 0, y: 0, width, height });

  expect(convertToPoint({ x: 0.25, y: 0.75 }, imageRect)).toEqual(expectedPoint);
});

test('zooming keeps the position under the focal point', () => {
  const focalPoint = { x: 100, y: 300 };

  expect(convertToPosition(focalPoint, zoomRect(FRAME, 3, focalPoint, FRAME))).toEqual({
    x: 0.25,
    y: 0.75,
  });
});

test.each([
  [0.1, 400],
  [99, 2000],
])('a zoom factor of %d is limited to a width of %d', (factor, expectedWidth) => {
  expect(zoomRect(FRAME, factor, { x: 0, y: 0 }, FRAME).width).toBe(expectedWidth);
});

test('panning stops where a corner of the image reaches the frame', () => {
  const imageRect = { x: -100, y: -100, width: 800, height: 800 };

  expect(panRect(imageRect, { x: 999, y: -999 }, FRAME)).toMatchObject({ x: 0, y: -400 });
});
