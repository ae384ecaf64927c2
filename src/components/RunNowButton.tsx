import { findEndpoint } from '@/domain/home/getHomeIndex';
import type { TimelineEntry } from '@/domain/timeline/types';
import { formatTarget } from '@/formatting/formatTarget';
import { useFormatOptions, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { Button } from './ui/Button';
import { IconButton } from './ui/IconButton';
import { useIsCompact } from './ui/layout';
import { useIsCommandRunning } from './useRunCommand';
import { useRunEntries } from './useRunEntries';

export function RunNowButton({ entry }: { entry: TimelineEntry }) {
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  const runEntries = useRunEntries();
  const isCompact = useIsCompact();
  const props = {
    variant: 'soft',
    accessibilityLabel: t('commands.runNowLabel', {
      name: findEndpoint(snapshot, entry.endpointId)?.name,
      target: formatTarget(entry, options),
    }),
    isPending: useIsCommandRunning(entry.id),
    onPress: () => runEntries(entry.id, [entry]),
  } as const;
  return isCompact ? (
    <IconButton icon="play" size={40} {...props} />
  ) : (
    <Button label={t('commands.runNow')} size="small" {...props} />
  );
}
