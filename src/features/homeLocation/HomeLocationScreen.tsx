import { useDeferredValue, useEffect, useState } from 'react';

import { StackHeader } from '@/components/StackHeader';
import { Column } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { SearchField } from '@/components/ui/SearchField';
import { useShowToast } from '@/components/ui/ToastProvider';
import { loadCities } from '@/domain/location/cities';
import { getSearchIndex } from '@/domain/search/searchIndex';
import { formatTimeZone } from '@/formatting/formatTimeZone';
import type { StackScreenProps } from '@/routes';
import type { LocationSetting } from '@/state/createSettingsState';
import { useAppState, useHomeState } from '@/state/hooks';
import { t } from '@/translations';

import { CityResults } from './components/CityResults';
import { CurrentPositionCard } from './components/CurrentPositionCard';
import { LocationSummary } from './components/LocationSummary';

export function HomeLocationScreen({ route, navigation }: StackScreenProps<'HomeLocation'>) {
  const { homeId } = route.params;
  const { home } = useAppState();
  const homeName = useHomeState(({ homes }) => homes.find(({ id }) => id === homeId)?.name);
  const showToast = useShowToast();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  // Indexing the cities now spares the first keystroke, without delaying the screen's transition.
  useEffect(
    () => navigation.addListener('transitionEnd', () => getSearchIndex(loadCities())),
    [navigation],
  );

  function saveLocation(location: LocationSetting) {
    // A position fix can arrive after the user has left the screen or has chosen a city.
    if (!navigation.isFocused()) return;
    void home.changeLocation(homeId, location);
    showToast({
      kind: 'success',
      title: t('location.saved'),
      message: `${location.label} · ${formatTimeZone(location.timeZone)}`,
    });
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader title={t('location.title')} subtitle={homeName} />
      <Column className="pt-1 pb-2">
        <SearchField value={query} onChangeText={setQuery} placeholder={t('location.search')} />
      </Column>
      <ScrollColumn>
        {deferredQuery ? (
          <CityResults query={deferredQuery} onSelect={saveLocation} />
        ) : (
          <>
            <CurrentPositionCard onLocate={saveLocation} />
            <LocationSummary homeId={homeId} />
          </>
        )}
      </ScrollColumn>
    </Screen>
  );
}
