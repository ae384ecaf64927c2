import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createSettingsState } from '@/state/createSettingsState';

import { createFakePlanStore } from './fakePlanStore';
import { createMemoryStorage } from '../dev/createMemoryStorage';
import { createFakeHome } from '../dev/fakeHome';
import { createFakeSystem } from '../dev/fakeSystem';
import { createFakeWidgets } from '../dev/fakeWidgets';
import { createHome, LONDON } from '../dev/fixtures/homes';

/**
 * Returns the stand-ins of a phone in London on which home access was asked before. Options that are
 * not listed describe its one home. Every test starts on Friday 8 January 2027 at 20:00.
 */
export function createTestServices({
  homes,
  storage = createMemoryStorage(),
  location = { ...LONDON, label: 'London' },
  locale,
  isFirstLaunch = false,
  launchUrl,
  iCloud,
  configureHome,
  ...homeFields
} = {}) {
  const fakeHome = createFakeHome(homes ?? [createHome(homeFields)]);
  const fakeSystem = createFakeSystem();
  const { planStore, planImages, ...planStandIns } = createFakePlanStore(iCloud);
  const fakeWidgets = createFakeWidgets();
  fakeSystem.behavior.launchUrl = launchUrl;
  Object.assign(fakeSystem.behavior.locale, locale);
  configureHome?.(fakeHome);

  if (storage.getAllKeys().length === 0) {
    const settings = createSettingsState(storage);
    settings.updateSettings({ hasRequestedAccess: !isFirstLaunch });
    if (location) settings.setHomeLocation('Maple House', location);
  }

  const services = {
    homeGateway: fakeHome.gateway,
    planStore,
    planImages,
    storage,
    system: fakeSystem.service,
    widgets: fakeWidgets.service,
    SafeAreaProvider,
  };
  const writeValue = jest.spyOn(fakeHome.homeKit, 'writeValue');
  return { services, fakeHome, fakeSystem, fakeWidgets, storage, writeValue, ...planStandIns };
}
