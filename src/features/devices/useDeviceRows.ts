import { useMemo, useState } from 'react';

import type { DeviceFilter } from '@/domain/devices/deviceFilters';
import { findMatchingEndpoints } from '@/domain/devices/searchDevices';
import type { DeviceItem } from '@/domain/devices/types';
import { getCategory } from '@/domain/home/endpointKinds';
import { useSnapshot } from '@/state/hooks';

import { buildDeviceRows, buildProblemRows } from './buildDeviceRows';
import type { DeviceResults } from './useDeviceResults';

const MAX_INITIALLY_EXPANDED_COUNT = 6;

/** A strip of ordinary size starts open, as does one that is listed because of particular sockets. */
function isExpandedByDefault(strip: DeviceItem, query: string, filter: DeviceFilter): boolean {
  if (query === '' && strip.endpoints.length <= MAX_INITIALLY_EXPANDED_COUNT) return true;
  const hasOtherKinds =
    filter !== 'all' && strip.endpoints.some(({ kind }) => getCategory(kind) !== filter);
  return hasOtherKinds || findMatchingEndpoints(strip, query).length > 0;
}

export function useDeviceRows(results: DeviceResults, query: string, filter: DeviceFilter) {
  const { rooms } = useSnapshot();
  // The user's choice holds for one query, so that a collapsed strip cannot hide a later match.
  const [expansionChoices, setExpansionChoices] = useState<Record<string, boolean>>({});

  function setStripExpanded(stripId: string, isExpanded: boolean) {
    const choiceKey = `${stripId}:${query}`;
    setExpansionChoices((choices) => ({ ...choices, [choiceKey]: isExpanded }));
  }

  const items = results[filter];
  const problems = filter === 'problems' ? results.problems : undefined;
  const rows = useMemo(() => {
    if (problems) return buildProblemRows(problems);
    return buildDeviceRows(
      items,
      query === '' ? rooms : undefined,
      (strip) =>
        expansionChoices[`${strip.id}:${query}`] ?? isExpandedByDefault(strip, query, filter),
    );
  }, [items, problems, rooms, query, filter, expansionChoices]);

  return { rows, setStripExpanded };
}
