import { groupBy, uniqBy } from 'es-toolkit';

import type { Action } from '../home/automationTypes';

/**
 * Returns the actions to write, one per characteristic. For an endpoint that is switched off that is
 * only its power, because writing a brightness or a colour switches many lights back on.
 */
export function selectWrites(actions: Action[]): Action[] {
  return Object.values(groupBy(actions, ({ endpointId }) => endpointId)).flatMap((group) => {
    const powerOff = group.find(
      ({ characteristic, value }) => characteristic === 'power' && !value,
    );
    return powerOff ?? uniqBy(group, ({ characteristicId }) => characteristicId);
  });
}
