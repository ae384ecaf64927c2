import { createApp } from '@/createApp';
import { createICloudPlanStore } from '@/services/iCloud/createICloudPlanStore';
import { createPlanImageService } from '@/services/planImages/createPlanImageService';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { createSettingsState } from '@/state/createSettingsState';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { type PropsWithChildren, use } from 'react';
import { createMMKV } from 'react-native-mmkv';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { createStandIns, type StandIns } from './createStandIns';
import { parseDevOptions } from './devOptions';
import { createFakeWidgets } from './fakeWidgets';
import { LONDON } from './fixtures/homes';

declare global {
  /** Lets the control panel and Playwright reach the stand-ins. */
  var standIns: StandIns;
}

const IPHONE_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const PRIMARY_HOME_ID = 'Maple House';

/** The iOS build embeds Inter; a browser has to load it. */
const FONTS = {
  'Inter-Regular': require('../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../assets/fonts/Inter-Bold.ttf'),
  ...MaterialCommunityIcons.font,
};

function IPhoneSafeAreaProvider({ children }: PropsWithChildren) {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={IPHONE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

function seedSettings(storage: KeyValueStorage, skipsGate: boolean) {
  const settings = createSettingsState(storage);
  if (skipsGate) settings.updateSettings({ hasRequestedAccess: true });
  if (!settings.store.getState().locationsByHomeId[PRIMARY_HOME_ID]) {
    settings.setHomeLocation(PRIMARY_HOME_ID, { ...LONDON, label: 'London' });
  }
}

export function createDevApp(parameters: URLSearchParams) {
  const standIns = createStandIns(parseDevOptions(parameters));
  globalThis.standIns = standIns;
  const storage = createMMKV({ id: 'lampcast-dev' });
  seedSettings(storage, parameters.has('skipGate'));

  async function loadApp() {
    await Promise.all([loadAsync(FONTS), standIns.images.loadStoredImages()]);
    const App = createApp({
      homeGateway: standIns.home.gateway,
      planStore: createICloudPlanStore(standIns.iCloud.iCloudModule),
      planImages: createPlanImageService(standIns.images.device),
      storage,
      system: standIns.system.service,
      widgets: createFakeWidgets().service,
      SafeAreaProvider: parameters.has('insets') ? IPhoneSafeAreaProvider : SafeAreaProvider,
    });
    return <App />;
  }

  const pendingApp = loadApp();
  return function DevApp() {
    return use(pendingApp);
  };
}
