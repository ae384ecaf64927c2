import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { findEndpoint } from '@/domain/home/getHomeIndex';
import { useSnapshot } from '@/state/hooks';

import type { MarkerEditor } from './useMarkerEditor';
import { EndpointMarkerDot, MARKER_SIZE } from '../components/MarkerDot';

/** Large enough to show around a fingertip. */
const DRAG_SCALE = 1.7;

/** Follows the finger above everything else, including the side list. */
export function DraggedMarker({
  editor: { selection, isDragging, dragPoint },
}: {
  editor: MarkerEditor;
}) {
  const snapshot = useSnapshot();
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: dragPoint.get().x - MARKER_SIZE / 2 },
      { translateY: dragPoint.get().y - MARKER_SIZE / 2 },
      { scale: DRAG_SCALE },
    ],
  }));
  return (
    <Animated.View pointerEvents="none" className="absolute top-0 left-0" style={dragStyle}>
      {isDragging && <EndpointMarkerDot endpoint={findEndpoint(snapshot, selection?.endpointId)} />}
    </Animated.View>
  );
}
