import { groupBy, uniqBy } from 'es-toolkit';

import type { Command, CommandFailure, CommandResult } from '@/domain/commands/types';
import type { Action } from '@/domain/home/automationTypes';
import { ENDPOINT_KIND_DEFINITIONS } from '@/domain/home/endpointKinds';
import { getAccessoryIds, getHomeIndex } from '@/domain/home/getHomeIndex';
import { getErrorCode } from '@/domain/home/HomeError';
import { isJammed, isNotResponding } from '@/domain/home/liveValues';
import type { HomeSnapshot } from '@/domain/home/types';
import type { HomeGateway } from '@/services/homeKit/HomeGateway';

import type { LiveHomeState } from './createLiveState';

/** Returns a function that sends a confirmed command to the home and reports what failed. */
export function createCommandExecutor(
  homeGateway: HomeGateway,
  live: LiveHomeState,
  isSuperseded: (action: Action) => boolean,
) {
  const lastWriteByEndpointId = new Map<string, Promise<unknown>>();

  /** Reads the devices of actions again, and returns those that do not respond or are jammed. */
  async function verifyActions(snapshot: HomeSnapshot, actions: Action[]) {
    await live.readAccessories(getAccessoryIds(snapshot, actions));
    const liveState = live.store.getState();
    return uniqBy(actions, ({ endpointId }) => endpointId).flatMap(
      ({ endpointId }): CommandFailure[] => {
        const endpoint = getHomeIndex(snapshot).endpoints.get(endpointId);
        if (!endpoint) return [];
        if (isNotResponding(endpoint.accessoryId, liveState)) {
          return [{ endpointId, code: 'unreachable' }];
        }
        return isJammed(endpoint, liveState.values) ? [{ endpointId, code: 'jammed' }] : [];
      },
    );
  }

  /** Writes after the endpoint's earlier writes, skipping values that a later command replaced. */
  function enqueueWrites(endpointId: string, actions: Action[]) {
    const previousWrite = lastWriteByEndpointId.get(endpointId);
    async function writeActions() {
      await previousWrite;
      for (const action of actions) {
        if (isSuperseded(action)) continue;
        await homeGateway.writeCharacteristic(action.characteristicId, action.value);
      }
    }
    const write = writeActions().catch(getErrorCode);
    lastWriteByEndpointId.set(endpointId, write);
    return write;
  }

  async function writeEndpoint(snapshot: HomeSnapshot, endpointId: string, actions: Action[]) {
    const code = await enqueueWrites(endpointId, actions);
    if (code) return [{ endpointId, code }];
    // Locks, doors, blinds and alarms report their state apart from the written target.
    const kind = getHomeIndex(snapshot).endpoints.get(endpointId)?.kind ?? 'other';
    const { stateCharacteristic } = ENDPOINT_KIND_DEFINITIONS[kind];
    const hasSeparateState = stateCharacteristic !== undefined && stateCharacteristic !== 'power';
    return hasSeparateState ? verifyActions(snapshot, actions) : [];
  }

  /** HomeKit reports one error for a whole scene, so reading its devices finds which failed. */
  async function runScene(snapshot: HomeSnapshot, sceneId: string, actions: Action[]) {
    const code = await homeGateway.runScene(sceneId).catch(getErrorCode);
    const verification = verifyActions(snapshot, actions);
    if (code && code !== 'unknown' && code !== 'unreachable') return [{ code }];
    const failures = await verification;
    return code && failures.length === 0 ? [{ code }] : failures;
  }

  return async (snapshot: HomeSnapshot, { actions, sceneId }: Command): Promise<CommandResult> => {
    const groups = Object.entries(groupBy(actions, ({ endpointId }) => endpointId));
    const failures = await Promise.all(
      sceneId
        ? [runScene(snapshot, sceneId, actions)]
        : groups.map(([endpointId, group]) => writeEndpoint(snapshot, endpointId, group)),
    );
    live.flushChanges();
    return { endpointCount: groups.length, failures: failures.flat() };
  };
}
