import { View } from 'react-native';

import { HubBanner } from '@/components/HubBanner';
import { OpenHomeAppButton } from '@/components/OpenHomeAppButton';
import { DuskIllustration } from '@/components/ui/DuskIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import type { AutomationItem, AutomationSort } from '@/domain/automations/sortAutomations';
import { useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

export function AutomationNotices({
  items,
  sort,
}: {
  items: AutomationItem[];
  sort: AutomationSort;
}) {
  const { isAdministrator } = useSnapshot().home;
  if (items.length === 0) {
    return (
      <EmptyState
        illustration={<DuskIllustration scene="night" badgeIcon="lightning-bolt-outline" />}
        title={t('automations.empty')}
        message={t('automations.editingHint')}
      >
        <OpenHomeAppButton variant="soft" size="small" />
      </EmptyState>
    );
  }
  const lacksDates =
    sort === 'modified' && items.some(({ modifiedAtMs }) => modifiedAtMs === undefined);
  return (
    <View className="gap-3">
      <HubBanner />
      {!isAdministrator && (
        <Notice icon="account-lock-outline" text={t('automations.notAdministrator')} />
      )}
      {lacksDates && <Notice icon="information-outline" text={t('automations.noModifiedDates')} />}
      {/* Adds one more gap below the last notice, and none when there is no notice. */}
      <View />
    </View>
  );
}
