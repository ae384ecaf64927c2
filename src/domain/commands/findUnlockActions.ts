import { uniqBy } from 'es-toolkit';

import type { Action } from '../home/automationTypes';
import { CHARACTERISTIC_DEFINITIONS } from '../home/characteristics';
import { findEndpoint } from '../home/getHomeIndex';
import type { HomeSnapshot } from '../home/types';

function isUnlockAction({ characteristic, endpointId, value }: Action, snapshot: HomeSnapshot) {
  if (characteristic === 'targetPosition') {
    return findEndpoint(snapshot, endpointId)?.kind === 'door' && value !== 0;
  }
  return CHARACTERISTIC_DEFINITIONS[characteristic].unlockValue === value;
}

/** Returns one action per lock that is unlocked, door that is opened and alarm that is disarmed. */
export function findUnlockActions(actions: Action[], snapshot: HomeSnapshot): Action[] {
  const unlockActions = actions.filter((action) => isUnlockAction(action, snapshot));
  return uniqBy(unlockActions, ({ endpointId }) => endpointId);
}
