import type { Conflict } from '@/domain/buttons/findConflicts';
import { findEndpoint } from '@/domain/home/getHomeIndex';
import type { HomeSnapshot } from '@/domain/home/types';
import { t } from '@/translations';

import { formatActionPhrase } from './formatNextChange';
import { formatPressAutomation } from './formatPressAutomation';
import type { FormatOptions } from './types';

/** Returns one sentence per contested device, each naming both automations. */
export function formatConflict(
  conflict: Conflict,
  snapshot: HomeSnapshot,
  options: FormatOptions,
): string {
  const [firstName, secondName] = conflict.automations.map((automation) =>
    formatPressAutomation(automation, snapshot, options),
  );
  const sentences = conflict.actionPairs.map(([firstAction, secondAction]) =>
    t('deviceDetail.conflict.message', {
      press: t(`deviceDetail.press.${conflict.press}`).toLowerCase(),
      device: findEndpoint(snapshot, firstAction.endpointId)?.name,
      firstName,
      firstPhrase: formatActionPhrase([firstAction], options),
      secondName,
      secondPhrase: formatActionPhrase([secondAction], options),
    }),
  );
  if (conflict.isConditional) sentences.push(t('deviceDetail.conflict.conditionalNote'));
  return sentences.join(' ');
}
