import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { FilterChip } from '@/components/ui/FilterChip';
import { useIsWide } from '@/components/ui/layout';
import { DEVICE_FILTERS, type DeviceFilter } from '@/domain/devices/deviceFilters';
import { t } from '@/translations';

import type { DeviceResults } from '../useDeviceResults';

/** Keeps part of the previous chip visible beside the selected one. */
const LEADING_SPACE = 110;

type Props = {
  results: DeviceResults;
  selectedFilter: DeviceFilter;
  onSelect(filter: DeviceFilter): void;
};

export function FilterBar({ results, selectedFilter, onSelect }: Props) {
  const isWide = useIsWide();
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<DeviceFilter, number>());

  const revealSelectedChip = useCallback(() => {
    const chipOffset = chipOffsets.current.get(selectedFilter) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, chipOffset - LEADING_SPACE) });
  }, [selectedFilter]);
  useEffect(revealSelectedChip, [revealSelectedChip]);

  const chips = DEVICE_FILTERS.map((filter) => (
    <FilterChip
      key={filter}
      label={t(`devices.filter.${filter}`)}
      count={results[filter].length}
      isSelected={filter === selectedFilter}
      onPress={() => onSelect(filter)}
      onLayout={({ nativeEvent }) => {
        chipOffsets.current.set(filter, nativeEvent.layout.x);
        if (filter === selectedFilter) revealSelectedChip();
      }}
    />
  ));

  if (isWide) {
    return (
      <Column role="radiogroup" className="flex-row flex-wrap gap-x-1.5 py-1.5">
        {chips}
      </Column>
    );
  }
  return (
    <View role="radiogroup">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollsToTop={false}
        contentContainerClassName="gap-1.5 px-4 py-1.5"
      >
        {chips}
      </ScrollView>
    </View>
  );
}
