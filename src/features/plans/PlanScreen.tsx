import { Screen } from '@/components/ui/Screen';
import type { StackScreenProps } from '@/routes';
import { useSnapshot } from '@/state/hooks';

import { PlanView } from './canvas/PlanView';
import { MissingPlanScreen } from './components/MissingPlanScreen';
import { usePlan } from './usePlan';

export function PlanScreen({ route }: StackScreenProps<'Plan'>) {
  const { planId, startsEditing = false } = route.params;
  const { home } = useSnapshot();
  const plan = usePlan(planId);
  if (plan?.homeId !== home.id) return <MissingPlanScreen />;
  return (
    <Screen>
      <PlanView plan={plan} startsEditing={startsEditing} />
    </Screen>
  );
}
