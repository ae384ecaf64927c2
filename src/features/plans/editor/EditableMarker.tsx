import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Marker } from '@/domain/plans/types';
import { t } from '@/translations';

import type { MarkerEditor } from './useMarkerEditor';
import { MarkerAnchor } from '../canvas/MarkerAnchor';
import { MarkerButton } from '../canvas/MarkerButton';

/** Shorter than the canvas's own threshold, so that a drag on a marker moves the marker. */
const MIN_DRAG_DISTANCE = 4;

/** VoiceOver actions, each of which moves the marker by a fraction of the plan. */
const MOVE_ACTIONS = [
  { name: 'left', offsetX: -0.05, offsetY: 0 },
  { name: 'right', offsetX: 0.05, offsetY: 0 },
  { name: 'up', offsetX: 0, offsetY: -0.05 },
  { name: 'down', offsetX: 0, offsetY: 0.05 },
] as const;

export function EditableMarker({ marker, editor }: { marker: Marker; editor: MarkerEditor }) {
  const { selectedMarker, isDragging, selectTarget, createDragGesture, placeTarget } = editor;
  const target = { marker, endpointId: marker.endpointId };
  const drag = createDragGesture(target).minDistance(MIN_DRAG_DISTANCE);
  const isSelected = selectedMarker === marker;

  function performAction(actionName: string) {
    const action = MOVE_ACTIONS.find(({ name }) => name === actionName);
    if (action) placeTarget(target, { x: marker.x + action.offsetX, y: marker.y + action.offsetY });
  }

  return (
    <MarkerAnchor marker={marker} imageRect={editor.imageRect}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={isSelected && isDragging && { opacity: 0.25 }}>
          <MarkerButton
            marker={marker}
            isSelected={isSelected}
            aria-selected={isSelected}
            onPress={() => selectTarget(target)}
            accessibilityActions={MOVE_ACTIONS.map(({ name }) => ({
              name,
              label: t(`plans.editor.move.${name}`),
            }))}
            onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
          />
        </View>
      </GestureDetector>
    </MarkerAnchor>
  );
}
