import { useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { Banner } from './ui/Banner';

export function HubBanner() {
  const { hubState } = useSnapshot().home;
  if (hubState !== 'disconnected' && hubState !== 'notAvailable') return null;
  return (
    <Banner
      tone="warning"
      icon="home-alert-outline"
      title={t('timeline.hubBanner.title')}
      message={t(`timeline.hubBanner.${hubState}`)}
    />
  );
}
