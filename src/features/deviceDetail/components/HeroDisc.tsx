import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { GradientFill } from '@/components/ui/GradientFill';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useIsCompact } from '@/components/ui/layout';
import { MOTION_TIMING } from '@/components/ui/motion';
import { usePalette } from '@/components/ui/palette';
import { type Tone, TONES } from '@/components/ui/tones';

/** The large icon of a device. It glows like a lamp when tone is `on`. */
export function HeroDisc({ icon, tone }: { icon: IconName; tone: Tone }) {
  const palette = usePalette();
  const size = useIsCompact() ? 104 : 132;
  const isLit = tone === 'on';
  const backgroundColor = palette[isLit || tone === 'neutral' ? 'raised' : TONES[tone].background];
  const litStyle = useAnimatedStyle(() => ({ opacity: withTiming(isLit ? 1 : 0, MOTION_TIMING) }));
  return (
    <View className="p-3.5">
      <View className="absolute inset-0 rounded-full opacity-45" style={{ backgroundColor }} />
      <Animated.View
        className="absolute inset-0 rounded-full bg-lamp/30 shadow-glow"
        style={litStyle}
      />
      <View
        className="items-center justify-center overflow-hidden rounded-full"
        style={{ width: size, height: size, backgroundColor }}
      >
        <Animated.View className="absolute inset-0" style={litStyle}>
          <GradientFill colors={['lamp-light', 'lamp']} direction="vertical" />
        </Animated.View>
        <Icon name={icon} size={size / 2} color={isLit ? 'lamp-ink' : TONES[tone].foreground} />
      </View>
    </View>
  );
}
