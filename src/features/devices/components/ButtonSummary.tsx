import { uniq } from 'es-toolkit';

import { Chip } from '@/components/ui/Chip';
import { findConflicts } from '@/domain/buttons/findConflicts';
import { findPressAutomations, getSupportedPresses } from '@/domain/buttons/findPressAutomations';
import type { Endpoint } from '@/domain/home/types';
import { useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

export function ButtonSummary({ buttons }: { buttons: Endpoint[] }) {
  const snapshot = useSnapshot();
  const automations = uniq(
    buttons.flatMap((button) =>
      getSupportedPresses(button).flatMap((press) =>
        findPressAutomations(snapshot, button.id, press),
      ),
    ),
  );
  const hasConflict = buttons
    .flatMap((button) => findConflicts(snapshot, button))
    .some(({ isConditional }) => !isConditional);
  return hasConflict ? (
    <Chip tone="warning" label={t('devices.conflict')} />
  ) : (
    <Chip label={t('devices.automationCount', { count: automations.length })} />
  );
}
