import { getEndpointStatus } from '@/domain/home/getEndpointStatus';
import type { Endpoint } from '@/domain/home/types';
import { useLiveState } from '@/state/hooks';

/** Returns how many of endpoints are switched on. */
export function useOnCount(endpoints: Endpoint[]): number {
  return useLiveState(
    (live) =>
      endpoints
        .map((endpoint) => getEndpointStatus(endpoint, live))
        .filter((status) => status.type === 'power' && status.isOn).length,
  );
}
