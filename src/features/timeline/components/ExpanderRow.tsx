import { uniq } from 'es-toolkit';

import { IconWell } from '@/components/ui/IconWell';
import { Row, RowText } from '@/components/ui/Row';
import { useOptimisticValue } from '@/components/ui/useOptimisticValue';
import { findEndpoint, getRoomName } from '@/domain/home/getHomeIndex';
import type { TimelineEntry } from '@/domain/timeline/types';
import { formatNames } from '@/formatting/formatNames';
import { useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

type Props = { hiddenEntries: TimelineEntry[]; onPress(): void };

/** Ends a long card. It says how many changes it hides, and in which rooms. */
export function ExpanderRow({ hiddenEntries, onPress }: Props) {
  const snapshot = useSnapshot();
  const showsAllEntries = hiddenEntries.length === 0;
  const [isExpanded, setExpanded] = useOptimisticValue(showsAllEntries, onPress);
  const roomNames = uniq(
    hiddenEntries.flatMap(
      ({ endpointId }) => getRoomName(snapshot, findEndpoint(snapshot, endpointId)?.roomId) ?? [],
    ),
  );
  return (
    <Row
      aria-expanded={isExpanded}
      leading={<IconWell icon={isExpanded ? 'chevron-up' : 'chevron-down'} tone="accent" />}
      onPress={() => setExpanded(!isExpanded)}
    >
      <RowText
        title={
          showsAllEntries
            ? t('timeline.showFewer')
            : t('timeline.showMore', { count: hiddenEntries.length })
        }
        detail={formatNames(roomNames, 3)}
      />
    </Row>
  );
}
