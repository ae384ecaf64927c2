import { useAppState } from '@/state/hooks';

import { usePendingTask } from './usePendingTask';

/** Returns the props that give a list pull to refresh. */
export function useRefreshControl() {
  const [refreshing, onRefresh] = usePendingTask(useAppState().refreshHome);
  return { refreshing, onRefresh };
}
