import { StackHeader } from '@/components/StackHeader';
import { IconButton } from '@/components/ui/IconButton';
import type { FloorPlan } from '@/domain/plans/types';
import { t } from '@/translations';

import { useMarkerCounts } from '../useMarkerCounts';

type Props = { plan: FloorPlan; isEditing: boolean; onToggleEditing(): void };

export function PlanHeader({ plan, isEditing, onToggleEditing }: Props) {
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
        onPress={onToggleEditing}
      />
    </StackHeader>
  );
}
