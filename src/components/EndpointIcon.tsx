import type { Endpoint } from '@/domain/home/types';

import { getEndpointIcon } from './getEndpointIcon';
import { getStatusTone } from './getStatusTone';
import { IconWell } from './ui/IconWell';
import { useEndpointStatus } from './useEndpointStatus';

export function EndpointIcon({ endpoint }: { endpoint: Endpoint }) {
  const status = useEndpointStatus(endpoint);
  return (
    <IconWell
      subjectId={endpoint.id}
      icon={getEndpointIcon(endpoint, status)}
      tone={getStatusTone(status)}
    />
  );
}
