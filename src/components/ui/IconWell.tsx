import Animated from 'react-native-reanimated';

import { Icon, type IconName } from './Icon';
import { BACKGROUND_TRANSITION } from './motion';
import { usePalette } from './palette';
import { type Tone, TONES } from './tones';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconWell({ icon, tone = 'neutral', size = 40 }: Props) {
  const palette = usePalette();
  const { background, foreground } = TONES[tone];
  return (
    <Animated.View
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: palette[background],
        ...BACKGROUND_TRANSITION,
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </Animated.View>
  );
}
