import { useDeferredValue, useMemo } from 'react';

import { searchDevices } from '@/domain/devices/searchDevices';
import { listPlaceableDevices } from '@/domain/plans/listPlaceableDevices';
import type { Marker } from '@/domain/plans/types';
import { useSnapshot } from '@/state/hooks';

/** Returns the devices that match query and that have none of markers, in a deferred render. */
export function useUnplacedDevices(markers: Marker[] | undefined, query: string) {
  const snapshot = useSnapshot();
  const deferredMarkers = useDeferredValue(markers);
  const deferredQuery = useDeferredValue(query);
  const devices = useMemo(() => listPlaceableDevices(snapshot), [snapshot]);
  return useMemo(() => {
    const placedIds = new Set(deferredMarkers?.map(({ endpointId }) => endpointId));
    return searchDevices(devices, deferredQuery).filter(
      ({ endpoint }) => !placedIds.has(endpoint.id),
    );
  }, [devices, deferredMarkers, deferredQuery]);
}
