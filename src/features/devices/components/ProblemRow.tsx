import { View } from 'react-native';

import { EndpointIcon } from '@/components/EndpointIcon';
import { Chip } from '@/components/ui/Chip';
import { IconWell } from '@/components/ui/IconWell';
import { Row, RowLine } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useNextChangeText } from '@/components/useNextChangeText';
import { useOpenDevice } from '@/components/useOpenDevice';
import type { ProblemItem } from '@/domain/devices/problems';
import { formatErrorCode } from '@/formatting/formatFailure';
import { formatDueChange } from '@/formatting/formatNextChange';
import { t } from '@/translations';

import { ItemDetail, ItemName } from './ItemText';

export function ProblemRow({ item, query }: { item: ProblemItem; query: string }) {
  const openDevice = useOpenDevice();
  const dueChange = useNextChangeText(item.endpoints, formatDueChange);
  const [endpoint] = item.endpoints;
  const isJammed = item.problem === 'jammed';
  return (
    <>
      <Row
        leading={
          endpoint ? (
            <EndpointIcon endpoint={endpoint} />
          ) : (
            <IconWell icon="hub-outline" tone="error" />
          )
        }
        indicator="chevron-right"
        onPress={() => openDevice(endpoint ?? item.accessory)}
      >
        <ItemName item={item} query={query} />
        <RowLine>
          <ItemDetail item={item} query={query} text={item.roomName} />
          <Chip
            tone="error"
            label={t(isJammed ? 'home.option.jammed' : 'home.status.notResponding')}
          />
        </RowLine>
      </Row>
      <View className="gap-1.5 pr-3.5 pb-3.5 pl-[66px]">
        <Text size="detail" color="muted">
          {formatErrorCode(isJammed ? 'jammed' : 'unreachable', endpoint?.kind)}
        </Text>
        {dueChange !== undefined && (
          <Text size="detail" weight="semibold" color="error">
            {dueChange}
          </Text>
        )}
      </View>
    </>
  );
}
