import { range } from 'es-toolkit';
import { G, Path, Rect, Text } from 'react-native-svg';

import { DRAWING_COLORS } from './drawingColors';

const WALL_THICKNESS = 9;
const DOOR_WIDTH = 62;
const STAIR_TREAD_WIDTH = 20;

/** A part is drawn from its own origin, then moved to x, y and rotated clockwise by angle degrees. */
export type Placement = { x: number; y: number; angle?: number };

export function getTransform({ x, y, angle = 0 }: Placement): string {
  return `translate(${x} ${y}) rotate(${angle})`;
}

export function Walls({ path }: { path: string }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={DRAWING_COLORS.wall}
      strokeWidth={WALL_THICKNESS}
      strokeLinejoin="round"
    />
  );
}

export function WindowPane({ width, ...placement }: Placement & { width: number }) {
  return (
    <G transform={getTransform(placement)}>
      <Rect y={-5} width={width} height={10} fill={DRAWING_COLORS.glass} />
      <Path d={`M0 0H${width}`} stroke={DRAWING_COLORS.furniture} strokeWidth={1.5} />
    </G>
  );
}

/** The origin is the hinge. */
export function DoorSwing(placement: Placement) {
  return (
    <G transform={getTransform(placement)} fill="none" stroke={DRAWING_COLORS.line}>
      <Path d={`M0 0V${DOOR_WIDTH}`} strokeWidth={3} />
      <Path
        d={`M0 ${DOOR_WIDTH}A${DOOR_WIDTH} ${DOOR_WIDTH} 0 0 0 ${DOOR_WIDTH} 0`}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
    </G>
  );
}

export function Stairs({ width, ...placement }: Placement & { width: number }) {
  const treads = range(STAIR_TREAD_WIDTH, width, STAIR_TREAD_WIDTH).map((x) => `M${x} 0v72`);
  return (
    <G transform={getTransform(placement)} stroke={DRAWING_COLORS.line} strokeWidth={1.5}>
      <Rect width={width} height={72} fill={DRAWING_COLORS.furniture} />
      <Path d={`${treads.join('')}M10 36H${width - 10}l-7-6m7 6-7 6`} fill="none" />
    </G>
  );
}

export function RoomLabel({ x, y, text }: Placement & { text: string }) {
  return (
    <Text
      x={x}
      y={y}
      fill={DRAWING_COLORS.label}
      fontFamily="Inter-SemiBold"
      fontSize={19}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}
