import { isJammed, isNotResponding } from '@/domain/home/liveValues';
import type { Endpoint } from '@/domain/home/types';
import { formatErrorCode } from '@/formatting/formatFailure';
import { useAppState, useLiveState } from '@/state/hooks';
import { t } from '@/translations';

import { Banner } from './ui/Banner';
import { Button } from './ui/Button';
import { usePendingTask } from './usePendingTask';

type Props = { accessoryId: string; endpoint: Endpoint | undefined };

/** Gives advice while a device is not responding or is jammed. */
export function ProblemBanner({ accessoryId, endpoint }: Props) {
  const { live } = useAppState();
  const [isChecking, startChecking] = usePendingTask(() => live.readAccessories([accessoryId]));
  const code = useLiveState((state) => {
    if (isNotResponding(accessoryId, state)) return 'unreachable';
    return endpoint && isJammed(endpoint, state.values) ? 'jammed' : undefined;
  });
  if (!code) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={t(`deviceDetail.problem.${code}`)}
      message={formatErrorCode(code, endpoint?.kind)}
    >
      <Button
        label={t('devices.checkAgain')}
        size="small"
        variant="card"
        isPending={isChecking}
        onPress={startChecking}
      />
    </Banner>
  );
}
