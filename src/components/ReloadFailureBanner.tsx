import { useAppState, useHomeState } from '@/state/hooks';
import { t } from '@/translations';

import { Banner } from './ui/Banner';
import { Button } from './ui/Button';
import { Column } from './ui/Column';

/** Says that the home on screen is the last one that could be read. */
export function ReloadFailureBanner() {
  const { home } = useAppState();
  const hasFailed = useHomeState(({ status }) => status === 'failed');
  if (!hasFailed) return null;
  return (
    <Column className="pt-1 pb-2">
      <Banner tone="warning" icon="alert-outline" title={t('common.reloadFailure')}>
        <Button label={t('common.tryAgain')} size="small" variant="card" onPress={home.loadHome} />
      </Banner>
    </Column>
  );
}
