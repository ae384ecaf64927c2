import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  containsPoint,
  convertToPoint,
  convertToPosition,
  type Point,
  type Rect,
} from '@/domain/plans/planGeometry';
import type { FloorPlan, Marker, Position } from '@/domain/plans/types';
import { useAppState } from '@/state/hooks';

import type { PlanLayout } from '../canvas/usePlanLayout';
import { MARKER_SIZE } from '../components/MarkerDot';
import { useReportFailure } from '../useReportFailure';

/** A marker, or a device of the side list that has none yet. */
type EditTarget = { marker?: Marker; endpointId?: string };

type Dependencies = {
  plan: FloorPlan;
  imageRect: SharedValue<Rect>;
  layout: PlanLayout;
  requestRemoval(marker: Marker): void;
};

export type MarkerEditor = ReturnType<typeof useMarkerEditor>;

/** Places, moves and removes markers, by drag and drop or by selecting and then tapping the plan. */
export function useMarkerEditor({
  plan,
  imageRect,
  layout: { origin, frame },
  requestRemoval,
}: Dependencies) {
  const { plans, system } = useAppState();
  const reportFailure = useReportFailure();
  const [selection, setSelection] = useState<{ markerId?: string; endpointId?: string }>();
  const [isDragging, setIsDragging] = useState(false);
  const dragPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const selectedMarker = plan.markers.find(({ id }) => id === selection?.markerId);

  function selectTarget({ marker, endpointId }: EditTarget) {
    setSelection({ markerId: marker?.id, endpointId });
  }

  function clearSelection() {
    setSelection(undefined);
  }

  function placeTarget({ marker, endpointId = '' }: EditTarget, position: Position) {
    system.playHaptic('selection');
    if (marker) return reportFailure(plans.moveMarker(marker.id, position));
    const result = plans.placeMarker(plan.id, endpointId, position);
    if (result.failure) reportFailure(result);
    else setSelection({ markerId: result.markerId, endpointId });
  }

  function placeSelection(position: Position) {
    placeTarget({ marker: selectedMarker, endpointId: selection?.endpointId }, position);
  }

  function removeMarker(marker: Marker) {
    clearSelection();
    requestRemoval(marker);
  }

  /** A tap on a marker selects that marker instead, and a tap beside the plan clears the selection. */
  function placeSelectionAt(point: Point) {
    const rect = imageRect.get();
    const isOnMarker = plan.markers
      .map((marker) => convertToPoint(marker, rect))
      .some(
        ({ x, y }) => Math.max(Math.abs(x - point.x), Math.abs(y - point.y)) <= MARKER_SIZE / 2,
      );
    if (!selection || isOnMarker) return;
    if (containsPoint(rect, point)) placeSelection(convertToPosition(point, rect));
    else clearSelection();
  }

  function startDrag(target: EditTarget) {
    Keyboard.dismiss();
    selectTarget(target);
    setIsDragging(true);
  }

  /** A drop on the side list changes nothing. A marker that is dropped beside the plan goes to its edge. */
  function dropTarget(target: EditTarget, point: Point) {
    const { marker } = target;
    const rect = imageRect.get();
    if (!frame) return;
    if (point.y > frame.y + frame.height) {
      if (marker) removeMarker(marker);
    } else if (point.x <= frame.x + frame.width && (marker || containsPoint(rect, point))) {
      placeTarget(target, convertToPosition(point, rect));
    }
  }

  function createDragGesture(target: EditTarget) {
    return Gesture.Pan()
      .maxPointers(1)
      .onStart(({ absoluteX, absoluteY }) => {
        dragPoint.set({ x: absoluteX - origin.x, y: absoluteY - origin.y });
        scheduleOnRN(startDrag, target);
      })
      .onUpdate(({ absoluteX, absoluteY }) =>
        dragPoint.set({ x: absoluteX - origin.x, y: absoluteY - origin.y }),
      )
      .onEnd((_event, isReleased) => {
        if (isReleased) scheduleOnRN(dropTarget, target, dragPoint.get());
        scheduleOnRN(setIsDragging, false);
      });
  }

  return {
    imageRect,
    selection,
    selectedMarker,
    selectTarget,
    clearSelection,
    isDragging,
    dragPoint,
    createDragGesture,
    placeTarget,
    placeSelection,
    placeSelectionAt,
    removeMarker,
  };
}
