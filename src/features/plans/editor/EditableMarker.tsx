import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Marker } from '@/domain/plans/types';
import { t } from '@/translations';

import type { MarkerEditor } from './useMarkerEditor';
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
  const target = { markerId: marker.id, endpointId: marker.endpointId };
  const isSelected = editor.selectedMarker === marker;

  function performAction(actionName: string) {
    const action = MOVE_ACTIONS.find(({ name }) => name === actionName);
    if (action)
      editor.placeTarget(target, { x: marker.x + action.offsetX, y: marker.y + action.offsetY });
  }

  return (
    <GestureDetector gesture={editor.createDragGesture(target).minDistance(MIN_DRAG_DISTANCE)}>
      <View collapsable={false} style={isSelected && editor.isDragging && { opacity: 0.25 }}>
        <MarkerButton
          marker={marker}
          isSelected={isSelected}
          aria-selected={isSelected}
          onPress={() => editor.setSelection(target)}
          accessibilityActions={MOVE_ACTIONS.map(({ name }) => ({
            name,
            label: t(`plans.editor.move.${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
        />
      </View>
    </GestureDetector>
  );
}
