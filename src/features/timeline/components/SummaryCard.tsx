import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useIsCompact } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { MINUTE_MS } from '@/domain/time/durations';
import { formatEntrySource } from '@/formatting/formatEntrySource';
import { formatDuration } from '@/formatting/formatTime';
import { useFormatOptions, useSnapshot, useTimeline } from '@/state/hooks';
import { t } from '@/translations';

import { DaylightChart, type DaylightChartProps } from './DaylightChart';
import { NotRespondingChip } from './NotRespondingChip';

export function SummaryCard({ onSelectTime }: DaylightChartProps) {
  const snapshot = useSnapshot();
  const isCompact = useIsCompact();
  const options = useFormatOptions();
  const { entries, nowMs } = useTimeline((state) => state);
  const [nextEntry] = entries;
  if (!nextEntry) return null;
  const remainingMinutes = Math.ceil((nextEntry.timestampMs - nowMs) / MINUTE_MS);

  return (
    <Card className="px-4 pt-3.5 pb-3">
      <View className="flex-row justify-between gap-3">
        <Text size="detail" color="muted" numberOfLines={1} className="flex-1">
          {t('timeline.next', { name: formatEntrySource(nextEntry, snapshot, options) })}
        </Text>
        <Text size="detail" color="muted" className="max-w-[60%] text-right">
          {t(isCompact ? 'timeline.changeCountShort' : 'timeline.changeCount', {
            count: entries.length,
          })}
        </Text>
      </View>
      <View className="mb-2.5 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text size="title" weight="bold" maxFontSizeMultiplier={1.3}>
          {t('timeline.countdown', { duration: formatDuration(remainingMinutes) })}
        </Text>
        <NotRespondingChip />
      </View>
      <DaylightChart onSelectTime={onSelectTime} />
    </Card>
  );
}
