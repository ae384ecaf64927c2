import { PowerButton } from '@/components/controls/PowerButton';
import { EndpointIcon } from '@/components/EndpointIcon';
import { NextChange } from '@/components/NextChange';
import { StatusChip } from '@/components/StatusChip';
import { Row, RowLine, RowText } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { useOpenDevice } from '@/components/useOpenDevice';
import { getCategory, isSwitchable } from '@/domain/home/endpointKinds';
import type { Endpoint } from '@/domain/home/types';
import { t } from '@/translations';

/** The sensors of one accessory tend to share a name, so the only one of its kind goes by the kind. */
function getTitle({ kind, shortName }: Endpoint, endpoints: Endpoint[]): string {
  const isOnlyOfKind = endpoints.filter((endpoint) => endpoint.kind === kind).length === 1;
  return getCategory(kind) === 'sensor' && isOnlyOfKind ? t(`home.kind.${kind}`) : shortName;
}

export function OtherEndpoints({ endpoints }: { endpoints: Endpoint[] }) {
  const openDevice = useOpenDevice();
  if (endpoints.length === 0) return null;
  return (
    <RowCard title={t('deviceDetail.otherEndpoints')}>
      {endpoints.map((endpoint) => (
        <Row
          key={endpoint.id}
          leading={<EndpointIcon endpoint={endpoint} />}
          indicator={isSwitchable(endpoint.kind) ? undefined : 'chevron-right'}
          trailing={isSwitchable(endpoint.kind) && <PowerButton endpoint={endpoint} />}
          onPress={() => openDevice(endpoint)}
        >
          <RowText title={getTitle(endpoint, endpoints)} />
          <RowLine>
            <StatusChip endpoint={endpoint} showsLevel />
            <NextChange endpoint={endpoint} />
          </RowLine>
        </Row>
      ))}
    </RowCard>
  );
}
