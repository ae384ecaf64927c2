import { MissingContentScreen } from '@/components/MissingContentScreen';
import { t } from '@/translations';

export function MissingPlanScreen() {
  return (
    <MissingContentScreen
      header={t('plans.missing.header')}
      icon="floor-plan"
      title={t('plans.missing.title')}
      message={t('plans.missing.message')}
    />
  );
}
