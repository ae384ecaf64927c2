import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AutomationsScreen } from '@/features/automations/AutomationsScreen';
import { DevicesScreen } from '@/features/devices/DevicesScreen';
import { PlansScreen } from '@/features/plans/PlansScreen';
import { TimelineScreen } from '@/features/timeline/TimelineScreen';
import type { TabParamList } from '@/routes';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Devices" component={DevicesScreen} />
      <Tab.Screen name="Automations" component={AutomationsScreen} />
      <Tab.Screen name="Plans" component={PlansScreen} />
    </Tab.Navigator>
  );
}
