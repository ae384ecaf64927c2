import { View } from 'react-native';

import { useIsCompact } from '@/components/ui/layout';

import { MarkerDot } from './MarkerDot';
import { PlanPicture } from './PlanPicture';
import { PositionedMarker } from './PositionedMarker';

const SAMPLE_IMAGE = { status: 'sample' } as const;

export function PlanIllustration() {
  const height = useIsCompact() ? 180 : 300;
  return (
    <View
      aria-hidden
      className="-rotate-2 overflow-hidden rounded-sheet"
      style={{ height, aspectRatio: 6 / 7 }}
    >
      <PlanPicture source="sampleHouse" image={SAMPLE_IMAGE} />
      <PositionedMarker x={0.29} y={0.38}>
        <MarkerDot state="on" icon="floor-lamp" isChangingSoon />
      </PositionedMarker>
      <PositionedMarker x={0.72} y={0.37}>
        <MarkerDot state="off" icon="ceiling-light" />
      </PositionedMarker>
      <PositionedMarker x={0.22} y={0.82}>
        <MarkerDot state="on" icon="lamp" />
      </PositionedMarker>
    </View>
  );
}
