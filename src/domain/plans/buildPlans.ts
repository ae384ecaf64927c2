import { groupBy, isEqual, keyBy, sortBy } from 'es-toolkit';

import { isNewerRecord } from './mergeRecords';
import {
  listMarkerRecords,
  listPlanRecords,
  type MarkerRecord,
  type PlanRecord,
  type RecordSet,
} from './planRecords';
import type { FloorPlan, Marker, MarkerLink, PlanImage } from './types';

export type PlanResolver = {
  resolveHomeId(plan: PlanRecord): string | undefined;
  resolveMarker(marker: MarkerRecord, homeId: string | undefined): MarkerLink;
  findImageUri(fileName: string): string | undefined;
};

function isSameMarker(marker: Marker, other: Marker): boolean {
  return (
    marker.x === other.x &&
    marker.y === other.y &&
    marker.status === other.status &&
    marker.endpointId === other.endpointId
  );
}

/** Returns the newest marker of each endpoint. */
function buildMarkers(
  records: MarkerRecord[],
  resolveLink: (record: MarkerRecord) => MarkerLink,
  previousMarkers: Marker[] = [],
): Marker[] {
  const newestByEndpointId = new Map<string, { record: MarkerRecord; link: MarkerLink }>();
  for (const record of records) {
    const link = resolveLink(record);
    const key = link.endpointId ?? record.id;
    const other = newestByEndpointId.get(key);
    if (!other || isNewerRecord(record, other.record))
      newestByEndpointId.set(key, { record, link });
  }

  const previousById = new Map(previousMarkers.map((marker) => [marker.id, marker]));
  const markers = [...newestByEndpointId.values()].map(({ record: { id, x, y }, link }) => {
    const marker = { id, x, y, ...link };
    const previous = previousById.get(id);
    return previous && isSameMarker(marker, previous) ? previous : marker;
  });
  return isEqual(markers, previousMarkers) ? previousMarkers : markers;
}

function resolveImage({ imageFile }: PlanRecord, resolver: PlanResolver): PlanImage {
  if (!imageFile) return { status: 'sample' };
  const uri = resolver.findImageUri(imageFile);
  return uri ? { status: 'ready', uri } : { status: 'downloading' };
}

/** Returns the plans, oldest first. Unchanged arrays, plans and markers are those of previousPlans. */
export function buildPlans(
  recordSet: RecordSet,
  resolver: PlanResolver,
  previousPlans: FloorPlan[],
): FloorPlan[] {
  const markersByPlanId = groupBy(listMarkerRecords(recordSet), ({ planId }) => planId);
  const previousById = keyBy(previousPlans, ({ id }) => id);

  const plans = sortBy(listPlanRecords(recordSet), ['createdAt', 'id']).map((record) => {
    const { id, name, source, width, height } = record;
    const previous = previousById[id];
    const homeId = resolver.resolveHomeId(record);
    const markers = buildMarkers(
      markersByPlanId[id] ?? [],
      (marker) => resolver.resolveMarker(marker, homeId),
      previous?.markers,
    );
    const image = resolveImage(record, resolver);
    const plan = { id, name, source, width, height, homeId, image, markers };
    return previous && isEqual(plan, previous) ? previous : plan;
  });
  return isEqual(plans, previousPlans) ? previousPlans : plans;
}
