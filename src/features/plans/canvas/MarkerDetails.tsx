import { View } from 'react-native';

import { EndpointControls } from '@/components/controls/EndpointControls';
import { EndpointIcon } from '@/components/EndpointIcon';
import { ProblemBanner } from '@/components/ProblemBanner';
import { StatusChip } from '@/components/StatusChip';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyIcon, EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row, RowLine } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { UpcomingEntries } from '@/components/UpcomingEntries';
import { findEndpoint, getRoomName } from '@/domain/home/getHomeIndex';
import type { Marker } from '@/domain/plans/types';
import { useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

type Props = { marker: Marker; onClose(): void; onRelink(): void; onRemove(): void };

/** The content of the sheet that a marker opens. */
export function MarkerDetails({ marker, onClose, onRelink, onRemove }: Props) {
  const snapshot = useSnapshot();
  const endpoint = findEndpoint(snapshot, marker.endpointId);

  if (!endpoint) {
    const status = marker.status === 'finding' ? 'finding' : 'removed';
    return (
      <View className="gap-2">
        <EmptyState
          illustration={<EmptyIcon icon={status === 'finding' ? 'magnify' : 'link-variant-off'} />}
          title={t(`plans.marker.${status}.name`)}
          message={t(`plans.marker.${status}.message`)}
        />
        {status === 'removed' && (
          <>
            <Button label={t('plans.relink.action')} icon="link-variant" onPress={onRelink} />
            <Button label={t('plans.removeMarker.action')} variant="card" onPress={onRemove} />
          </>
        )}
      </View>
    );
  }

  return (
    <View className="gap-3">
      <Card>
        <Row
          leading={<EndpointIcon endpoint={endpoint} />}
          trailing={
            <IconButton
              icon="close"
              variant="neutral"
              size={32}
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          }
        >
          <Text role="heading" size="section" weight="bold">
            {endpoint.name}
          </Text>
          <RowLine>
            <Text size="detail" color="muted" className="shrink">
              {getRoomName(snapshot, endpoint.roomId)}
            </Text>
            <StatusChip endpoint={endpoint} />
          </RowLine>
        </Row>
      </Card>
      <ProblemBanner accessoryId={endpoint.accessoryId} endpoint={endpoint} />
      <EndpointControls endpoint={endpoint} />
      <UpcomingEntries endpoint={endpoint} />
    </View>
  );
}
