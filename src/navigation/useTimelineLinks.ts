import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import type { StackParamList } from '@/routes';
import { parseTimelineUrl } from '@/services/widgets/timelineUrl';
import { useAppState } from '@/state/hooks';

/** Opens the Timeline of a widget's home. A link only navigates; it never changes a device. */
export function useTimelineLinks(navigationRef: NavigationContainerRefWithCurrent<StackParamList>) {
  const { home, system } = useAppState();

  useEffect(
    () =>
      system.subscribeToLinks((url) => {
        const link = parseTimelineUrl(url);
        if (!link) return;
        if (link.homeId !== undefined) void home.selectHome(link.homeId);
        // On a cold start the navigator mounts later, with the Timeline as its first screen.
        if (navigationRef.isReady())
          navigationRef.navigate('Tabs', { screen: 'Timeline' }, { pop: true });
      }),
    [home, navigationRef, system],
  );
}
