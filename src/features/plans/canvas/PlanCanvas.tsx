import type { PropsWithChildren } from 'react';
import { PixelRatio, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Point, Rect } from '@/domain/plans/planGeometry';
import type { FloorPlan } from '@/domain/plans/types';

import { useViewport } from './useViewport';
import { PlanPicture } from '../components/PlanPicture';

/** Bounds the memory of the bitmap that iOS rasterizes a drawing into. */
const MAX_RASTER_EDGE_PX = 4096;
const CORNER_RADIUS = 14;

type Props = {
  plan: FloorPlan;
  imageRect: SharedValue<Rect>;
  frame: Rect;
  onTap(point: Point): void;
};

/** Fills its parent with the zoomable plan, which rests in frame. `children` are the markers. */
export function PlanCanvas({ plan, imageRect, frame, onTap, children }: PropsWithChildren<Props>) {
  const { gesture, fittedRect, settledZoom } = useViewport(imageRect, plan, frame, onTap);
  const { width, height } = fittedRect;
  const imageStyle = useAnimatedStyle(() => {
    const rect = imageRect.get();
    return {
      transform: [{ translateX: rect.x }, { translateY: rect.y }, { scale: rect.width / width }],
    };
  });

  // A transform only stretches pixels, so the picture is laid out at its zoomed size and scaled back.
  const layoutScale = Math.min(
    settledZoom,
    MAX_RASTER_EDGE_PX / PixelRatio.get() / Math.max(width, height),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0 overflow-hidden">
        <Animated.View
          testID="plan-picture"
          pointerEvents="none"
          style={[{ width, height, transformOrigin: 'left top' }, imageStyle]}
        >
          <View
            className="overflow-hidden"
            style={{
              width: width * layoutScale,
              height: height * layoutScale,
              borderRadius: CORNER_RADIUS * layoutScale,
              transformOrigin: 'left top',
              transform: [{ scale: 1 / layoutScale }],
            }}
          >
            <PlanPicture source={plan.source} image={plan.image} isZoomable />
          </View>
        </Animated.View>
        {children}
      </View>
    </GestureDetector>
  );
}
