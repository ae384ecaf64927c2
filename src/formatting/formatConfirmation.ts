import { uniq, upperFirst } from 'es-toolkit';

import type { Action } from '@/domain/home/automationTypes';
import { findEndpoint } from '@/domain/home/getHomeIndex';
import type { HomeSnapshot } from '@/domain/home/types';
import { t } from '@/translations';

import { formatNames } from './formatNames';

function getVerb({ characteristic }: Action) {
  if (characteristic === 'lock') return 'unlock';
  return characteristic === 'targetAlarmState' ? 'disarm' : 'open';
}

/** Returns the texts of the dialog that names every device in unlockActions. */
export function formatConfirmation(unlockActions: Action[], snapshot: HomeSnapshot) {
  const verbs = uniq(unlockActions.map(getVerb));
  const phrases = verbs.map((verb) => {
    const names = unlockActions
      .filter((action) => getVerb(action) === verb)
      .map(({ endpointId }) => findEndpoint(snapshot, endpointId)?.name ?? t('home.kind.other'));
    return t(`commands.confirm.${verb}.action`, { names: formatNames(names) });
  });
  const variant = (verbs.length === 1 && verbs[0]) || 'several';
  return {
    title: upperFirst(t('commands.confirm.title', { actions: formatNames(phrases) })),
    message: t(`commands.confirm.${unlockActions.length === 1 ? variant : 'several'}.message`),
    confirmLabel: t(`commands.confirm.${variant}.button`),
  };
}
