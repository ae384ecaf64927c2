import type { Automation } from '../home/automationTypes';
import { listConditions } from '../home/listConditions';

export function hasSolarTrigger({ triggers }: Pick<Automation, 'triggers'>): boolean {
  return triggers.some(({ type }) => type === 'solar');
}

/** True if a trigger or a condition of automation needs the home's coordinates. */
export function dependsOnSun(automation: Automation): boolean {
  return (
    hasSolarTrigger(automation) ||
    listConditions(automation.condition).some(({ type }) => type === 'solar')
  );
}
