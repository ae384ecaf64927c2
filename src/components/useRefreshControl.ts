import { useState } from 'react';

import { useAppState } from '@/state/hooks';

/** Returns the props that give a list pull to refresh. */
export function useRefreshControl() {
  const { refreshHome } = useAppState();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refreshHome();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
