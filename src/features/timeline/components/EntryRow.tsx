import { View } from 'react-native';

import { EndpointIcon } from '@/components/EndpointIcon';
import { EntryNotes } from '@/components/EntryNotes';
import { RunNowButton } from '@/components/RunNowButton';
import { StatusChip } from '@/components/StatusChip';
import { Icon } from '@/components/ui/Icon';
import { IconWell } from '@/components/ui/IconWell';
import { Row, RowLine } from '@/components/ui/Row';
import { SwipeAction } from '@/components/ui/SwipeAction';
import { Text } from '@/components/ui/Text';
import { useOpenDevice } from '@/components/useOpenDevice';
import { useRunEntries } from '@/components/useRunEntries';
import { findEndpoint, getRoomName } from '@/domain/home/getHomeIndex';
import type { TimelineEntry } from '@/domain/timeline/types';
import { formatEntrySource } from '@/formatting/formatEntrySource';
import { formatTarget } from '@/formatting/formatTarget';
import { useFormatOptions, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

type Props = { entry: TimelineEntry; showsSource: boolean };

export function EntryRow({ entry, showsSource }: Props) {
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  const runEntries = useRunEntries();
  const openDevice = useOpenDevice();
  const endpoint = findEndpoint(snapshot, entry.endpointId);
  const target = formatTarget(entry, options);

  const source = showsSource && (
    <>
      <View className="flex-row items-center gap-0.5">
        <Icon name="lightning-bolt-outline" size={14} color="muted" />
        <Text size="detail" color="muted" numberOfLines={2} className="flex-1">
          {formatEntrySource(entry, snapshot, options)}
        </Text>
      </View>
      <EntryNotes entry={entry} />
    </>
  );

  if (!endpoint) {
    return (
      <Row
        leading={<IconWell icon={entry.kind === 'shortcut' ? 'layers-outline' : 'home-outline'} />}
      >
        <Text weight="medium">{target}</Text>
        {source}
      </Row>
    );
  }

  const canRun = entry.kind === 'change';
  const roomName = getRoomName(snapshot, endpoint.roomId);
  const row = (
    <Row
      leading={<EndpointIcon endpoint={endpoint} />}
      trailing={canRun && <RunNowButton entry={entry} />}
      onPress={() => openDevice(endpoint)}
    >
      <RowLine>
        <Text weight="medium" numberOfLines={2} className="shrink">
          {endpoint.name}
        </Text>
        <View className="shrink flex-row gap-1.5">
          <Text color="muted" aria-hidden>
            →
          </Text>
          <Text weight="bold" className="shrink">
            {target}
          </Text>
        </View>
      </RowLine>
      <RowLine>
        {roomName !== undefined && (
          <Text size="detail" color="muted" numberOfLines={1} className="shrink">
            {roomName}
          </Text>
        )}
        <StatusChip endpoint={endpoint} />
      </RowLine>
      {source}
    </Row>
  );
  if (!canRun) return row;
  return (
    <SwipeAction
      label={t('commands.runNow')}
      icon="play"
      testID={`swipe:${endpoint.name}`}
      onSwipe={() => runEntries(entry.id, [entry])}
    >
      {row}
    </SwipeAction>
  );
}
