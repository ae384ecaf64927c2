import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { MOTION_TIMING } from './motion';
import type { ColorName } from './palette';
import { Text } from './Text';

const ACTIVATION_DISTANCE = 6;
/** Below this, the handle would overlap the label. */
const MIN_HANDLE_PERCENT = 40;

type Props = {
  accessibilityLabel: string;
  icon: IconName;
  percent: number;
  /** The change per VoiceOver swipe. */
  step: number;
  formatLabel(percent: number): string;
  /** Called once per gesture, on release. */
  onCommit(percent: number): void;
};

function getPercent(x: number, width: number): number {
  'worklet';
  return clamp(Math.round((x / width) * 100), 0, 100);
}

export function Slider({ accessibilityLabel, icon, percent, step, formatLabel, onCommit }: Props) {
  const [width, setWidth] = useState(0);
  const [draggedPercent, setDraggedPercent] = useState<number>();
  const fingerPercent = useSharedValue(0);
  const isDragging = draggedPercent !== undefined;

  function commitPercent(newPercent: number) {
    onCommit(newPercent);
    setDraggedPercent(undefined);
  }

  const pan = Gesture.Pan()
    .withTestId(`slider:${accessibilityLabel}`)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => {
      fingerPercent.set(getPercent(x, width));
      scheduleOnRN(setDraggedPercent, getPercent(x, width));
    })
    .onEnd(({ x }, isReleased) => {
      if (isReleased) scheduleOnRN(commitPercent, getPercent(x, width));
      else scheduleOnRN(setDraggedPercent, undefined);
    });
  const tap = Gesture.Tap()
    .maxDistance(ACTIVATION_DISTANCE)
    .onEnd(({ x }) => scheduleOnRN(commitPercent, getPercent(x, width)));

  const fillStyle = useAnimatedStyle(() => ({
    width: isDragging
      ? (fingerPercent.get() * width) / 100
      : withTiming((percent * width) / 100, MOTION_TIMING),
  }));

  // The label is drawn on the track and again inside the fill, so that it is legible on both.
  function renderLabel(color: ColorName) {
    return (
      <View aria-hidden className="absolute inset-y-0 left-4 w-40 flex-row items-center gap-2">
        <Icon name={icon} color={color} />
        <Text weight="semibold" color={color} hasTabularFigures>
          {formatLabel(draggedPercent ?? percent)}
        </Text>
      </View>
    );
  }

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        accessibilityRole="adjustable"
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onCommit(clamp(percent + (actionName === 'increment' ? 1 : -1) * step, 0, 100))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="h-14 overflow-hidden rounded-[18px] bg-fill"
      >
        {renderLabel('muted')}
        <Animated.View
          className="h-full justify-center overflow-hidden rounded-[18px]"
          style={fillStyle}
        >
          <GradientFill colors={['lamp-light', 'lamp']} direction="horizontal" />
          {renderLabel('accent-ink')}
          {(draggedPercent ?? percent) >= MIN_HANDLE_PERCENT && (
            <View className="absolute right-2.5 h-6 w-1 rounded-full bg-lamp-ink opacity-40" />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
