import { compact } from 'es-toolkit';

import type { Simulation } from '@/domain/buttons/planSimulation';
import type { Automation } from '@/domain/home/automationTypes';
import type { HomeSnapshot } from '@/domain/home/types';
import { t } from '@/translations';

import { formatNames } from './formatNames';
import { formatPressAutomation } from './formatPressAutomation';
import type { FormatOptions } from './types';

/** `message` lists how the simulation differs from a plain press, and is empty if it does not. */
export function formatSimulation(
  { started, skipped }: Simulation,
  snapshot: HomeSnapshot,
  options: FormatOptions,
) {
  const formatList = (automations: Automation[]) =>
    formatNames(
      automations.map((automation) => formatPressAutomation(automation, snapshot, options)),
      3,
    );
  const ran = started.filter(({ actions }) => actions.length > 0);
  const unreadable = started.filter(
    ({ actions, unreadableActions }) => unreadableActions.length > 0 || actions.length === 0,
  );

  const notes = compact([
    skipped.length > 0 && t('deviceDetail.simulation.skipped', { names: formatList(skipped) }),
    unreadable.length > 0 &&
      t('deviceDetail.simulation.unreadable', { names: formatList(unreadable) }),
    ran.some(({ durationSeconds }) => durationSeconds) && t('deviceDetail.simulation.noTimer'),
  ]);
  return {
    title:
      ran.length > 0
        ? t('commands.ran', { names: formatList(ran) })
        : t('deviceDetail.simulation.nothingRan'),
    message: notes.join(' '),
  };
}
