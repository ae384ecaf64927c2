import './global.css';

import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CrashScreen } from './components/CrashScreen';
import { PaletteProvider } from './components/ui/palette';
import { ToastProvider } from './components/ui/ToastProvider';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { createAppState } from './state/createAppState';
import { AppStateContext } from './state/hooks';

/** Returns the root component of an app that runs on services. */
export function createApp(services: Services) {
  const appState = createAppState(services);
  const { SafeAreaProvider } = services;

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <PaletteProvider>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <AppStateContext value={appState}>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </AppStateContext>
            </ErrorBoundary>
          </PaletteProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
