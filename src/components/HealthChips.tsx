import { getAccessoryEndpoints } from '@/domain/home/getHomeIndex';
import { getOption } from '@/domain/home/liveValues';
import type { Accessory } from '@/domain/home/types';
import { useLiveState, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { Chip } from './ui/Chip';

/** Any service of accessory can report the warning. */
function useHasWarning(accessory: Accessory, warning: 'lowBattery' | 'fault'): boolean {
  const owners = [accessory, ...getAccessoryEndpoints(useSnapshot(), accessory.id)];
  return useLiveState(({ values }) =>
    owners.some((owner) => getOption(owner, warning, values) === warning),
  );
}

export function HealthChips({ accessory }: { accessory: Accessory }) {
  const hasLowBattery = useHasWarning(accessory, 'lowBattery');
  const hasFault = useHasWarning(accessory, 'fault');
  return (
    <>
      {hasLowBattery && <Chip tone="warning" label={t('home.option.lowBattery')} />}
      {hasFault && <Chip tone="warning" label={t('home.option.fault')} />}
    </>
  );
}
