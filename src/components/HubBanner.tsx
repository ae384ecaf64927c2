import { getHubProblem } from '@/domain/home/getHubProblem';
import { useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { Banner } from './ui/Banner';

export function HubBanner() {
  const hubProblem = getHubProblem(useSnapshot().home);
  if (!hubProblem) return null;
  return (
    <Banner
      tone="warning"
      icon="home-alert-outline"
      title={t('timeline.hubBanner.title')}
      message={t(`timeline.hubBanner.${hubProblem}`)}
    />
  );
}
