import type { LiveChange } from './HomeGateway';

export type ConnectionTracker = ReturnType<typeof createConnectionTracker>;

/**
 * Decides whether each accessory responds. onReturn is called for one that is back after a failure,
 * because its values may have changed and its notifications may have lapsed.
 */
export function createConnectionTracker(
  emitChange: (change: LiveChange) => void,
  onReturn: (accessoryId: string) => void,
) {
  const unreachableIds = new Set<string>();
  const unresponsiveIds = new Set<string>();
  const successCounts = new Map<string, number>();

  function reportResult(accessoryId: string, isResponding: boolean) {
    if (isResponding) {
      unresponsiveIds.delete(accessoryId);
      successCounts.set(accessoryId, (successCounts.get(accessoryId) ?? 0) + 1);
    } else {
      unresponsiveIds.add(accessoryId);
    }
    emitChange({ type: 'connection', accessoryId, isResponding });
  }

  return {
    isReachable: (accessoryId: string) => !unreachableIds.has(accessoryId),

    /** Acts on transitions only: HomeKit repeats the flag, and it stays false for some that answer. */
    updateReachability(accessoryId: string, isReachable: boolean) {
      if (isReachable) {
        if (unreachableIds.delete(accessoryId)) onReturn(accessoryId);
      } else if (!unreachableIds.has(accessoryId)) {
        unreachableIds.add(accessoryId);
        reportResult(accessoryId, false);
      }
    },

    /** Records that the accessory sent or accepted one value. */
    reportActivity(accessoryId: string) {
      const wasUnresponsive = unresponsiveIds.has(accessoryId);
      reportResult(accessoryId, true);
      if (wasUnresponsive) onReturn(accessoryId);
    },

    /** Returns a function that reports the request's result. A later success overrides a failure. */
    startRequest(accessoryId: string) {
      const initialSuccessCount = successCounts.get(accessoryId);
      return (hasResponded: boolean) => {
        const isOutdated = !hasResponded && successCounts.get(accessoryId) !== initialSuccessCount;
        if (!isOutdated) reportResult(accessoryId, hasResponded);
      };
    },
  };
}
