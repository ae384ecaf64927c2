import { range } from 'es-toolkit';
import { useId } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  Line,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { usePalette } from '@/components/ui/palette';

import { CHART_HEIGHT, type ChartLayout, HORIZON_Y } from '../buildChartLayout';

const STAR_SPACING = 13;
const STAR_HEIGHTS = [13, 27, 8, 21, 35, 11, 30, 17, 7, 24, 38];
/** Stars appear where the sun's path is at least this far below the horizon. */
const STAR_SUN_DEPTH = 12;

function getDotRadius(entryCount: number): number {
  return Math.min(5.5, 3.2 + Math.sqrt(entryCount) * 0.7);
}

export function ChartSky({ layout, width }: { layout: ChartLayout; width: number }) {
  const id = useId();
  const palette = usePalette();
  const { sunPoints, noonPoints, dots, days } = layout;
  const sunCoordinates = sunPoints.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L');
  const starXs = range(STAR_SPACING / 2, width, STAR_SPACING).filter((x) => {
    const sunPoint = sunPoints[Math.floor((x / width) * sunPoints.length)];
    return !sunPoint || sunPoint.y > HORIZON_Y + STAR_SUN_DEPTH;
  });

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={`${id}-sky`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette['sky-middle']} stopOpacity={0} />
          <Stop offset={1} stopColor={palette['sky-middle']} stopOpacity={0.6} />
        </LinearGradient>
        <RadialGradient id={`${id}-daylight`}>
          <Stop offset={0} stopColor={palette.warm} stopOpacity={0.85} />
          <Stop offset={0.5} stopColor={palette['sky-horizon']} stopOpacity={0.36} />
          <Stop offset={1} stopColor={palette['sky-middle']} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={HORIZON_Y} fill={`url(#${id}-sky)`} />
      {starXs.map((x, index) => (
        <Circle
          key={index}
          cx={x}
          cy={STAR_HEIGHTS[index % STAR_HEIGHTS.length]}
          r={index % 3 === 0 ? 0.9 : 0.6}
          fill={palette.white}
          opacity={0.7}
        />
      ))}
      {noonPoints.map(({ x }, index) => (
        <Ellipse
          key={index}
          cx={x}
          cy={HORIZON_Y}
          rx={width * 0.21}
          ry={CHART_HEIGHT}
          fill={`url(#${id}-daylight)`}
        />
      ))}
      {sunPoints.length > 0 && (
        <>
          <Path
            d={`M0 ${HORIZON_Y}L${sunCoordinates}V${HORIZON_Y}Z`}
            fill={palette['sky-horizon']}
            opacity={0.35}
          />
          <Path
            d={`M${sunCoordinates}`}
            fill="none"
            stroke={palette['lamp-light']}
            strokeWidth={1.5}
          />
        </>
      )}
      {noonPoints.map(({ x, y }, index) => (
        <G key={index}>
          <Circle cx={x} cy={y} r={8.5} fill={palette['lamp-light']} opacity={0.28} />
          <Circle cx={x} cy={y} r={4.5} fill={palette['lamp-light']} />
        </G>
      ))}
      <Rect
        y={HORIZON_Y}
        width={width}
        height={CHART_HEIGHT - HORIZON_Y}
        fill={palette['sky-ground']}
      />
      {days.slice(1).map(({ startX }, index) => (
        <Line
          key={index}
          x1={startX}
          x2={startX}
          y1={CHART_HEIGHT - 6}
          y2={CHART_HEIGHT}
          stroke={palette.white}
          opacity={0.35}
        />
      ))}
      {dots.map(({ x, entryCount }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={HORIZON_Y}
          r={getDotRadius(entryCount)}
          fill={palette[index === 0 ? 'accent' : 'white']}
          stroke={palette['sky-ground']}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
