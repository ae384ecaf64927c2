import type { FloorPlan } from '@/domain/plans/types';
import { usePlanState } from '@/state/hooks';

export function usePlan(planId: string): FloorPlan | undefined {
  return usePlanState(({ plans }) => plans.find(({ id }) => id === planId));
}
