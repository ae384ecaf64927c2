import type { Position, Size } from './types';

// Gesture callbacks run these functions on the UI thread, so each is a worklet, and each is declared
// before the worklets that call it.

const MAX_ZOOM = 5;

export type Point = { x: number; y: number };
export type Rect = Point & Size;

/** Returns the largest rectangle with the proportions of size that is centred in frame. */
export function fitRect(size: Size, frame: Rect): Rect {
  'worklet';
  const scale = Math.min(frame.width / size.width, frame.height / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    x: frame.x + (frame.width - width) / 2,
    y: frame.y + (frame.height - height) / 2,
    width,
    height,
  };
}

export function convertToPoint(position: Position, imageRect: Rect): Point {
  'worklet';
  return {
    x: imageRect.x + position.x * imageRect.width,
    y: imageRect.y + position.y * imageRect.height,
  };
}

export function convertToPosition(point: Point, imageRect: Rect): Position {
  'worklet';
  return {
    x: (point.x - imageRect.x) / imageRect.width,
    y: (point.y - imageRect.y) / imageRect.height,
  };
}

export function containsPoint(rect: Rect, point: Point): boolean {
  'worklet';
  const { x, y } = convertToPosition(point, rect);
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** Centres a side that is shorter than the frame's, and lets a longer one leave no gap. */
function constrainStart(start: number, length: number, frameStart: number, frameLength: number) {
  'worklet';
  const freeLength = frameLength - length;
  return freeLength >= 0
    ? frameStart + freeLength / 2
    : Math.min(frameStart, Math.max(frameStart + freeLength, start));
}

export function panRect({ x, y, width, height }: Rect, offset: Point, frame: Rect): Rect {
  'worklet';
  return {
    x: constrainStart(x + offset.x, width, frame.x, frame.width),
    y: constrainStart(y + offset.y, height, frame.y, frame.height),
    width,
    height,
  };
}

/** Scales imageRect by factor, within the zoom limits, so that the image stays put under focalPoint. */
export function zoomRect(imageRect: Rect, factor: number, focalPoint: Point, frame: Rect): Rect {
  'worklet';
  const minFactor = fitRect(imageRect, frame).width / imageRect.width;
  const scale = Math.min(minFactor * MAX_ZOOM, Math.max(minFactor, factor));
  const offset = {
    x: (focalPoint.x - imageRect.x) * (1 - scale),
    y: (focalPoint.y - imageRect.y) * (1 - scale),
  };
  return panRect(
    { ...imageRect, width: imageRect.width * scale, height: imageRect.height * scale },
    offset,
    frame,
  );
}
