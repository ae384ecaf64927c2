import { View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { FilterChip } from '@/components/ui/FilterChip';
import { useIsCompact } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { AUTOMATION_SORTS, type AutomationSort } from '@/domain/automations/sortAutomations';
import { t } from '@/translations';

type Props = { selectedSort: AutomationSort; onSelect(sort: AutomationSort): void };

export function SortBar({ selectedSort, onSelect }: Props) {
  const label = t(useIsCompact() ? 'automations.sortShort' : 'automations.sortBy');
  return (
    <Column className="pb-2">
      <View role="radiogroup" className="flex-row flex-wrap items-center gap-x-1.5">
        <Text size="detail" weight="medium" color="muted" className="px-0.5">
          {label}
        </Text>
        {AUTOMATION_SORTS.map((sort) => (
          <FilterChip
            key={sort}
            label={t(`automations.sort.${sort}`)}
            isSelected={sort === selectedSort}
            onPress={() => onSelect(sort)}
          />
        ))}
      </View>
    </Column>
  );
}
