import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { MOTION_DURATION_MS } from './motion';
import { type ColorName, usePalette } from './palette';

const FADE_OUT = {
  opacity: 0,
  animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: MOTION_DURATION_MS,
  animationTimingFunction: 'ease-out',
} as const;

type Props = {
  size: number;
  color: ColorName;
  /** Identifies what the disc stands for. A recycled list cell changes it, and does not fade. */
  subjectId?: string;
};

/** A circle that fades between colours. Animated views are costly, so it has none until it changes. */
export function Disc({ size, color, subjectId, children }: PropsWithChildren<Props>) {
  const palette = usePalette();
  const [shown, setShown] = useState<{
    color: ColorName;
    subjectId?: string;
    previousColor?: ColorName;
  }>({ color, subjectId });
  if (shown.color !== color || shown.subjectId !== subjectId) {
    setShown({
      color,
      subjectId,
      previousColor: shown.subjectId === subjectId ? shown.color : undefined,
    });
  }

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: palette[color] }}
    >
      {shown.previousColor && (
        <Animated.View
          key={shown.previousColor}
          className="absolute inset-0 rounded-full"
          style={{ backgroundColor: palette[shown.previousColor], ...FADE_OUT }}
        />
      )}
      {children}
    </View>
  );
}
