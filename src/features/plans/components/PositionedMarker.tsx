import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Position } from '@/domain/plans/types';

import { MARKER_SIZE } from './MarkerDot';

/** Centres a marker on a position of its parent, for pictures that do not zoom. */
export function PositionedMarker({ x, y, children }: PropsWithChildren<Position>) {
  return (
    <View
      className="absolute"
      style={{ left: `${x * 100}%`, top: `${y * 100}%`, margin: -MARKER_SIZE / 2 }}
    >
      {children}
    </View>
  );
}
