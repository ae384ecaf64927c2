import { clamp } from 'es-toolkit';
import { useId } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { Icon, type IconName } from './Icon';
import { usePalette } from './palette';

const VIEW_WIDTH = 300;
const VIEW_HEIGHT = 230;
const MIN_HEIGHT = 108;
/** The part of the window that is left for the text and the buttons around the picture. */
const RESERVED_HEIGHT = 510;

/** x, y and radius. */
const STARS = [
  [38, 38, 1.1],
  [84, 20, 1.3],
  [196, 17, 1.1],
  [250, 34, 1.3],
  [276, 80, 1],
  [21, 92, 1.2],
  [118, 72, 0.8],
  [226, 56, 0.8],
] as const;

type Props = {
  /** `evening` has a lit window and changes along the sun's arc; `night` has the moon. */
  scene: 'evening' | 'night';
  badgeIcon?: IconName;
};

export function DuskIllustration({ scene, badgeIcon }: Props) {
  const id = useId();
  const palette = usePalette();
  const height = clamp(useWindowDimensions().height - RESERVED_HEIGHT, MIN_HEIGHT, VIEW_HEIGHT);
  const width = (height * VIEW_WIDTH) / VIEW_HEIGHT;
  const isEvening = scene === 'evening';
  return (
    <View aria-hidden className="items-center">
      <View className="overflow-hidden" style={{ borderRadius: height * 0.15 }}>
        <Svg width={width} height={height} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
          <Defs>
            <LinearGradient id={`${id}-sky`} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={palette['sky-top']} />
              <Stop offset={0.6} stopColor={palette['sky-middle']} />
              <Stop offset={0.92} stopColor={palette['sky-horizon']} />
            </LinearGradient>
            <RadialGradient id={`${id}-glow`}>
              <Stop offset={0} stopColor={palette.lamp} stopOpacity={0.45} />
              <Stop offset={1} stopColor={palette.lamp} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={VIEW_WIDTH} height={VIEW_HEIGHT} fill={`url(#${id}-sky)`} />
          {STARS.map(([x, y, radius]) => (
            <Circle key={x} cx={x} cy={y} r={radius} fill={palette.white} opacity={0.75} />
          ))}
          <Path
            d="M34 196A116 146 0 0 1 266 196"
            fill="none"
            stroke={palette.white}
            strokeOpacity={0.5}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeDasharray="0.1 8"
          />
          <Path d="M0 206Q150 180 300 206V230H0Z" fill={palette['sky-ground']} />
          <Path
            d="M92 200V139q0-4 3-6l51-41q4-3 8 0l24 19V100q0-2 2-2h10q2 0 2 2v23l13 10q3 2 3 6v61Z"
            fill={palette['sky-ground']}
          />
          <Path
            d="M232 200v-8h-12l9-14h-6l11-24 11 24h-6l9 14h-12v9ZM56 201a10 10 0 0 1 9-14 12 12 0 0 1 22 10Z"
            fill={palette['sky-ground']}
          />
          <Rect x={162} y={144} width={26} height={50} rx={6} fill={palette['sky-window']} />
          {isEvening ? (
            <>
              <Circle cx={125} cy={157} r={38} fill={`url(#${id}-glow)`} />
              <Circle cx={61} cy={102} r={14} fill={palette.accent} opacity={0.25} />
              <Circle cx={61} cy={102} r={8} fill={palette.accent} />
              <Circle cx={150} cy={50} r={6} fill={palette.white} />
              <Circle cx={239} cy={102} r={6} fill={palette.white} />
            </>
          ) : (
            <>
              <Circle cx={150} cy={50} r={36} fill={`url(#${id}-glow)`} opacity={0.5} />
              <Path
                d="M152 35a15 15 0 1 0 12 21 12.5 12.5 0 0 1-12-21Z"
                fill={palette['lamp-light']}
              />
            </>
          )}
          <Rect
            x={112}
            y={144}
            width={26}
            height={26}
            rx={6}
            fill={palette[isEvening ? 'lamp' : 'sky-window']}
          />
          <Path
            d="M125 144v26M112 157h26"
            stroke={palette['sky-ground']}
            strokeWidth={1.5}
            opacity={0.55}
          />
        </Svg>
      </View>
      {badgeIcon && (
        <View className="-mt-7 size-14 items-center justify-center rounded-full border-4 border-background bg-raised">
          <Icon name={badgeIcon} size={24} />
        </View>
      )}
    </View>
  );
}
