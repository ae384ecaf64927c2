import { Chip } from '@/components/ui/Chip';
import { isNotResponding } from '@/domain/home/liveValues';
import { useLiveState, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

export function NotRespondingChip() {
  const { accessories } = useSnapshot();
  const count = useLiveState(
    (live) => accessories.filter(({ id }) => isNotResponding(id, live)).length,
  );
  if (count === 0) return null;
  return <Chip tone="error" label={t('timeline.notResponding', { count })} />;
}
