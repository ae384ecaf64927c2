import { Image } from 'expo-image';
import { ActivityIndicator, View } from 'react-native';
import Svg from 'react-native-svg';

import { IconWell } from '@/components/ui/IconWell';
import { usePalette } from '@/components/ui/palette';
import { Text } from '@/components/ui/Text';
import type { FloorPlan } from '@/domain/plans/types';
import { t } from '@/translations';

import { SAMPLE_PLANS } from '../drawings/samplePlans';

export function PlanProgress({ text }: { text: string }) {
  const palette = usePalette();
  return (
    <View accessible className="flex-1 items-center justify-center gap-3 bg-card p-4">
      <IconWell icon="floor-plan" tone="info" size={64} />
      <View className="flex-row items-center gap-2">
        <ActivityIndicator color={palette.muted} />
        <Text size="detail" weight="medium" color="muted" className="shrink">
          {text}
        </Text>
      </View>
    </View>
  );
}

type Props = Pick<FloorPlan, 'source' | 'image'> & { isZoomable?: boolean };

/** Fills its parent. The background is white in both themes, because an image can be transparent. */
export function PlanPicture({ source, image, isZoomable = false }: Props) {
  if (source === 'sampleHouse' || source === 'sampleFlat') {
    const { width, height, Drawing } = SAMPLE_PLANS[source];
    return (
      <View aria-hidden className="absolute inset-0 bg-white">
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Drawing />
        </Svg>
      </View>
    );
  }
  if (image.status !== 'ready') return <PlanProgress text={t('plans.downloading')} />;
  return (
    <View className="flex-1 bg-white">
      <Image
        testID="plan-image"
        source={image.uri}
        contentFit="contain"
        cachePolicy="memory"
        allowDownscaling={!isZoomable}
        style={{ flex: 1 }}
      />
    </View>
  );
}
