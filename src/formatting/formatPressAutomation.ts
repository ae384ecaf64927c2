import { groupBy, upperFirst } from 'es-toolkit';

import type { Automation } from '@/domain/home/automationTypes';
import { findEndpoint, getHomeIndex } from '@/domain/home/getHomeIndex';
import type { HomeSnapshot } from '@/domain/home/types';
import { t } from '@/translations';

import { formatNames } from './formatNames';
import { formatActions } from './formatTarget';
import type { DisplayPreferences } from './types';

/**
 * Names an automation that is shown beside its button. The Home app leaves these unnamed, and their
 * trigger would repeat what the screen says, so an unnamed one is named by what it does.
 */
export function formatPressAutomation(
  automation: Automation,
  snapshot: HomeSnapshot,
  preferences: DisplayPreferences,
): string {
  if (automation.name) return automation.name;
  const sceneNames = automation.sceneIds.flatMap(
    (id) => getHomeIndex(snapshot).scenes.get(id)?.name ?? [],
  );
  if (sceneNames.length > 0) {
    return t('deviceDetail.scenes', {
      names: formatNames(sceneNames, 3),
      count: sceneNames.length,
    });
  }
  const changes = Object.entries(groupBy(automation.actions, ({ endpointId }) => endpointId)).map(
    ([endpointId, actions]) =>
      t('commands.change', {
        name: findEndpoint(snapshot, endpointId)?.name,
        target: upperFirst(formatActions(actions, preferences)),
      }),
  );
  if (changes.length > 0) return formatNames(changes, 2);
  return t(
    automation.unreadableActions.includes('shortcut')
      ? 'deviceDetail.shortcut'
      : 'deviceDetail.otherAction',
  );
}
