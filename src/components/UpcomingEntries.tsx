import { View } from 'react-native';

import type { Endpoint } from '@/domain/home/types';
import { getEndpointEntries } from '@/domain/timeline/getEndpointEntries';
import { formatEntrySource } from '@/formatting/formatEntrySource';
import { formatTarget } from '@/formatting/formatTarget';
import { formatDayName, formatTime } from '@/formatting/formatTime';
import { useFormatOptions, useNowMs, useSnapshot, useTimeline } from '@/state/hooks';
import { t } from '@/translations';

import { EntryNotes } from './EntryNotes';
import { RunNowButton } from './RunNowButton';
import { IconWell } from './ui/IconWell';
import { Row, RowText } from './ui/Row';
import { RowCard } from './ui/RowCard';
import { Text } from './ui/Text';

export function UpcomingEntries({ endpoint }: { endpoint: Endpoint }) {
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  const nowMs = useNowMs();
  const entries = useTimeline((timeline) => getEndpointEntries(timeline.entries, endpoint.id));
  return (
    <RowCard title={t('deviceDetail.upcoming')}>
      {entries.length === 0 && (
        <Row leading={<IconWell icon="calendar-blank-outline" />}>
          <Text color="muted">{t('timeline.empty.title')}</Text>
        </Row>
      )}
      {entries.map((entry) => (
        <Row
          key={entry.id}
          leading={
            <View className="min-w-[70px] gap-0.5">
              <Text weight="bold" hasTabularFigures>
                {formatTime(entry.timestampMs, options)}
              </Text>
              <Text size="detail" color="muted">
                {formatDayName(entry.timestampMs, nowMs, options)}
              </Text>
            </View>
          }
          trailing={entry.kind === 'change' && <RunNowButton entry={entry} />}
        >
          <RowText
            title={formatTarget(entry, options)}
            detail={formatEntrySource(entry, snapshot, options)}
          />
          <EntryNotes entry={entry} />
        </Row>
      ))}
    </RowCard>
  );
}
