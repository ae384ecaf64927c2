import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, type IconName } from './Icon';
import { MOTION_TIMING } from './motion';
import { Text } from './Text';

const ACTIVATION_DISTANCE = 14;
const COMMIT_DISTANCE = 88;
const MAX_DISTANCE = 140;

type Props = { label: string; icon: IconName; testID: string; onSwipe(): void };

/**
 * Calls onSwipe when a row is released after a long enough drag to the left. The row always slides
 * back, so a recycled list cell never inherits an open state.
 */
export function SwipeAction({ label, icon, testID, onSwipe, children }: PropsWithChildren<Props>) {
  const [isRevealed, setIsRevealed] = useState(false);
  const distance = useSharedValue(0);

  const pan = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsRevealed, true))
    .onUpdate(({ translationX }) => distance.set(clamp(-translationX, 0, MAX_DISTANCE)))
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && -translationX >= COMMIT_DISTANCE) scheduleOnRN(onSwipe);
      distance.set(
        withTiming(0, MOTION_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsRevealed, false);
        }),
      );
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isRevealed && (
          <View className="absolute inset-0 items-end justify-center bg-accent">
            <View className="items-center" style={{ width: COMMIT_DISTANCE }}>
              <Icon name={icon} color="accent-ink" />
              <Text size="chip" weight="semibold" color="accent-ink">
                {label}
              </Text>
            </View>
          </View>
        )}
        <Animated.View className="bg-card" style={rowStyle}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
