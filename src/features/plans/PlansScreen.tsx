import { useDeferredValue } from 'react';
import { ScrollView } from 'react-native';

import { AccountChangeBanner } from '@/components/AccountChangeBanner';
import { TabHeader } from '@/components/TabHeader';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useTabBarPadding } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSheetRef } from '@/components/ui/Sheet';
import { usePlanState, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { AddPlanSheet } from './components/AddPlanSheet';
import { PlanCard } from './components/PlanCard';
import { PlanIllustration } from './components/PlanIllustration';

export function PlansScreen() {
  const { home } = useSnapshot();
  // This screen stays mounted behind the editor, whose changes should not wait for the previews.
  const plans = useDeferredValue(usePlanState((state) => state.plans));
  const paddingBottom = useTabBarPadding();
  const sheetRef = useSheetRef();
  const homePlans = plans.filter(({ homeId }) => homeId === home.id);
  const unassignedPlans = plans.filter(({ homeId }) => homeId === undefined);
  const isEmpty = homePlans.length + unassignedPlans.length === 0;
  const openSheet = () => sheetRef.current?.present();

  return (
    <Screen>
      <TabHeader title={t('common.tab.Plans')}>
        {!isEmpty && (
          <IconButton
            icon="plus"
            variant="primary"
            accessibilityLabel={t('plans.add')}
            onPress={openSheet}
          />
        )}
      </TabHeader>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <Column className="gap-3 pt-1">
          <AccountChangeBanner />
          {isEmpty && (
            <EmptyState
              illustration={<PlanIllustration />}
              title={t('plans.empty.title')}
              message={t('plans.empty.message')}
            >
              <Button label={t('plans.add')} icon="plus" onPress={openSheet} className="mt-1" />
            </EmptyState>
          )}
          {homePlans.map((plan) => (
            <PlanCard key={plan.id} plan={plan} />
          ))}
          {unassignedPlans.length > 0 && <SectionHeader title={t('plans.unassigned')} />}
          {unassignedPlans.map((plan) => (
            <PlanCard key={plan.id} plan={plan} />
          ))}
        </Column>
      </ScrollView>
      <AddPlanSheet ref={sheetRef} />
    </Screen>
  );
}
