import { createValueActions } from '@/domain/commands/controlActions';
import type { Action } from '@/domain/home/automationTypes';
import type { CharacteristicName, CharacteristicValue } from '@/domain/home/characteristics';
import { getValue, isResponding } from '@/domain/home/liveValues';
import type { Endpoint } from '@/domain/home/types';
import { useAppState, useCommandState, useLiveState } from '@/state/hooks';

import { useRunCommand } from '../useRunCommand';

/**
 * Binds a control to one characteristic. `value` is the requested value while a write is pending,
 * the device's value otherwise, and undefined until the device has responded.
 */
export function useControl(endpoint: Endpoint, name: CharacteristicName) {
  const { system } = useAppState();
  const runCommand = useRunCommand();
  const characteristicId = endpoint.characteristics[name]?.id ?? '';
  const pendingValue = useCommandState(
    ({ unsettledActions }) => unsettledActions[characteristicId]?.value,
  );
  const liveValue = useLiveState((live) =>
    isResponding(endpoint.accessoryId, live) ? getValue(endpoint, name, live.values) : undefined,
  );

  function sendActions(actions: Action[]) {
    system.playHaptic('selection');
    void runCommand({ actions }, { subject: endpoint.name });
  }

  return {
    value: pendingValue ?? liveValue,
    isPending: pendingValue !== undefined,
    setValue: (value: CharacteristicValue) =>
      sendActions(createValueActions(endpoint, name, value)),
    sendActions,
  };
}
