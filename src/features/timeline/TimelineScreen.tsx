import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { TabHeader } from '@/components/TabHeader';
import { Column } from '@/components/ui/Column';
import { COLUMN_STYLE, LIST_DRAW_DISTANCE, useTabBarPadding } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenGlow } from '@/components/ui/ScreenGlow';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useSnapshot, useTimeline } from '@/state/hooks';
import { t } from '@/translations';

import { buildTimelineItems, type TimelineItem } from './buildTimelineItems';
import { EmptyTimeline } from './components/EmptyTimeline';
import { SummaryCard } from './components/SummaryCard';
import { TimelineBanners } from './components/TimelineBanners';
import { TimelineItemView } from './components/TimelineItemView';
import { useScrollToTime } from './useScrollToTime';

export function TimelineScreen() {
  const { home } = useSnapshot();
  const timeline = useTimeline((state) => state);
  const refreshControl = useRefreshControl();
  const paddingBottom = useTabBarPadding();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [listTop, setListTop] = useState(0);
  const [expandedTimestamps, setExpandedTimestamps] = useState<number[]>([]);
  useScrollToTop(listRef);

  const items = useMemo(
    () => buildTimelineItems(timeline, home.timeZone, expandedTimestamps),
    [timeline, home.timeZone, expandedTimestamps],
  );
  const headerIndexes = useMemo(
    () =>
      items.flatMap(({ type }, index) => (type === 'day' || type === 'untimedHeader' ? index : [])),
    [items],
  );
  const scrollToTime = useScrollToTime(listRef, items);

  function toggleCard(timestampMs: number) {
    setExpandedTimestamps((current) => xor(current, [timestampMs]));
  }

  function renderItem({ item, target }: ListRenderItemInfo<TimelineItem>) {
    const content = <TimelineItemView item={item} onToggleCard={toggleCard} />;
    if (target !== 'StickyHeader') return content;
    return (
      <View className="overflow-hidden bg-background">
        <ScreenGlow offsetY={listTop} />
        <Column>{content}</Column>
      </View>
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common.tab.Timeline')} />
      <View className="flex-1" onLayout={({ nativeEvent }) => setListTop(nativeEvent.layout.y)}>
        <FlashList
          key={home.id}
          ref={listRef}
          testID="timeline-list"
          data={items}
          renderItem={renderItem}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          drawDistance={LIST_DRAW_DISTANCE}
          stickyHeaderIndices={headerIndexes}
          contentContainerStyle={[COLUMN_STYLE, { paddingBottom }]}
          ListHeaderComponent={
            <View className="gap-3 pt-1 pb-3">
              <TimelineBanners />
              {timeline.entries.length > 0 ? (
                <SummaryCard onSelectTime={scrollToTime} />
              ) : (
                <EmptyTimeline />
              )}
            </View>
          }
          {...refreshControl}
        />
      </View>
    </Screen>
  );
}
