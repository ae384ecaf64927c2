import { Easing } from 'react-native-reanimated';

export const MOTION_DURATION_MS = 240;

/** For `withTiming`, which skips the animation when Reduce Motion is on. */
export const MOTION_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** A style for an `Animated.View` that fades changes of its background colour. */
export const BACKGROUND_TRANSITION = {
  transitionProperty: 'backgroundColor',
  transitionDuration: MOTION_DURATION_MS,
  transitionTimingFunction: 'ease-out',
} as const;
