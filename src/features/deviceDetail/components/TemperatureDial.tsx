import { clamp } from 'es-toolkit';
import { type PropsWithChildren, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { usePalette } from '@/components/ui/palette';

const DIAL_WIDTH = 264;
const DIAL_HEIGHT = 230;
const STROKE_WIDTH = 18;
const CENTER = DIAL_WIDTH / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const START_ANGLE = Math.PI * 0.75;
const SWEEP_ANGLE = Math.PI * 1.5;

function getArcPoint(fraction: number) {
  const angle = START_ANGLE + clamp(fraction, 0, 1) * SWEEP_ANGLE;
  return { cx: CENTER + RADIUS * Math.cos(angle), cy: CENTER + RADIUS * Math.sin(angle) };
}

function createArcPath(startFraction: number, endFraction: number): string {
  const start = getArcPoint(startFraction);
  const end = getArcPoint(endFraction);
  const largeArcFlag = Number((endFraction - startFraction) * SWEEP_ANGLE > Math.PI);
  return `M${start.cx} ${start.cy}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.cx} ${end.cy}`;
}

/** `fractions` has the position of each setpoint in the device's range, from 0 to 1. */
export function TemperatureDial({
  fractions,
  children,
}: PropsWithChildren<{ fractions: number[] }>) {
  const gradientId = useId();
  const palette = usePalette();
  const strokeProps = { fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinecap: 'round' } as const;
  const startFraction = fractions.length > 1 ? Math.min(...fractions) : 0;
  return (
    <View>
      <Svg width={DIAL_WIDTH} height={DIAL_HEIGHT}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={DIAL_WIDTH}
            y2={0}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0.08} stopColor={palette.cool} />
            <Stop offset={0.66} stopColor={palette.warm} />
          </LinearGradient>
        </Defs>
        <Path d={createArcPath(0, 1)} stroke={palette.raised} {...strokeProps} />
        {fractions.length > 0 && (
          <Path
            d={createArcPath(startFraction, Math.max(...fractions))}
            stroke={`url(#${gradientId})`}
            {...strokeProps}
          />
        )}
        {fractions.map((fraction, index) => (
          <Circle key={index} {...getArcPoint(fraction)} r={5} fill={palette.white} />
        ))}
      </Svg>
      <View
        accessible
        className="absolute inset-x-6 top-0 items-center justify-center"
        style={{ height: DIAL_WIDTH - 16 }}
      >
        {children}
      </View>
    </View>
  );
}
