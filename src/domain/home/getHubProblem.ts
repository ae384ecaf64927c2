import type { Home } from './types';

/** Returns why the automations of home will not run, or undefined if nothing is known to stop them. */
export function getHubProblem({ hubState }: Home) {
  return hubState === 'disconnected' || hubState === 'notAvailable' ? hubState : undefined;
}
