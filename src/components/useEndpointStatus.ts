import { shallow } from 'zustand/shallow';

import { type EndpointStatus, getEndpointStatus } from '@/domain/home/getEndpointStatus';
import type { Endpoint, LiveState } from '@/domain/home/types';
import { memoizeByIdentity } from '@/domain/memoizeByIdentity';
import { useLiveState } from '@/state/hooks';

/**
 * Keeps the previous status per endpoint. `useShallow` keeps it per component, so while a deferred
 * render recycles a row for another endpoint, any live change would restart that render.
 */
const getStatusSelector = memoizeByIdentity((endpoint: Endpoint) => {
  let previousStatus: EndpointStatus | undefined;
  return (live: LiveState) => {
    const status = getEndpointStatus(endpoint, live);
    if (!previousStatus || !shallow(previousStatus, status)) previousStatus = status;
    return previousStatus;
  };
});

/** Re-renders the caller only when the status of this endpoint changes. */
export function useEndpointStatus(endpoint: Endpoint): EndpointStatus {
  return useLiveState(getStatusSelector(endpoint));
}
