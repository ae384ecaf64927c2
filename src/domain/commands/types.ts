import type { Action } from '../home/automationTypes';
import type { HomeErrorCode } from '../home/HomeError';

export type Command = {
  /** A request is ignored while a command with the same id is running. */
  id?: string;
  /** The actions of one endpoint are written in order. */
  actions: Action[];
  /** Present when HomeKit runs the actions as this scene instead of as separate writes. */
  sceneId?: string;
};

/** `endpointId` is absent when a scene failed and HomeKit did not say for which device. */
export type CommandFailure = { endpointId?: string; code: HomeErrorCode };

export type CommandResult = { endpointCount: number; failures: CommandFailure[] };
