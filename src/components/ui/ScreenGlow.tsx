import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from './palette';

const GLOW_HEIGHT = 340;

/** The sky glow behind every screen. `offsetY` aligns a copy that starts lower on the screen. */
export function ScreenGlow({ offsetY = 0 }: { offsetY?: number }) {
  const id = useId();
  const palette = usePalette();
  return (
    <View pointerEvents="none" className="absolute inset-x-0" style={{ top: -offsetY }}>
      <Svg width="100%" height={GLOW_HEIGHT} viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={`${id}-left`} cx={0} cy={0} r={72} gradientUnits="userSpaceOnUse">
            <Stop
              offset={0}
              stopColor={palette['glow-left']}
              stopOpacity={palette['glow-left-opacity']}
            />
            <Stop offset={1} stopColor={palette['glow-left']} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`${id}-right`} cx={100} cy={4} r={90} gradientUnits="userSpaceOnUse">
            <Stop
              offset={0}
              stopColor={palette['glow-right']}
              stopOpacity={palette['glow-right-opacity']}
            />
            <Stop offset={1} stopColor={palette['glow-right']} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id}-right)`} />
        <Rect width={100} height={100} fill={`url(#${id}-left)`} />
      </Svg>
    </View>
  );
}
