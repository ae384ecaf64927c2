import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';

import { COLUMN_STYLE, LIST_DRAW_DISTANCE, useTabBarPadding } from '@/components/ui/layout';
import { KEYBOARD_SCROLL_PROPS } from '@/components/ui/ScrollColumn';
import { useValueAfterPaint } from '@/components/ui/useValueAfterPaint';
import { useRefreshControl } from '@/components/useRefreshControl';
import type { DeviceFilter } from '@/domain/devices/deviceFilters';
import { useSnapshot } from '@/state/hooks';

import type { DeviceListRow } from '../buildDeviceRows';
import { useDeviceResults } from '../useDeviceResults';
import { useDeviceRows } from '../useDeviceRows';
import { AttentionBanner } from './AttentionBanner';
import { CheckAgainButton } from './CheckAgainButton';
import { DeviceListRowView } from './DeviceListRowView';
import { EmptyResults } from './EmptyResults';
import { FilterBar } from './FilterBar';

type Props = {
  query: string;
  selectedFilter: DeviceFilter;
  onSelectFilter(filter: DeviceFilter): void;
};

export function DeviceList({ query, selectedFilter, onSelectFilter }: Props) {
  const filter = useValueAfterPaint(selectedFilter);
  const homeId = useSnapshot().home.id;
  const results = useDeviceResults(query);
  const { rows, setStripExpanded } = useDeviceRows(results, query, filter);
  const refreshControl = useRefreshControl();
  const paddingBottom = useTabBarPadding();
  const listRef = useRef<FlashListRef<DeviceListRow>>(null);
  useScrollToTop(listRef);
  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [query, filter, homeId]);

  const problemCount = results.problems.length;

  return (
    <>
      <FilterBar results={results} selectedFilter={selectedFilter} onSelect={onSelectFilter} />
      <FlashList
        ref={listRef}
        testID="device-list"
        data={rows}
        renderItem={({ item }) => (
          <DeviceListRowView row={item} query={query} onSetExpanded={setStripExpanded} />
        )}
        keyExtractor={({ key }) => key}
        drawDistance={LIST_DRAW_DISTANCE}
        getItemType={({ type }) => type}
        maintainVisibleContentPosition={{ disabled: true }}
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={[COLUMN_STYLE, { paddingBottom }]}
        ListHeaderComponent={
          <>
            {filter === 'all' && query === '' && problemCount > 0 && (
              <AttentionBanner
                problemCount={problemCount}
                onPress={() => onSelectFilter('problems')}
              />
            )}
            {rows.length === 0 && (
              <EmptyResults
                results={results}
                query={query}
                filter={filter}
                onSelectFilter={onSelectFilter}
              />
            )}
          </>
        }
        ListFooterComponent={filter === 'problems' && query === '' ? CheckAgainButton : null}
        {...refreshControl}
      />
    </>
  );
}
