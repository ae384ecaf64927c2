import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Point, Rect } from '@/domain/plans/planGeometry';

export const SIDE_LIST_WIDTH = 88;
const SIDE_LIST_GAP = 8;

export type PlanLayout = ReturnType<typeof usePlanLayout>;

function getRect({ nativeEvent: { layout } }: LayoutChangeEvent): Rect {
  return { x: layout.x, y: layout.y, width: layout.width, height: layout.height };
}

/** Measures the root view of a plan, and the content area between its header and bottom bar. */
export function usePlanLayout(hasSideList: boolean) {
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  const [contentArea, setContentArea] = useState<Rect>();
  const frame = useMemo(
    () =>
      contentArea &&
      (hasSideList
        ? { ...contentArea, width: contentArea.width - SIDE_LIST_WIDTH - SIDE_LIST_GAP }
        : contentArea),
    [contentArea, hasSideList],
  );

  return {
    /** The position of the root view in the window. */
    origin,
    /** The part of the root view that nothing covers. */
    frame,
    measureRoot: (event: LayoutChangeEvent) => setOrigin(getRect(event)),
    measureContentArea(event: LayoutChangeEvent) {
      // A screen that is covered by another can report an empty layout.
      if (event.nativeEvent.layout.height > 0) setContentArea(getRect(event));
    },
  };
}
