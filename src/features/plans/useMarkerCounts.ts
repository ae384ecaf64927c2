import { useShallow } from 'zustand/react/shallow';

import { getEndpointStatus } from '@/domain/home/getEndpointStatus';
import { findEndpoint } from '@/domain/home/getHomeIndex';
import type { FloorPlan } from '@/domain/plans/types';
import { useLiveState, useSnapshot } from '@/state/hooks';

export function useMarkerCounts({ markers }: FloorPlan) {
  const snapshot = useSnapshot();
  const endpoints = markers.flatMap(({ endpointId }) => findEndpoint(snapshot, endpointId) ?? []);
  return useLiveState(
    useShallow((live) => {
      const statuses = endpoints.map((endpoint) => getEndpointStatus(endpoint, live));
      return {
        onCount: statuses.filter((status) => status.type === 'power' && status.isOn).length,
        notRespondingCount: statuses.filter(({ type }) => type === 'notResponding').length,
      };
    }),
  );
}
