import type { Command, CommandResult } from '@/domain/commands/types';
import { formatFailure } from '@/formatting/formatFailure';
import { useAppState, useCommandState, useSnapshot } from '@/state/hooks';

import { type Toast, useShowToast } from './ui/ToastProvider';

type Feedback = {
  /** Names the device, scene or automation in the toast of a failure. */
  subject: string;
  /** Absent for a control that shows its own result. */
  createSuccessToast?(result: CommandResult): Toast;
};

/** Returns a function that runs a command and reports its result with a haptic and a toast. */
export function useRunCommand() {
  const { commands, system } = useAppState();
  const snapshot = useSnapshot();
  const showToast = useShowToast();

  return async (command: Command, { subject, createSuccessToast }: Feedback) => {
    const result = await commands.requestCommand(command);
    if (!result) return;
    const failureMessage = formatFailure(result, snapshot);
    if (failureMessage) {
      system.playHaptic('error');
      showToast({ kind: 'error', title: subject, message: failureMessage });
    } else if (createSuccessToast) {
      system.playHaptic('success');
      showToast(createSuccessToast(result));
    }
  };
}

export function useIsCommandRunning(commandId: string): boolean {
  return useCommandState(({ runningCommandIds }) => runningCommandIds.includes(commandId));
}
