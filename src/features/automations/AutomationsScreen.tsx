import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';

import { OpenHomeAppButton } from '@/components/OpenHomeAppButton';
import { TabHeader } from '@/components/TabHeader';
import { CardSegment } from '@/components/ui/Card';
import { COLUMN_STYLE, LIST_DRAW_DISTANCE, useTabBarPadding } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useValueAfterPaint } from '@/components/ui/useValueAfterPaint';
import { useRefreshControl } from '@/components/useRefreshControl';
import type { AutomationItem, AutomationSort } from '@/domain/automations/sortAutomations';
import { useAppState, useSettings } from '@/state/hooks';
import { t } from '@/translations';

import { AutomationNotices } from './components/AutomationNotices';
import { AutomationRow } from './components/AutomationRow';
import { SortBar } from './components/SortBar';
import { useAutomationItems } from './useAutomationItems';

function EditingHint() {
  return (
    <View className="items-center">
      <Text size="detail" color="muted" className="text-center">
        {t('automations.editingHint')}
      </Text>
      <OpenHomeAppButton variant="plain" size="small" />
    </View>
  );
}

export function AutomationsScreen() {
  const { settings } = useAppState();
  const selectedSort = useSettings((state) => state.automationSort);
  const sort = useValueAfterPaint(selectedSort);
  const { items, pinPosition } = useAutomationItems(sort);
  const refreshControl = useRefreshControl();
  const paddingBottom = useTabBarPadding();
  const listRef = useRef<FlashListRef<AutomationItem>>(null);
  useScrollToTop(listRef);

  function selectSort(automationSort: AutomationSort) {
    settings.updateSettings({ automationSort });
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <Screen>
      <TabHeader title={t('common.tab.Automations')} />
      {items.length > 0 && <SortBar selectedSort={selectedSort} onSelect={selectSort} />}
      <FlashList
        ref={listRef}
        testID="automation-list"
        data={items}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <AutomationRow
              item={item}
              showsModifiedDate={sort === 'modified'}
              onToggle={pinPosition}
            />
          </CardSegment>
        )}
        keyExtractor={({ automation }) => automation.id}
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={LIST_DRAW_DISTANCE}
        contentContainerStyle={[COLUMN_STYLE, { paddingBottom }]}
        ListHeaderComponent={<AutomationNotices items={items} sort={sort} />}
        ListFooterComponent={items.length > 0 ? EditingHint : null}
        {...refreshControl}
      />
    </Screen>
  );
}
