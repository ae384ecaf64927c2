import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { cx } from 'tailwind-variants/lite';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row, RowLine } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { findEndpoint } from '@/domain/home/getHomeIndex';
import type { FloorPlan } from '@/domain/plans/types';
import { useAppState, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { useMarkerCounts } from '../useMarkerCounts';
import { useReportFailure } from '../useReportFailure';
import { EndpointMarkerDot } from './MarkerDot';
import { PlanMenu } from './PlanMenu';
import { PlanPicture } from './PlanPicture';
import { PositionedMarker } from './PositionedMarker';

const MAX_PREVIEW_HEIGHT = 380;

/** More markers than this would cover the preview. */
const MAX_PREVIEW_MARKER_COUNT = 20;

function PlanPreview({ plan: { source, image, width, height, markers } }: { plan: FloorPlan }) {
  const snapshot = useSnapshot();
  const showsMarkers = image.status !== 'downloading' && markers.length <= MAX_PREVIEW_MARKER_COUNT;
  return (
    <View
      className={cx(
        'items-center overflow-hidden',
        image.status === 'downloading' ? 'bg-card' : 'bg-white',
      )}
    >
      <View className="w-full" style={{ maxWidth: (MAX_PREVIEW_HEIGHT * width) / height }}>
        {/* Yoga would apply an aspect ratio on the parent before its maximum width. */}
        <View style={{ aspectRatio: width / height }}>
          <PlanPicture source={source} image={image} />
          {showsMarkers &&
            markers.map(({ id, x, y, endpointId }) => (
              <PositionedMarker key={id} x={x} y={y}>
                <EndpointMarkerDot endpoint={findEndpoint(snapshot, endpointId)} />
              </PositionedMarker>
            ))}
        </View>
      </View>
    </View>
  );
}

function MarkerCounts({ plan }: { plan: FloorPlan }) {
  const { onCount, notRespondingCount } = useMarkerCounts(plan);
  return (
    <RowLine>
      <Text size="detail" color="muted">
        {t('plans.deviceCount', { count: plan.markers.length })}
      </Text>
      {onCount > 0 && <Chip tone="on" label={t('devices.onCount', { count: onCount })} />}
      {notRespondingCount > 0 && (
        <Chip tone="error" label={t('plans.notRespondingCount', { count: notRespondingCount })} />
      )}
    </RowLine>
  );
}

export function PlanCard({ plan }: { plan: FloorPlan }) {
  const navigation = useNavigation();
  const { plans } = useAppState();
  const { home } = useSnapshot();
  const reportFailure = useReportFailure();
  const isAssigned = plan.homeId !== undefined;
  const openPlan = isAssigned ? () => navigation.navigate('Plan', { planId: plan.id }) : undefined;
  return (
    <Card>
      {/* VoiceOver opens the plan through the row below. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={!isAssigned}
        onPress={openPlan}
        className="active:opacity-80"
      >
        <PlanPreview plan={plan} />
      </Pressable>
      <Row trailing={<PlanMenu plan={plan} />} onPress={openPlan}>
        <Text size="section" weight="semibold" numberOfLines={2}>
          {plan.name}
        </Text>
        <MarkerCounts plan={plan} />
      </Row>
      {!isAssigned && (
        <Button
          label={t('plans.assign', { homeName: home.name })}
          variant="soft"
          onPress={() => reportFailure(plans.assignPlan(plan.id, home.id))}
          className="mx-3.5 mb-3.5"
        />
      )}
    </Card>
  );
}
