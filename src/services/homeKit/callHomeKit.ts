import { TimeoutError, withTimeout } from 'es-toolkit';

import { HomeError, type HomeErrorCode } from '@/domain/home/HomeError';

const REQUEST_TIMEOUT_MS = 10_000;

const ERROR_CODES: Record<string, HomeErrorCode> = {
  'HMErrorDomain:2': 'notFound',
  'HMErrorDomain:4': 'unreachable', // accessoryNotReachable
  'HMErrorDomain:8': 'timeout', // operationTimedOut
  'HMErrorDomain:9': 'unreachable', // accessoryPoweredOff
  'HMErrorDomain:10': 'insufficientPrivileges', // accessDenied
  'HMErrorDomain:14': 'busy', // accessoryIsBusy
  'HMErrorDomain:15': 'busy', // operationInProgress
  'HMErrorDomain:17': 'insufficientPrivileges',
  'HMErrorDomain:28': 'fireDateInPast',
  'HMErrorDomain:47': 'notAuthorized', // homeAccessNotAuthorized
  'HMErrorDomain:54': 'unreachable', // communicationFailure
  'HMErrorDomain:65': 'busy', // actionSetExecutionInProgress
  'HMErrorDomain:74': 'unreachable', // readWriteFailure
  'HMErrorDomain:78': 'unreachable', // networkUnavailable
  'HMErrorDomain:88': 'unreachable', // bridgedAccessoryNotReachable
  'HMErrorDomain:91': 'noHomeHub',
  'HMErrorDomain:92': 'noHomeHub', // noCompatibleHomeHub
  'HMErrorDomain:100': 'timeout', // timedOutWaitingForAccessory
  'HMErrorDomain:101': 'unreachable', // accessoryCommunicationFailure
};

/** Awaits request for at most timeoutMs, and converts a failure to a `HomeError`. */
export async function callHomeKit<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await withTimeout(() => request, timeoutMs);
  } catch (error) {
    if (error instanceof TimeoutError) {
      throw new HomeError('timeout', `HomeKit request timed out after ${timeoutMs} ms`);
    }
    const { code = '', message } = error as { code?: string; message?: string };
    throw new HomeError(
      ERROR_CODES[code] ?? 'unknown',
      `HomeKit request failed: code=${code}, message=${message}`,
    );
  }
}
