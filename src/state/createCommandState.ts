import { attemptAsync, keyBy, omitBy, without } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { findUnlockActions } from '@/domain/commands/findUnlockActions';
import type { Command, CommandResult } from '@/domain/commands/types';
import type { Action } from '@/domain/home/automationTypes';
import { getErrorCode } from '@/domain/home/HomeError';
import type { HomeSnapshot } from '@/domain/home/types';
import type { Services } from '@/services/Services';

import { createCommandExecutor } from './createCommandExecutor';
import type { HomeState } from './createHomeState';
import type { LiveHomeState } from './createLiveState';

type CommandData = {
  /** A command that unlocks something and waits for `confirmCommand` or `cancelCommand`. */
  pendingCommand?: { unlockActions: Action[]; resolve(isConfirmed: boolean): void };
  runningCommandIds: string[];
  /** By characteristic id: the latest action that has been requested and has not settled. */
  unsettledActions: Record<string, Action | undefined>;
};

/** The only path by which the app changes a device, so that nothing can unlock without asking. */
export function createCommandState(
  { homeGateway }: Services,
  home: HomeState,
  live: LiveHomeState,
) {
  const store = createStore<CommandData>(() => ({ runningCommandIds: [], unsettledActions: {} }));
  const executeCommand = createCommandExecutor(
    homeGateway,
    live,
    (action) => store.getState().unsettledActions[action.characteristicId] !== action,
  );

  function answerConfirmation(isConfirmed: boolean) {
    store.getState().pendingCommand?.resolve(isConfirmed);
    store.setState({ pendingCommand: undefined });
  }

  function requestConfirmation(unlockActions: Action[]): Promise<boolean> {
    answerConfirmation(false);
    return new Promise((resolve) => store.setState({ pendingCommand: { unlockActions, resolve } }));
  }

  async function confirmAndExecute(snapshot: HomeSnapshot, command: Command) {
    const unlockActions = findUnlockActions(command.actions, snapshot);
    if (unlockActions.length > 0 && !(await requestConfirmation(unlockActions))) return undefined;

    // Copies give each request its own action identities, even when two requests share an action.
    const actions = command.actions.map((action) => ({ ...action }));
    store.setState(({ unsettledActions }) => ({
      unsettledActions: {
        ...unsettledActions,
        ...keyBy(actions, ({ characteristicId }) => characteristicId),
      },
    }));
    const result = await executeCommand(snapshot, { ...command, actions });
    store.setState(({ unsettledActions }) => ({
      unsettledActions: omitBy(unsettledActions, (action) => !action || actions.includes(action)),
    }));
    return result;
  }

  /** HomeKit runs a scene as it is now, and it may have gained an unlock since the home was read. */
  async function confirmAndRunScene(
    homeId: string,
    sceneId: string,
  ): Promise<CommandResult | undefined> {
    const [error, snapshot] = await attemptAsync(() => home.readSnapshot(homeId));
    const scene = snapshot?.scenes.find(({ id }) => id === sceneId);
    if (snapshot && scene) return confirmAndExecute(snapshot, { sceneId, actions: scene.actions });
    return { endpointCount: 0, failures: [{ code: error ? getErrorCode(error) : 'notFound' }] };
  }

  /** Resolves to undefined if the user cancels, or if a command with the same id is running. */
  async function requestCommand(command: Command): Promise<CommandResult | undefined> {
    const { snapshot } = home.store.getState();
    const ids = command.id === undefined ? [] : [command.id];
    const isRunning = ids.some((id) => store.getState().runningCommandIds.includes(id));
    if (!snapshot || isRunning) return undefined;

    store.setState((state) => ({ runningCommandIds: [...state.runningCommandIds, ...ids] }));
    const result = command.sceneId
      ? await confirmAndRunScene(snapshot.home.id, command.sceneId)
      : await confirmAndExecute(snapshot, command);
    store.setState((state) => ({ runningCommandIds: without(state.runningCommandIds, ...ids) }));
    return result;
  }

  home.store.subscribe(({ snapshot }, previous) => {
    if (snapshot?.home.id !== previous.snapshot?.home.id) answerConfirmation(false);
  });

  return {
    store,
    requestCommand,
    confirmCommand: () => answerConfirmation(true),
    cancelCommand: () => answerConfirmation(false),
  };
}
