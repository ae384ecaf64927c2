import type { CommandResult } from '@/domain/commands/types';
import type { EndpointKind } from '@/domain/home/endpointKinds';
import { findEndpoint } from '@/domain/home/getHomeIndex';
import { type HomeErrorCode, isConnectionFailure } from '@/domain/home/HomeError';
import type { HomeSnapshot } from '@/domain/home/types';
import { t } from '@/translations';

import { formatNames } from './formatNames';

const HOME_WIDE_CODES: HomeErrorCode[] = ['notAuthorized', 'insufficientPrivileges', 'noHomeHub'];

export function formatErrorCode(code: HomeErrorCode, kind: EndpointKind = 'other'): string {
  return t(`commands.error.${code}`, { kind: t(`home.kind.${kind}`).toLowerCase() });
}

/** Explains the failures of result, or returns undefined if it has none. */
export function formatFailure(result: CommandResult, snapshot: HomeSnapshot): string | undefined {
  const { endpointCount, failures } = result;
  const [firstFailure] = failures;
  if (!firstFailure) return undefined;
  const { code, endpointId } = firstFailure;
  if (endpointCount === 1 || endpointId === undefined || HOME_WIDE_CODES.includes(code)) {
    return formatErrorCode(code, findEndpoint(snapshot, endpointId)?.kind);
  }

  const names = failures.map(
    (failure) => findEndpoint(snapshot, failure.endpointId)?.name ?? t('home.kind.other'),
  );
  const hasOnlyConnectionFailures = failures.every((failure) => isConnectionFailure(failure.code));
  return t(hasOnlyConnectionFailures ? 'commands.partial.noResponse' : 'commands.partial.failed', {
    changedCount: endpointCount - failures.length,
    endpointCount,
    names: formatNames(names, 3),
  });
}
