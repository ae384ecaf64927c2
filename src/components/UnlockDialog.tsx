import { formatConfirmation } from '@/formatting/formatConfirmation';
import { useAppState, useCommandState, useSnapshot } from '@/state/hooks';

import { Dialog } from './ui/Dialog';

export function UnlockDialog() {
  const { commands } = useAppState();
  const snapshot = useSnapshot();
  const pendingCommand = useCommandState((state) => state.pendingCommand);
  if (!pendingCommand) return null;
  return (
    <Dialog
      icon="lock-open-variant-outline"
      {...formatConfirmation(pendingCommand.unlockActions, snapshot)}
      onConfirm={commands.confirmCommand}
      onCancel={commands.cancelCommand}
    />
  );
}
