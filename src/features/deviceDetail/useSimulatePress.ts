import { useShowToast } from '@/components/ui/ToastProvider';
import { useIsCommandRunning, useRunCommand } from '@/components/useRunCommand';
import { planSimulation } from '@/domain/buttons/planSimulation';
import type { PressType } from '@/domain/home/automationTypes';
import type { Endpoint } from '@/domain/home/types';
import { formatSimulation } from '@/formatting/formatSimulation';
import { useAppState, useFormatOptions, useSnapshot } from '@/state/hooks';

export function useSimulatePress(button: Endpoint, press: PressType) {
  const { live, system } = useAppState();
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  const runCommand = useRunCommand();
  const showToast = useShowToast();
  const commandId = `${button.id}:${press}`;

  function simulatePress() {
    const simulation = planSimulation(
      snapshot,
      live.store.getState(),
      button,
      press,
      system.getNowMs(),
    );
    const { title, message } = formatSimulation(simulation, snapshot, options);
    const toast = { kind: message ? 'info' : 'success', title, message } as const;
    if (simulation.actions.length === 0) return showToast(toast);
    void runCommand(
      { id: commandId, actions: simulation.actions },
      { subject: button.name, createSuccessToast: () => toast },
    );
  }

  return { simulatePress, isRunning: useIsCommandRunning(commandId) };
}
