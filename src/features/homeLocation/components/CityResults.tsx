import { compact, uniq } from 'es-toolkit';
import { useMemo } from 'react';

import { HighlightedText } from '@/components/HighlightedText';
import { EmptyIcon, EmptyState } from '@/components/ui/EmptyState';
import { IconWell } from '@/components/ui/IconWell';
import { Row } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { searchCities } from '@/domain/location/cities';
import type { LocationSetting } from '@/state/createSettingsState';
import { t } from '@/translations';

type Props = { query: string; onSelect(location: LocationSetting): void };

export function CityResults({ query, onSelect }: Props) {
  const cities = useMemo(() => searchCities(query), [query]);
  if (cities.length === 0) {
    return (
      <EmptyState
        illustration={<EmptyIcon icon="map-search-outline" />}
        title={t('location.noMatch.title', { query })}
        message={t('location.noMatch.message')}
      />
    );
  }
  return (
    <RowCard>
      {cities.map(({ name, province, country, latitude, longitude, timeZone, searchText }) => (
        <Row
          key={`${name},${latitude},${longitude}`}
          leading={<IconWell icon="map-marker-outline" />}
          onPress={() => onSelect({ label: name, latitude, longitude, timeZone })}
        >
          <HighlightedText text={name} query={query} searchText={searchText} weight="semibold" />
          <Text size="detail" color="muted">
            {uniq(compact([province, country])).join(', ')}
          </Text>
        </Row>
      ))}
    </RowCard>
  );
}
