import { delay, groupBy, uniq } from 'es-toolkit';

import type { Command, CommandFailure, CommandResult } from '@/domain/commands/types';
import type { Action } from '@/domain/home/automationTypes';
import { ENDPOINT_KIND_DEFINITIONS } from '@/domain/home/endpointKinds';
import { findEndpoint, getAccessoryIds } from '@/domain/home/getHomeIndex';
import { getErrorCode, type HomeErrorCode, isConnectionFailure } from '@/domain/home/HomeError';
import { isJammed, isNotResponding } from '@/domain/home/liveValues';
import type { Endpoint, HomeSnapshot } from '@/domain/home/types';
import type { HomeGateway } from '@/services/homeKit/HomeGateway';

import type { LiveHomeState } from './createLiveState';

const LOCK_TRAVEL_TIMEOUT_MS = 4_000;
const JAM_POLL_INTERVAL_MS = 250;

/** Returns a function that sends a confirmed command to the home and reports what failed. */
export function createCommandExecutor(
  homeGateway: HomeGateway,
  live: LiveHomeState,
  isSuperseded: (action: Action) => boolean,
) {
  const lastWriteByEndpointId = new Map<string, Promise<HomeErrorCode | void>>();

  /** A lock that was jammed before the command reports its new state only once its motor stops. */
  async function staysJammed(endpoint: Endpoint): Promise<boolean> {
    for (
      let elapsedMs = 0;
      isJammed(endpoint, live.store.getState().values);
      elapsedMs += JAM_POLL_INTERVAL_MS
    ) {
      if (elapsedMs >= LOCK_TRAVEL_TIMEOUT_MS) return true;
      await delay(JAM_POLL_INTERVAL_MS);
    }
    return false;
  }

  async function findFailures(endpoint: Endpoint): Promise<CommandFailure[]> {
    const endpointId = endpoint.id;
    if (isNotResponding(endpoint.accessoryId, live.store.getState()))
      return [{ endpointId, code: 'unreachable' }];
    return (await staysJammed(endpoint)) ? [{ endpointId, code: 'jammed' }] : [];
  }

  /** Reads the devices of actions again, and returns those that do not respond or are jammed. */
  async function verifyActions(snapshot: HomeSnapshot, actions: Action[]) {
    await live.readAccessories(getAccessoryIds(snapshot, actions));
    const endpoints = uniq(
      actions.flatMap(({ endpointId }) => findEndpoint(snapshot, endpointId) ?? []),
    );
    return (await Promise.all(endpoints.map(findFailures))).flat();
  }

  /**
   * Writes after the endpoint's earlier writes, skipping values that a later command replaced. If
   * an earlier write does not reach the device, this one fails with it instead of waiting again.
   */
  async function enqueueWrites(endpointId: string, actions: Action[]) {
    const previousWrite = lastWriteByEndpointId.get(endpointId);
    async function writeActions() {
      const previousCode = await previousWrite;
      if (previousCode && isConnectionFailure(previousCode)) return previousCode;
      for (const action of actions) {
        if (isSuperseded(action)) continue;
        await homeGateway.writeCharacteristic(action.characteristicId, action.value);
      }
    }
    const write = writeActions().catch(getErrorCode);
    lastWriteByEndpointId.set(endpointId, write);
    const code = await write;
    if (lastWriteByEndpointId.get(endpointId) === write) lastWriteByEndpointId.delete(endpointId);
    return code;
  }

  async function writeEndpoint(snapshot: HomeSnapshot, endpointId: string, actions: Action[]) {
    const code = await enqueueWrites(endpointId, actions);
    if (code) return [{ endpointId, code }];
    // Locks, doors, blinds and alarms report their state apart from the written target.
    const kind = findEndpoint(snapshot, endpointId)?.kind ?? 'other';
    const { stateCharacteristic } = ENDPOINT_KIND_DEFINITIONS[kind];
    const hasSeparateState = stateCharacteristic !== undefined && stateCharacteristic !== 'power';
    return hasSeparateState ? verifyActions(snapshot, actions) : [];
  }

  /** HomeKit reports one error for a whole scene, so reading its devices finds which failed. */
  async function runScene(snapshot: HomeSnapshot, sceneId: string, actions: Action[]) {
    await Promise.all(actions.map(({ endpointId }) => lastWriteByEndpointId.get(endpointId)));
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
