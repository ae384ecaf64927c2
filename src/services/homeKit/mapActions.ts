import { isNil, sortBy, uniq, uniqBy } from 'es-toolkit';

import type { Action, UnreadableAction } from '@/domain/home/automationTypes';
import { CHARACTERISTIC_NAMES } from '@/domain/home/characteristics';

import type { CharacteristicIndex } from './CharacteristicIndex';
import { decodeValue } from './characteristicValues';
import type { HomeKitAction, HomeKitActionSet } from './homeKitTypes';
import { mapValidItems } from './mapValidItems';

const SHORTCUT_CLASS_NAME = 'HMShortcutAction';

function mapAction(
  action: HomeKitAction | undefined,
  characteristicIndex: CharacteristicIndex,
): Action | UnreadableAction {
  if (action?.kind !== 'write') {
    return action?.className === SHORTCUT_CLASS_NAME ? 'shortcut' : 'other';
  }
  const reference = characteristicIndex.get(action.characteristicId);
  if (!reference || isNil(action.value)) return 'other';
  const { endpointId, characteristicId, characteristic } = reference;
  const value = decodeValue(characteristic, action.value);
  return Number.isNaN(value) ? 'other' : { endpointId, characteristicId, characteristic, value };
}

/** Returns the union of actionSets. HomeKit's sets are unordered, so the actions are sorted. */
export function mapActions(
  actionSets: HomeKitActionSet[],
  characteristicIndex: CharacteristicIndex,
): { actions: Action[]; unreadableActions: UnreadableAction[] } {
  const results = mapValidItems(actionSets, ({ actions }) =>
    actions.map((action) => mapAction(action, characteristicIndex)),
  ).flat();
  const actions = uniqBy(
    results.filter((result) => typeof result === 'object'),
    ({ characteristicId, value }) => `${characteristicId}=${value}`,
  );
  return {
    actions: sortBy(actions, [
      'endpointId',
      ({ characteristic }) => CHARACTERISTIC_NAMES.indexOf(characteristic),
      'characteristicId',
    ]),
    unreadableActions: uniq(results.filter((result) => typeof result === 'string')).sort(),
  };
}
