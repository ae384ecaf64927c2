import { compact, minBy, once, orderBy } from 'es-toolkit';

import type { Coordinates } from '../home/types';
import { createSearchText, type Searchable } from '../search/searchIndex';
import { searchItems } from '../search/searchItems';
import { isValidTimeZone } from '../time/localTime';

const MAX_RESULT_COUNT = 12;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Names that people type for a country and that the data set lacks, by ISO 3166 code. */
const COUNTRY_ALIASES: Record<string, string> = {
  GBR: 'UK Great Britain England Scotland Wales',
  ARE: 'UAE',
  NLD: 'Holland',
};

export type City = Coordinates &
  Searchable & { name: string; province: string; country: string; timeZone: string };

/** Returns the cities, most populous first. The 1.9 MB data set is evaluated on first use. */
export const loadCities = once((): City[] => {
  const { cityMapping }: typeof import('city-timezones') = require('city-timezones');
  return orderBy(cityMapping, ['pop'], ['desc'])
    .filter(({ timezone }) => timezone)
    .map((row) => ({
      name: row.city,
      province: row.province,
      country: row.country,
      timeZone: row.timezone,
      latitude: row.lat,
      longitude: row.lng,
      searchText: createSearchText([
        row.city,
        compact([
          row.province,
          row.state_ansi,
          row.country,
          row.iso3,
          COUNTRY_ALIASES[row.iso3],
        ]).join(' '),
      ]),
    }));
});

export function searchCities(query: string): City[] {
  return searchItems(loadCities(), query)
    .slice(0, MAX_RESULT_COUNT)
    .filter(({ timeZone }) => isValidTimeZone(timeZone));
}

export function findNearestCity({ latitude, longitude }: Coordinates): City | undefined {
  const longitudeScale = Math.cos(latitude * RADIANS_PER_DEGREE);
  return minBy(loadCities(), (city) =>
    Math.hypot(city.latitude - latitude, (city.longitude - longitude) * longitudeScale),
  );
}
