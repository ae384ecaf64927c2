import { useLayoutEffect, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { MOTION_TIMING } from '@/components/ui/motion';
import { fitRect, panRect, type Point, type Rect, zoomRect } from '@/domain/plans/planGeometry';
import type { Size } from '@/domain/plans/types';

const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_DELAY_MS = 220;
const MAX_TAP_DISTANCE = 16;
/** A double tap zooms out if the zoom is above this, and in otherwise. */
const ZOOM_OUT_THRESHOLD = 1.1;

/**
 * Returns the gesture that moves imageRect on the UI thread. `settledZoom` changes only when a zoom
 * gesture ends, so no frame causes a render.
 */
export function useViewport(
  imageRect: SharedValue<Rect>,
  { width, height }: Size,
  frame: Rect,
  onTap: (point: Point) => void,
) {
  const [settledZoom, setSettledZoom] = useState(1);
  // onTap changes with each edit, which would otherwise configure all four gestures again.
  const handleTap = useLatestCallback(onTap);
  const fittedRect = fitRect({ width, height }, frame);

  // A plan that is not zoomed follows its frame; a zoomed one keeps its size and stays in bounds.
  const previousFittedWidth = useRef(Infinity);
  useLayoutEffect(() => {
    const newFittedRect = fitRect({ width, height }, frame);
    const currentRect = imageRect.get();
    const isZoomed = currentRect.width > previousFittedWidth.current * ZOOM_OUT_THRESHOLD;
    imageRect.set(isZoomed ? zoomRect(currentRect, 1, currentRect, frame) : newFittedRect);
    previousFittedWidth.current = newFittedRect.width;
  }, [imageRect, width, height, frame]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      imageRect.set(zoomRect(imageRect.get(), scaleChange, { x: focalX, y: focalY }, frame)),
    )
    .onEnd(() => scheduleOnRN(setSettledZoom, imageRect.get().width / fittedRect.width));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      imageRect.set(panRect(imageRect.get(), { x: changeX, y: changeY }, frame)),
    );

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .onEnd(({ x, y }) => {
      const isZoomed = imageRect.get().width > fittedRect.width * ZOOM_OUT_THRESHOLD;
      const targetRect = isZoomed
        ? fittedRect
        : zoomRect(imageRect.get(), DOUBLE_TAP_ZOOM, { x, y }, frame);
      imageRect.set(withTiming(targetRect, MOTION_TIMING));
      scheduleOnRN(setSettledZoom, targetRect.width / fittedRect.width);
    });

  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => scheduleOnRN(handleTap, { x, y }));

  const gesture = Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap));
  return { gesture, fittedRect, settledZoom };
}
