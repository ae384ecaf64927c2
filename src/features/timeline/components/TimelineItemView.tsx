import { View } from 'react-native';

import { CardSegment } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { MINUTE_MS } from '@/domain/time/durations';
import { useTimeline } from '@/state/hooks';
import { t } from '@/translations';

import { ExpiringRow } from './ExpiringRow';
import type { TimelineItem } from '../buildTimelineItems';
import { CardHeader } from './CardHeader';
import { DayHeader } from './DayHeader';
import { EntryRow } from './EntryRow';
import { ExpanderRow } from './ExpanderRow';
import { UntimedRow } from './UntimedRow';

type Props = { item: TimelineItem; onToggleCard(timestampMs: number): void };

function renderContent({ item, onToggleCard }: Props) {
  switch (item.type) {
    case 'day':
      return <DayHeader timestampMs={item.timestampMs} />;
    case 'cardHeader':
      return (
        <CardSegment isFirst>
          <CardHeader entries={item.entries} isMixed={item.isMixed} />
        </CardSegment>
      );
    case 'entry':
      return (
        <CardSegment isLast={item.isLast} hasSeparator={!item.isFirst} className="overflow-hidden">
          <View className={item.isFirst ? '-mt-1.5' : undefined}>
            <EntryRow entry={item.entry} showsSource={item.isMixed} />
          </View>
        </CardSegment>
      );
    case 'expander':
      return (
        <CardSegment isLast>
          <ExpanderRow
            hiddenEntries={item.hiddenEntries}
            onPress={() => onToggleCard(item.timestampMs)}
          />
        </CardSegment>
      );
    case 'untimedHeader':
      return <SectionHeader title={t('timeline.untimed.title')} />;
    case 'untimed':
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <UntimedRow automation={item.automation} />
        </CardSegment>
      );
  }
}

/** A day header outlasts its first card, so it has no time of its own to expire at. */
function getExpiryMs(item: TimelineItem): number {
  if (item.type === 'entry') return item.entry.timestampMs;
  return item.type === 'cardHeader' || item.type === 'expander' ? item.timestampMs : Infinity;
}

export function TimelineItemView(props: Props) {
  const expiryMs = getExpiryMs(props.item);
  const isExpiring = useTimeline(({ nowMs }) => expiryMs - nowMs <= MINUTE_MS);
  const content = renderContent(props);
  return isExpiring ? (
    <ExpiringRow key={props.item.key} timestampMs={expiryMs}>
      {content}
    </ExpiringRow>
  ) : (
    content
  );
}
