import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TimelineScreen } from '@/features/timeline/TimelineScreen';
import type { TabParamList } from '@/routes';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Timeline" component={TimelineScreen} />
    </Tab.Navigator>
  );
}
