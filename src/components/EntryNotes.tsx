import { View } from 'react-native';

import type { TimelineEntry } from '@/domain/timeline/types';
import { formatEntryUncertainty } from '@/formatting/formatCondition';
import { formatDuration } from '@/formatting/formatTime';
import { useFormatOptions, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { Chip } from './ui/Chip';
import { Text } from './ui/Text';

/** Says whether entry may not run and why, and how often it repeats. */
export function EntryNotes({ entry }: { entry: TimelineEntry }) {
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  return (
    <>
      {entry.isConditional && (
        <View className="flex-row flex-wrap items-start gap-x-1.5 gap-y-0.5 pb-0.5">
          <Chip tone="warning" label={t('timeline.mayNotRun')} />
          <Text size="detail" color="muted" className="shrink grow basis-[170px]">
            {formatEntryUncertainty(entry, snapshot, options)}
          </Text>
        </View>
      )}
      {entry.repeatIntervalMinutes !== undefined && (
        <Text size="detail" color="muted">
          {t('timeline.repeats', { duration: formatDuration(entry.repeatIntervalMinutes) })}
        </Text>
      )}
    </>
  );
}
