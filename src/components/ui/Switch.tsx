import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { BACKGROUND_TRANSITION, MOTION_TIMING } from './motion';
import { usePalette } from './palette';

const THUMB_TRAVEL = 20;

type Props = {
  accessibilityLabel: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
};

export function Switch({ accessibilityLabel, isOn, isDisabled = false, onChange }: Props) {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, MOTION_TIMING) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="min-h-11 justify-center active:opacity-70"
      style={isDisabled && { opacity: 0.45 }}
    >
      <Animated.View
        className="h-[31px] w-[51px] rounded-full p-0.5"
        style={{ backgroundColor: palette[isOn ? 'switch' : 'track'], ...BACKGROUND_TRANSITION }}
      >
        <Animated.View
          className="size-[27px] rounded-full bg-white shadow-thumb"
          style={thumbStyle}
        />
      </Animated.View>
    </Pressable>
  );
}
