import { Button } from '@/components/ui/Button';
import { usePendingTask } from '@/components/usePendingTask';
import { useAppState } from '@/state/hooks';
import { t } from '@/translations';

export function CheckAgainButton() {
  const { live } = useAppState();
  const [isChecking, startChecking] = usePendingTask(live.readAllAccessories);
  return (
    <Button
      label={t('devices.checkAgain')}
      icon="refresh"
      variant="card"
      isPending={isChecking}
      onPress={startChecking}
      className="mt-1 self-center"
    />
  );
}
