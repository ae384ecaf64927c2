import type { Endpoint } from '@/domain/home/types';
import { formatStatus, formatStatusWithLevel } from '@/formatting/formatStatus';
import { useFormatOptions } from '@/state/hooks';

import { getStatusTone } from './getStatusTone';
import { Chip } from './ui/Chip';
import { useEndpointStatus } from './useEndpointStatus';

type Props = { endpoint: Endpoint; showsLevel?: boolean };

export function StatusChip({ endpoint, showsLevel = false }: Props) {
  const status = useEndpointStatus(endpoint);
  const options = useFormatOptions();
  const label = showsLevel ? formatStatusWithLevel(status, options) : formatStatus(status, options);
  return <Chip label={label} tone={getStatusTone(status)} />;
}
