import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { EndpointIcon } from '@/components/EndpointIcon';
import { StackHeader } from '@/components/StackHeader';
import { CardSegment } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { EmptyIcon, EmptyState } from '@/components/ui/EmptyState';
import { COLUMN_STYLE, LIST_DRAW_DISTANCE, useBottomPadding } from '@/components/ui/layout';
import { Row, RowText } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { KEYBOARD_SCROLL_PROPS } from '@/components/ui/ScrollColumn';
import { SearchField } from '@/components/ui/SearchField';
import { useIsAfterFirstFrame } from '@/components/ui/useIsAfterFirstFrame';
import type { StackScreenProps } from '@/routes';
import { useAppState } from '@/state/hooks';
import { t } from '@/translations';

import { usePlan } from './usePlan';
import { useReportFailure } from './useReportFailure';
import { useUnplacedDevices } from './useUnplacedDevices';

export function RelinkMarkerScreen({ route, navigation }: StackScreenProps<'RelinkMarker'>) {
  const { planId, markerId } = route.params;
  const { plans } = useAppState();
  const reportFailure = useReportFailure();
  const paddingBottom = useBottomPadding();
  const isAfterFirstFrame = useIsAfterFirstFrame();
  const [query, setQuery] = useState('');
  const devices = useUnplacedDevices(usePlan(planId)?.markers, query);

  function relinkMarker(endpointId: string) {
    reportFailure(plans.relinkMarker(markerId, endpointId));
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader title={t('plans.relink.action')} subtitle={t('plans.relink.subtitle')} />
      <Column className="pt-1 pb-3">
        <SearchField value={query} onChangeText={setQuery} placeholder={t('plans.editor.search')} />
      </Column>
      {isAfterFirstFrame && (
        <FlashList
          data={devices}
          keyExtractor={({ id }) => id}
          renderItem={({ item: { endpoint, roomName }, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === devices.length - 1}>
              <Row
                leading={<EndpointIcon endpoint={endpoint} />}
                onPress={() => relinkMarker(endpoint.id)}
              >
                <RowText title={endpoint.name} detail={roomName} />
              </Row>
            </CardSegment>
          )}
          ListEmptyComponent={
            <EmptyState
              illustration={<EmptyIcon icon="magnify" />}
              title={
                query.trim()
                  ? t('devices.noMatch.title', { query: query.trim() })
                  : t('plans.relink.emptyTitle')
              }
              message={t('plans.relink.emptyMessage')}
            />
          }
          drawDistance={LIST_DRAW_DISTANCE}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={[COLUMN_STYLE, { paddingBottom }]}
          {...KEYBOARD_SCROLL_PROPS}
        />
      )}
    </Screen>
  );
}
