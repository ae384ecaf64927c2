import type { StackScreenProps } from '@/routes';
import { useAppState } from '@/state/hooks';
import { t } from '@/translations';

import { MissingPlanScreen } from './components/MissingPlanScreen';
import { PlanNameForm } from './components/PlanNameForm';
import { PlanPicture } from './components/PlanPicture';
import { usePlan } from './usePlan';
import { useReportFailure } from './useReportFailure';

export function RenamePlanScreen({ route, navigation }: StackScreenProps<'RenamePlan'>) {
  const { planId } = route.params;
  const { plans } = useAppState();
  const plan = usePlan(planId);
  const reportFailure = useReportFailure();
  if (!plan) return <MissingPlanScreen />;

  async function renamePlan(name: string) {
    const result = plans.renamePlan(planId, name);
    if (result.failure) reportFailure(result);
    else navigation.goBack();
  }

  return (
    <PlanNameForm
      title={t('plans.rename')}
      initialName={plan.name}
      submitLabel={t('plans.saveName')}
      onSubmit={renamePlan}
    >
      <PlanPicture source={plan.source} image={plan.image} />
    </PlanNameForm>
  );
}
