import { selectWrites } from '@/domain/commands/selectWrites';
import { findEndpoint, getHomeIndex } from '@/domain/home/getHomeIndex';
import type { TimelineEntry } from '@/domain/timeline/types';
import { formatEntrySource } from '@/formatting/formatEntrySource';
import { formatTarget } from '@/formatting/formatTarget';
import { formatTime } from '@/formatting/formatTime';
import { useFormatOptions, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { useRunCommand } from './useRunCommand';

/** Returns a function that runs entries of one automation early. The schedule does not change. */
export function useRunEntries() {
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  const runCommand = useRunCommand();

  return (commandId: string, entries: TimelineEntry[]) => {
    const [entry] = entries;
    if (!entry) return;
    const endpoint = entries.length === 1 ? findEndpoint(snapshot, entry.endpointId) : undefined;
    const name = endpoint?.name ?? formatEntrySource(entry, snapshot, options);
    const title = endpoint
      ? t('commands.change', { name, target: formatTarget(entry, options) })
      : t('commands.ranAll', { name, count: entries.length });
    const durationSeconds = getHomeIndex(snapshot).automations.get(
      entry.automationId,
    )?.durationSeconds;
    const time = formatTime(entry.timestampMs, options);

    void runCommand(
      { id: commandId, actions: selectWrites(entries.flatMap(({ actions }) => actions)) },
      {
        subject: name,
        createSuccessToast: () =>
          durationSeconds
            ? { kind: 'info', title, message: t('commands.noTimer') }
            : { kind: 'success', title, message: t('commands.stillScheduled', { time }) },
      },
    );
  };
}
