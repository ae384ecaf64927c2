import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { usePalette } from '@/components/ui/palette';
import { UnlockDialog } from '@/components/UnlockDialog';
import { DeviceDetailScreen } from '@/features/deviceDetail/DeviceDetailScreen';
import { HomeLocationScreen } from '@/features/homeLocation/HomeLocationScreen';
import { PermissionGate } from '@/features/permission/PermissionGate';
import { NewPlanScreen } from '@/features/plans/NewPlanScreen';
import { PlanScreen } from '@/features/plans/PlanScreen';
import { RelinkMarkerScreen } from '@/features/plans/RelinkMarkerScreen';
import { RenamePlanScreen } from '@/features/plans/RenamePlanScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { WidgetHomeScreen } from '@/features/settings/WidgetHomeScreen';
import type { StackParamList } from '@/routes';
import { SnapshotContext, useHomeState } from '@/state/hooks';

import { TabNavigator } from './TabNavigator';
import { useTimelineLinks } from './useTimelineLinks';

const Stack = createNativeStackNavigator<StackParamList>();

/** For screens with horizontal drags, which the full-screen back swipe of iOS 26 would take over. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function RootNavigator() {
  const snapshot = useHomeState((state) => state.snapshot);
  const navigationRef = useNavigationContainerRef<StackParamList>();
  useTimelineLinks(navigationRef);
  const { background } = usePalette();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  if (!snapshot) return <PermissionGate />;
  return (
    <SnapshotContext value={snapshot}>
      <NavigationContainer ref={navigationRef} theme={theme}>
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="DeviceDetail"
              component={DeviceDetailScreen}
              options={EDGE_SWIPE_ONLY}
            />
            <Stack.Screen name="NewPlan" component={NewPlanScreen} />
            <Stack.Screen name="RenamePlan" component={RenamePlanScreen} />
            <Stack.Screen name="Plan" component={PlanScreen} options={EDGE_SWIPE_ONLY} />
            <Stack.Screen name="RelinkMarker" component={RelinkMarkerScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="WidgetHome" component={WidgetHomeScreen} />
            <Stack.Screen name="HomeLocation" component={HomeLocationScreen} />
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </NavigationContainer>
      <UnlockDialog />
    </SnapshotContext>
  );
}
