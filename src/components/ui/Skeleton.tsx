import { range } from 'es-toolkit';
import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { t } from '@/translations';

import { Card } from './Card';

const PULSE_DURATION_MS = 900;

/** Pulses the placeholder shapes in children. */
export function Skeleton({ children }: PropsWithChildren) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.7, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonCard({ rowCount }: { rowCount: number }) {
  return (
    <Card className="gap-[22px] p-3.5">
      {range(rowCount).map((index) => (
        <View key={index} className="flex-row items-center gap-3">
          <View className="size-10 rounded-full bg-track" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/4 rounded-full bg-track" />
            <View className="h-3 w-1/2 rounded-full bg-track" />
          </View>
          <View className="h-[34px] w-[76px] rounded-full bg-track" />
        </View>
      ))}
    </Card>
  );
}
