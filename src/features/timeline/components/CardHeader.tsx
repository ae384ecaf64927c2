import { groupBy } from 'es-toolkit';
import { View } from 'react-native';

import { EntryNotes } from '@/components/EntryNotes';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsCommandRunning } from '@/components/useRunCommand';
import { useRunEntries } from '@/components/useRunEntries';
import type { TimelineEntry } from '@/domain/timeline/types';
import { formatEntrySource } from '@/formatting/formatEntrySource';
import { formatTime } from '@/formatting/formatTime';
import { useFormatOptions, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

/** Runs entries, which belong to one automation. Absent unless at least two of them can run. */
function RunAllButton({ entries, showsName }: { entries: TimelineEntry[]; showsName: boolean }) {
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  const runEntries = useRunEntries();
  const runnableEntries = entries.filter(({ kind }) => kind === 'change');
  const [firstEntry, secondEntry] = runnableEntries;
  const commandId = `all:${firstEntry?.id}`;
  const isPending = useIsCommandRunning(commandId);
  if (!firstEntry || !secondEntry) return null;

  const fullLabel = t('commands.runAllLabel', {
    name: formatEntrySource(firstEntry, snapshot, options),
  });
  return (
    <Button
      label={showsName ? fullLabel : t('commands.runAll')}
      accessibilityLabel={fullLabel}
      variant={showsName ? 'soft' : 'plain'}
      size="small"
      isPending={isPending}
      onPress={() => runEntries(commandId, runnableEntries)}
      className="max-w-full"
    />
  );
}

type Props = { entries: TimelineEntry[]; isMixed: boolean };

/** Heads the card of entries, which share one time. */
export function CardHeader({ entries, isMixed }: Props) {
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  const [firstEntry] = entries;
  if (!firstEntry) return null;
  const groups = Object.entries(groupBy(entries, ({ automationId }) => automationId));

  return (
    <View className="px-3.5">
      <View className="min-h-11 flex-row items-center gap-2 pt-0.5">
        <Text size="section" weight="bold" hasTabularFigures>
          {formatTime(firstEntry.timestampMs, options)}
        </Text>
        <Text size="detail" color="muted" numberOfLines={2} className="flex-1 py-2">
          {groups.length > 1
            ? t('timeline.automationCount', { count: groups.length })
            : formatEntrySource(firstEntry, snapshot, options)}
        </Text>
        {!isMixed && <RunAllButton entries={entries} showsName={false} />}
      </View>
      {isMixed ? (
        <View className="-mt-1 mb-1 flex-row flex-wrap gap-x-2">
          {groups.map(([automationId, group]) => (
            <RunAllButton key={automationId} entries={group} showsName />
          ))}
        </View>
      ) : (
        <View pointerEvents="box-none" className="-mt-1.5 mb-1.5">
          <EntryNotes entry={firstEntry} />
        </View>
      )}
    </View>
  );
}
