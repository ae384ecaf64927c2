export type HomeErrorCode =
  | 'unreachable'
  | 'timeout'
  | 'notAuthorized'
  | 'insufficientPrivileges'
  | 'busy'
  | 'notFound'
  | 'jammed'
  | 'noHomeHub'
  | 'fireDateInPast'
  | 'unknown';

export class HomeError extends Error {
  readonly code: HomeErrorCode;

  constructor(code: HomeErrorCode, message: string) {
    super(message);
    this.name = 'HomeError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): HomeErrorCode {
  return error instanceof HomeError ? error.code : 'unknown';
}

/** True if the request did not reach the accessory, as opposed to being refused. */
export function isConnectionFailure(code: HomeErrorCode): boolean {
  return code === 'unreachable' || code === 'timeout';
}
