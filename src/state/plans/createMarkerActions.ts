import { clamp } from 'es-toolkit';
import uuid from 'react-native-uuid';

import { findEndpoint } from '@/domain/home/getHomeIndex';
import { hashEndpoint } from '@/domain/plans/endpointIdentity';
import { isNewerRecord } from '@/domain/plans/mergeRecords';
import { listMarkerRecords, type MarkerRecord } from '@/domain/plans/planRecords';
import type { PlanFailure, Position, Result } from '@/domain/plans/types';

import type { IdentityResolver } from './createIdentityResolver';
import type { RecordEdit, RecordStorage } from './createRecordStorage';
import type { HomeStates } from './types';

function clampPosition({ x, y }: Position): Position {
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

function createTombstone({ id }: MarkerRecord): RecordEdit {
  return { kind: 'tombstone', id };
}

export function createMarkerActions(
  { home, live }: HomeStates,
  local: RecordStorage,
  resolver: IdentityResolver,
) {
  /** Returns undefined unless the plan and endpointId both belong to the selected home. */
  function findHashes(planId: string, endpointId: string) {
    const { snapshot } = home.store.getState();
    const plan = local.findPlan(planId);
    if (!snapshot || !plan || resolver.getLocalId(plan) !== snapshot.home.id) return undefined;
    const endpoint = findEndpoint(snapshot, endpointId);
    return endpoint && hashEndpoint(planId, endpoint, snapshot, live.store.getState().values);
  }

  /** Returns the visible marker of endpointId, then the older ones that other devices placed. */
  function listEndpointMarkers(planId: string, endpointId: string): MarkerRecord[] {
    return listMarkerRecords(local)
      .filter((marker) => marker.planId === planId && resolver.getLocalId(marker) === endpointId)
      .sort((marker, other) => (isNewerRecord(marker, other) ? -1 : 1));
  }

  /** Also updates the hashes, since the endpoint may have been renamed or its serial number read. */
  function moveMarker(markerId: string, position: Position): Result<PlanFailure> {
    const marker = local.findMarker(markerId);
    if (!marker) return { failure: 'notFound' };
    const hashes = findHashes(marker.planId, resolver.getLocalId(marker));
    const serialHash = hashes?.serialHash ?? marker.serialHash;
    return local.saveEdits([{ ...marker, ...clampPosition(position), ...hashes, serialHash }]);
  }

  /** Adds a marker for endpointId, or moves the one that the plan has. */
  function placeMarker(
    planId: string,
    endpointId: string,
    position: Position,
  ): Result<PlanFailure, { markerId: string }> {
    const hashes = findHashes(planId, endpointId);
    if (!hashes) return { failure: 'notFound' };
    const [marker] = listEndpointMarkers(planId, endpointId);
    const id = marker?.id ?? uuid.v4();
    const { failure } = marker
      ? moveMarker(id, position)
      : local.saveEdits([
          { kind: 'marker', id, planId, endpointId, ...hashes, ...clampPosition(position) },
        ]);
    return failure ? { failure } : { markerId: id };
  }

  /** Links the marker to endpointId, and removes any other marker of that endpoint from the plan. */
  function relinkMarker(markerId: string, endpointId: string): Result<PlanFailure> {
    const marker = local.findMarker(markerId);
    const hashes = marker && findHashes(marker.planId, endpointId);
    if (!marker || !hashes) return { failure: 'notFound' };
    const tombstones = listEndpointMarkers(marker.planId, endpointId)
      .filter(({ id }) => id !== markerId)
      .map(createTombstone);

    const { nameHash, serialHash = marker.serialHash } = hashes;
    if (nameHash !== marker.nameHash || serialHash !== marker.serialHash) {
      return local.saveEdits([{ ...marker, ...hashes, endpointId }, ...tombstones]);
    }
    // A choice among endpoints with equal hashes stays local: syncing it would unlink other devices.
    resolver.setLocalId(marker, endpointId);
    return local.saveEdits(tombstones);
  }

  /** Removes the marker, and the older markers of its endpoint that would otherwise appear. */
  function removeMarker(markerId: string): Result<PlanFailure> {
    const marker = local.findMarker(markerId);
    if (!marker) return { failure: 'notFound' };
    const markers = listEndpointMarkers(marker.planId, resolver.getLocalId(marker));
    return local.saveEdits(markers.map(createTombstone));
  }

  return { placeMarker, moveMarker, relinkMarker, removeMarker };
}
