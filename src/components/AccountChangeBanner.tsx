import { useAppState, usePlanState } from '@/state/hooks';
import { t } from '@/translations';

import { Banner } from './ui/Banner';
import { Button } from './ui/Button';

/** Asks before the plans on this device go to a different iCloud account. */
export function AccountChangeBanner() {
  const { plans } = useAppState();
  const hasAccountChanged = usePlanState(({ syncState }) => syncState.status === 'accountChanged');
  if (!hasAccountChanged) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-question-outline"
      title={t('settings.sync.question.title')}
      message={t('settings.sync.question.message')}
    >
      <Button label={t('settings.sync.upload')} size="small" onPress={plans.uploadPlans} />
      <Button
        label={t('settings.sync.keepLocal')}
        size="small"
        variant="card"
        onPress={plans.keepPlansLocal}
      />
    </Banner>
  );
}
