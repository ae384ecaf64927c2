import { findEndpoint } from '@/domain/home/getHomeIndex';
import type { HomeSnapshot } from '@/domain/home/types';
import type { Marker } from '@/domain/plans/types';
import { t } from '@/translations';

export function formatMarkerName({ endpointId, status }: Marker, snapshot: HomeSnapshot): string {
  return (
    findEndpoint(snapshot, endpointId)?.name ??
    t(status === 'finding' ? 'plans.marker.finding.name' : 'plans.marker.removed.name')
  );
}
