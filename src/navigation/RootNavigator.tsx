import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { usePalette } from '@/components/ui/palette';
import { UnlockDialog } from '@/components/UnlockDialog';
import { HomeLocationScreen } from '@/features/homeLocation/HomeLocationScreen';
import { PermissionGate } from '@/features/permission/PermissionGate';
import type { StackParamList } from '@/routes';
import { SnapshotContext, useHomeState } from '@/state/hooks';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator() {
  const snapshot = useHomeState((state) => state.snapshot);
  const { background } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  if (!snapshot) return <PermissionGate />;
  return (
    <SnapshotContext value={snapshot}>
      <NavigationContainer theme={theme}>
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="HomeLocation" component={HomeLocationScreen} />
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </NavigationContainer>
      <UnlockDialog />
    </SnapshotContext>
  );
}
