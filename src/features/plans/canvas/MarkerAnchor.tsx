import type { PropsWithChildren } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { convertToPoint, type Rect } from '@/domain/plans/planGeometry';
import type { Marker } from '@/domain/plans/types';

import { MARKER_SIZE } from '../components/MarkerDot';

/** Keeps children centred on the position of marker, at their own size, while the image moves. */
export function MarkerAnchor({
  marker: { x, y },
  imageRect,
  children,
}: PropsWithChildren<{ marker: Marker; imageRect: SharedValue<Rect> }>) {
  const anchorStyle = useAnimatedStyle(() => {
    const point = convertToPoint({ x, y }, imageRect.get());
    return {
      transform: [
        { translateX: point.x - MARKER_SIZE / 2 },
        { translateY: point.y - MARKER_SIZE / 2 },
      ],
    };
  });
  return (
    <Animated.View className="absolute top-0 left-0" style={anchorStyle}>
      {children}
    </Animated.View>
  );
}
