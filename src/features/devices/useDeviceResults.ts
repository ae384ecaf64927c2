import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { buildDeviceList } from '@/domain/devices/buildDeviceList';
import { groupByKind } from '@/domain/devices/deviceFilters';
import {
  buildProblemItems,
  findJammedLocks,
  findUnresponsiveAccessories,
} from '@/domain/devices/problems';
import { searchDevices } from '@/domain/devices/searchDevices';
import { getSearchIndex } from '@/domain/search/searchIndex';
import { useLiveState, useSnapshot } from '@/state/hooks';

export type DeviceResults = ReturnType<typeof useDeviceResults>;

/** Returns, for each filter, the items that match query. Only `problems` depends on live state. */
export function useDeviceResults(query: string) {
  const snapshot = useSnapshot();
  const items = useMemo(() => buildDeviceList(snapshot), [snapshot]);
  // Indexing now spares the first keystroke.
  useEffect(() => void getSearchIndex(items), [items]);
  const all = useMemo(() => searchDevices(items, query), [items, query]);
  const itemsByKind = useMemo(() => groupByKind(all), [all]);

  const unresponsiveAccessories = useLiveState(
    useShallow((live) => findUnresponsiveAccessories(snapshot, live)),
  );
  const jammedLocks = useLiveState(useShallow((live) => findJammedLocks(snapshot, live)));
  const problems = useMemo(
    () => searchDevices(buildProblemItems(snapshot, unresponsiveAccessories, jammedLocks), query),
    [snapshot, unresponsiveAccessories, jammedLocks, query],
  );

  return { all, ...itemsByKind, problems };
}
