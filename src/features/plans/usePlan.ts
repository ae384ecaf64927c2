import { useShowToast } from '@/components/ui/ToastProvider';
import type { FloorPlan, PlanFailure } from '@/domain/plans/types';
import type { ImageFailure } from '@/services/planImages/PlanImageService';
import { usePlanState } from '@/state/hooks';
import { t } from '@/translations';

export function usePlan(planId: string): FloorPlan | undefined {
  return usePlanState(({ plans }) => plans.find(({ id }) => id === planId));
}

/** Returns a function that shows the failure of a plan action, if its result has one. */
export function useReportFailure() {
  const showToast = useShowToast();
  return ({ failure }: { failure?: PlanFailure | ImageFailure }) => {
    if (!failure || failure === 'canceled') return;
    showToast({
      kind: 'error',
      title: t(`plans.failure.${failure}.title`),
      message: t(`plans.failure.${failure}.message`),
    });
  };
}
