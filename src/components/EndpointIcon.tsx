import type { Endpoint } from '@/domain/home/types';

import { getEndpointIcon } from './getEndpointIcon';
import { getStatusTone } from './getStatusTone';
import { IconWell } from './ui/IconWell';
import { useEndpointStatus } from './useEndpointStatus';

export function EndpointIcon({ endpoint }: { endpoint: Endpoint }) {
  const status = useEndpointStatus(endpoint);
  // The key stops a recycled list cell from fading out of another device's colour.
  return (
    <IconWell
      key={endpoint.id}
      icon={getEndpointIcon(endpoint, status)}
      tone={getStatusTone(status)}
    />
  );
}
