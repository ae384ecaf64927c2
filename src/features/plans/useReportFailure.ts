import { useShowToast } from '@/components/ui/ToastProvider';
import type { PlanFailure } from '@/domain/plans/types';
import type { ImageFailure } from '@/services/planImages/PlanImageService';

import { formatPlanFailure } from './formatPlanFailure';

/** Returns a function that shows the failure of a plan action, if its result has one. */
export function useReportFailure() {
  const showToast = useShowToast();
  return ({ failure }: { failure?: PlanFailure | ImageFailure }) => {
    if (!failure || failure === 'canceled') return;
    showToast({ kind: 'error', ...formatPlanFailure(failure) });
  };
}
