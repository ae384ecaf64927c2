import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { TabHeader } from '@/components/TabHeader';
import { Column } from '@/components/ui/Column';
import { useIsCompact } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useValueAfterPaint } from '@/components/ui/useValueAfterPaint';
import type { TabParamList } from '@/routes';
import { t } from '@/translations';

import { DeviceList } from './components/DeviceList';

export function DevicesScreen({ route }: BottomTabScreenProps<TabParamList, 'Devices'>) {
  const isCompact = useIsCompact();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const query = useValueAfterPaint(text.trim());

  // Each link to a filter arrives as a new params object, and starts with an empty query.
  const [appliedParams, setAppliedParams] = useState(route.params);
  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params);
    setFilter(route.params.filter);
    setText('');
  }

  return (
    <Screen>
      <TabHeader title={t('common.tab.Devices')} />
      <Column className="pt-1">
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t(isCompact ? 'devices.searchShort' : 'devices.search')}
        />
      </Column>
      <DeviceList query={query} selectedFilter={filter} onSelectFilter={setFilter} />
    </Screen>
  );
}
