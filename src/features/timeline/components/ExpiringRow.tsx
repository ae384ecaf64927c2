import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, MOTION_TIMING } from '@/components/ui/motion';
import { useAppState, useNowMs } from '@/state/hooks';

/** Collapses just before timestampMs, when the Timeline removes the row. */
export function ExpiringRow({ timestampMs, children }: PropsWithChildren<{ timestampMs: number }>) {
  const { system } = useAppState();
  const nowMs = useNowMs();
  const fullHeight = useSharedValue(0);
  const collapsedFraction = useSharedValue(0);

  // nowMs changes on foreground, which replaces a timer that the background has delayed.
  useEffect(() => {
    const delayMs = timestampMs - MOTION_DURATION_MS - system.getNowMs();
    const timerId = setTimeout(() => collapsedFraction.set(withTiming(1, MOTION_TIMING)), delayMs);
    return () => clearTimeout(timerId);
  }, [collapsedFraction, nowMs, system, timestampMs]);

  const collapseStyle = useAnimatedStyle(() => ({
    marginTop: -collapsedFraction.get() * fullHeight.get(),
    opacity: 1 - collapsedFraction.get(),
  }));

  return (
    <View className="overflow-hidden">
      <Animated.View
        style={collapseStyle}
        onLayout={({ nativeEvent }) => fullHeight.set(nativeEvent.layout.height)}
      >
        {children}
      </Animated.View>
    </View>
  );
}
