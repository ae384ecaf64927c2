import { useMemo } from 'react';

import { useValueAfterPaint } from '@/components/ui/useValueAfterPaint';
import { searchDevices } from '@/domain/devices/searchDevices';
import { listPlaceableDevices } from '@/domain/plans/listPlaceableDevices';
import type { Marker } from '@/domain/plans/types';
import { useSnapshot } from '@/state/hooks';

/** Returns the devices that match query and that have none of markers. */
export function useUnplacedDevices(markers: Marker[] | undefined, query: string) {
  const snapshot = useSnapshot();
  const paintedMarkers = useValueAfterPaint(markers);
  const paintedQuery = useValueAfterPaint(query);
  const devices = useMemo(() => listPlaceableDevices(snapshot), [snapshot]);
  return useMemo(() => {
    const placedIds = new Set(paintedMarkers?.map(({ endpointId }) => endpointId));
    return searchDevices(devices, paintedQuery).filter(
      ({ endpoint }) => !placedIds.has(endpoint.id),
    );
  }, [devices, paintedMarkers, paintedQuery]);
}
