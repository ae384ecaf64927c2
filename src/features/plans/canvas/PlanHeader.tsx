import { StackHeader } from '@/components/StackHeader';
import { IconButton } from '@/components/ui/IconButton';
import { useOptimisticValue } from '@/components/ui/useOptimisticValue';
import type { FloorPlan } from '@/domain/plans/types';
import { t } from '@/translations';

import { useMarkerCounts } from '../useMarkerCounts';

type Props = { plan: FloorPlan; showsEditor: boolean; onSetEditing(isEditing: boolean): void };

export function PlanHeader({ plan, showsEditor, onSetEditing }: Props) {
  const [isEditing, setEditing] = useOptimisticValue(showsEditor, onSetEditing);
  const { onCount } = useMarkerCounts(plan);
  const summary = t('plans.onSummary', { onCount, count: plan.markers.length });
  return (
    <StackHeader
      title={plan.name}
      subtitle={isEditing ? t('plans.editor.subtitle') : summary}
      isFloating
    >
      <IconButton
        icon={isEditing ? 'check' : 'pencil-outline'}
        variant={isEditing ? 'primary' : 'raised'}
        accessibilityLabel={t(isEditing ? 'plans.editor.done' : 'plans.editor.start')}
        onPress={() => setEditing(!isEditing)}
      />
    </StackHeader>
  );
}
