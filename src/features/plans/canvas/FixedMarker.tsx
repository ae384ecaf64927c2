import type { SharedValue } from 'react-native-reanimated';

import type { Rect } from '@/domain/plans/planGeometry';
import type { Marker } from '@/domain/plans/types';

import { MarkerAnchor } from './MarkerAnchor';
import { MarkerButton } from './MarkerButton';

type Props = {
  marker: Marker;
  imageRect: SharedValue<Rect>;
  isOpen: boolean;
  onOpen(marker: Marker): void;
};

/** A marker outside edit mode. */
export function FixedMarker({ marker, imageRect, isOpen, onOpen }: Props) {
  return (
    <MarkerAnchor marker={marker} imageRect={imageRect}>
      <MarkerButton marker={marker} isSelected={isOpen} onPress={() => onOpen(marker)} />
    </MarkerAnchor>
  );
}
