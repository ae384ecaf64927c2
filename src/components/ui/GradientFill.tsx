import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { type ColorName, usePalette } from './palette';

type Props = { colors: [ColorName, ColorName]; direction: 'horizontal' | 'vertical' };

/** Fills its parent. */
export function GradientFill({ colors: [startColor, endColor], direction }: Props) {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette[startColor], palette[endColor]]}
      start={{ x: 0, y: 0 }}
      end={direction === 'horizontal' ? { x: 1, y: 0 } : { x: 0, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
