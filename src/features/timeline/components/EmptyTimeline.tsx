import { OpenHomeAppButton } from '@/components/OpenHomeAppButton';
import { DuskIllustration } from '@/components/ui/DuskIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/translations';

export function EmptyTimeline() {
  return (
    <EmptyState
      illustration={<DuskIllustration scene="night" />}
      title={t('timeline.empty.title')}
      message={t('timeline.empty.message')}
    >
      <OpenHomeAppButton variant="soft" size="small" />
    </EmptyState>
  );
}
