import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useDeferredValue, useEffect, useState } from 'react';

import { AutomationsScreen } from '@/features/automations/AutomationsScreen';
import { DevicesScreen } from '@/features/devices/DevicesScreen';
import { PlansScreen } from '@/features/plans/PlansScreen';
import { TimelineScreen } from '@/features/timeline/TimelineScreen';
import type { TabParamList } from '@/routes';

import { TabBar } from './TabBar';

const TAB_COUNT = 4;
const PRELOAD_INTERVAL_MS = 500;

const Tab = createBottomTabNavigator<TabParamList>();

/** Counts up after launch, so that the tabs mount one by one before their first visit. */
function useMountedTabCount(): number {
  const [mountedCount, setMountedCount] = useState(1);
  useEffect(() => {
    if (mountedCount === TAB_COUNT) return;
    const timerId = setTimeout(() => setMountedCount(mountedCount + 1), PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [mountedCount]);
  return useDeferredValue(mountedCount);
}

export function TabNavigator() {
  const mountedCount = useMountedTabCount();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Devices" component={DevicesScreen} options={{ lazy: mountedCount < 2 }} />
      <Tab.Screen
        name="Automations"
        component={AutomationsScreen}
        options={{ lazy: mountedCount < 3 }}
      />
      <Tab.Screen name="Plans" component={PlansScreen} options={{ lazy: mountedCount < 4 }} />
    </Tab.Navigator>
  );
}
