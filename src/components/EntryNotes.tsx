import type { TimelineEntry } from '@/domain/timeline/types';
import { formatEntryUncertainty } from '@/formatting/formatCondition';
import { formatDuration } from '@/formatting/formatTime';
import { useFormatOptions, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { Chip } from './ui/Chip';
import { RowLine } from './ui/Row';
import { Text } from './ui/Text';

/** Says whether entry may not run and why, and how often it repeats. */
export function EntryNotes({ entry }: { entry: TimelineEntry }) {
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  return (
    <>
      {entry.isConditional && (
        <RowLine>
          <Chip tone="warning" label={t('timeline.mayNotRun')} />
          <Text size="detail" color="muted" className="shrink">
            {formatEntryUncertainty(entry, snapshot, options)}
          </Text>
        </RowLine>
      )}
      {entry.repeatIntervalMinutes !== undefined && (
        <Text size="detail" color="muted">
          {t('timeline.repeats', { duration: formatDuration(entry.repeatIntervalMinutes) })}
        </Text>
      )}
    </>
  );
}
