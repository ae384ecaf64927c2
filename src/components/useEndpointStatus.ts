import { useShallow } from 'zustand/react/shallow';

import { type EndpointStatus, getEndpointStatus } from '@/domain/home/getEndpointStatus';
import type { Endpoint } from '@/domain/home/types';
import { useLiveState } from '@/state/hooks';

/** Re-renders the caller only when the status of this endpoint changes. */
export function useEndpointStatus(endpoint: Endpoint): EndpointStatus {
  return useLiveState(useShallow((live) => getEndpointStatus(endpoint, live)));
}
