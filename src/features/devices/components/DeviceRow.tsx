import { compact } from 'es-toolkit';

import { PowerButton } from '@/components/controls/PowerButton';
import { EndpointIcon } from '@/components/EndpointIcon';
import { HealthChips } from '@/components/HealthChips';
import { NextChange } from '@/components/NextChange';
import { StatusChip } from '@/components/StatusChip';
import { Row, RowLine } from '@/components/ui/Row';
import { useOpenDevice } from '@/components/useOpenDevice';
import type { DeviceItem } from '@/domain/devices/types';
import { getCategory, isSwitchable } from '@/domain/home/endpointKinds';
import { getAccessoryEndpoints } from '@/domain/home/getHomeIndex';
import { isResponding } from '@/domain/home/liveValues';
import { useLiveState, useSnapshot } from '@/state/hooks';

import { ButtonSummary } from './ButtonSummary';
import { ItemDetail, ItemName } from './ItemText';

export function DeviceRow({ item, query }: { item: DeviceItem; query: string }) {
  const { accessory, endpoints } = item;
  const snapshot = useSnapshot();
  const openDevice = useOpenDevice();
  const hasResponded = useLiveState((live) => isResponding(accessory.id, live));
  const [endpoint] = endpoints;
  if (!endpoint) return null;

  const hasPowerButton = isSwitchable(endpoint.kind);
  const isPartOfAccessory = getAccessoryEndpoints(snapshot, accessory.id).length > endpoints.length;
  const context = compact([
    query !== '' && item.roomName,
    isPartOfAccessory && !item.name.includes(accessory.name) && accessory.name,
  ]).join(' · ');

  // Until the accessory responds, all of its endpoints have the same status.
  const statusEndpoints = hasResponded ? endpoints : [endpoint];

  return (
    <Row
      leading={<EndpointIcon endpoint={endpoint} />}
      indicator={hasPowerButton ? undefined : 'chevron-right'}
      trailing={hasPowerButton && <PowerButton endpoint={endpoint} />}
      onPress={() => openDevice(endpoint)}
    >
      <ItemName item={item} query={query} />
      <RowLine>
        <ItemDetail item={item} query={query} text={context} />
        {hasResponded && getCategory(endpoint.kind) === 'button' ? (
          <ButtonSummary buttons={endpoints} />
        ) : (
          statusEndpoints.map((statusEndpoint, index) => (
            <StatusChip key={index} endpoint={statusEndpoint} showsLevel />
          ))
        )}
        <HealthChips accessory={accessory} />
        <NextChange endpoint={endpoint} />
      </RowLine>
    </Row>
  );
}
