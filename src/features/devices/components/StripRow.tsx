import { View } from 'react-native';

import { PowerButton } from '@/components/controls/PowerButton';
import { getEndpointIcon } from '@/components/getEndpointIcon';
import { HealthChips } from '@/components/HealthChips';
import { HighlightedText } from '@/components/HighlightedText';
import { NextChange } from '@/components/NextChange';
import { StatusChip } from '@/components/StatusChip';
import { Chip } from '@/components/ui/Chip';
import { IconWell } from '@/components/ui/IconWell';
import { Row, RowLine } from '@/components/ui/Row';
import { useOptimisticValue } from '@/components/ui/useOptimisticValue';
import { useOpenDevice } from '@/components/useOpenDevice';
import type { DeviceItem } from '@/domain/devices/types';
import type { Endpoint } from '@/domain/home/types';
import { useLiveState } from '@/state/hooks';
import { t } from '@/translations';

import { useOnCount } from '../useOnCount';
import { ItemDetail, ItemName } from './ItemText';

type Props = { item: DeviceItem; query: string };

type StripProps = Props & { hasSocketRows: boolean; onSetExpanded(isExpanded: boolean): void };

export function StripRow({ item, query, hasSocketRows, onSetExpanded }: StripProps) {
  const { accessory, endpoints } = item;
  const [isExpanded, setExpanded] = useOptimisticValue(hasSocketRows, onSetExpanded);
  const connection = useLiveState(({ connections }) => connections.get(accessory.id));
  const onCount = useOnCount(endpoints);
  const [firstEndpoint] = endpoints;
  if (!firstEndpoint) return null;
  const hasSockets = endpoints.some(({ kind }) => kind === 'plug');
  const powerTone = onCount > 0 ? 'on' : 'neutral';

  return (
    <Row
      aria-expanded={isExpanded}
      leading={
        <IconWell
          subjectId={item.id}
          icon={hasSockets ? 'power-socket-uk' : getEndpointIcon(firstEndpoint)}
          tone={connection === 'notResponding' ? 'error' : powerTone}
        />
      }
      indicator={isExpanded ? 'chevron-up' : 'chevron-down'}
      onPress={() => setExpanded(!isExpanded)}
    >
      <ItemName item={item} query={query} />
      <RowLine>
        {query !== '' && <ItemDetail item={item} query={query} text={item.roomName} />}
        {connection === 'responding' ? (
          <Chip
            tone={powerTone}
            label={t(hasSockets ? 'devices.socketsOn' : 'devices.endpointsOn', {
              onCount,
              totalCount: endpoints.length,
            })}
          />
        ) : (
          <StatusChip endpoint={firstEndpoint} />
        )}
        <HealthChips accessory={accessory} />
      </RowLine>
    </Row>
  );
}

export function SocketRow({ item, query, endpoint }: Props & { endpoint: Endpoint }) {
  const openDevice = useOpenDevice();
  return (
    <Row
      leading={<View className="w-10" />}
      trailing={<PowerButton endpoint={endpoint} />}
      onPress={() => openDevice(endpoint)}
    >
      <RowLine>
        <HighlightedText
          text={endpoint.shortName}
          query={query}
          searchText={item.searchText}
          weight="medium"
          numberOfLines={2}
          className="shrink"
        />
        <StatusChip endpoint={endpoint} showsLevel />
        <NextChange endpoint={endpoint} />
      </RowLine>
    </Row>
  );
}
