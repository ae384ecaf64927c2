import type { HomeKitHome } from '@/services/homeKit/homeKitTypes';
import { asyncNoop } from 'es-toolkit';
import { Platform } from 'react-native';

import { LOCK_STATE_JAMMED } from './createFakeAccessories';
import type { DevOptions } from './devOptions';
import { createFakeHome } from './fakeHome';
import { createFakeSystem } from './fakeSystem';
import { createBrowserImageDevice } from './plans/browserImageDevice';
import { createFakeICloud, MAX_KEY_COUNT } from './plans/fakeICloud';
import { createFakeImageDevice } from './plans/fakeImageDevice';
import { cottageHome } from './sampleHomes/cottageHome';
import { edgeCaseHome } from './sampleHomes/edgeCaseHome';
import { familyAccessories } from './sampleHomes/familyAccessories';
import { createFamilyHome } from './sampleHomes/familyHome';
import { generateHome } from './sampleHomes/generateHome';

const LOCK_STATE_LOCKED = 1;

export type StandIns = ReturnType<typeof createStandIns>;

function createHomes({ home, size, seed }: DevOptions, nowMs: number): HomeKitHome[] {
  switch (home) {
    case 'family':
      return [createFamilyHome(nowMs), cottageHome];
    case 'edgeCases':
      return [edgeCaseHome, cottageHome];
    case 'generated':
      return [generateHome(size, seed)];
    case 'none':
      return [];
  }
}

/** Returns the preview's stand-ins. `applyOptions` changes them while the app runs. */
export function createStandIns(initialOptions: DevOptions) {
  const home = createFakeHome([]);
  const system = createFakeSystem();
  const images =
    Platform.OS === 'web'
      ? createBrowserImageDevice()
      : { ...createFakeImageDevice(), loadStoredImages: asyncNoop };
  const iCloudServers = createFakeICloud();
  const iCloud = iCloudServers.addDevice(images.files);
  const { position } = system.behavior;

  function applySystemOptions(options: DevOptions) {
    system.behavior.clockOffsetMs = Date.parse(options.now) - Date.now() || 0;
    system.behavior.position = options.locationDenied ? 'denied' : position;
    system.behavior.locale = {
      timeZone: options.timeZone,
      uses24HourClock: options.clock === '24',
      temperatureUnit: options.unit,
    };
  }

  function applyHomeOptions(options: DevOptions) {
    home.behavior.loadLatencyMs = options.load === 'slow' ? 8_000 : 0;
    home.behavior.failsToLoad = options.load === 'failing';
    home.behavior.readLatencyMs = options.slow ? 3_000 : 30;
    home.behavior.writeLatencyMs = options.slow ? 12_000 : 250;
    home.setAuthorization(options.access);
    home.setHomes(
      createHomes(options, system.service.getNowMs()).map((source) => ({
        ...source,
        hubState: options.hub,
        isAdministrator: !options.guest,
      })),
    );
    if (options.home !== 'family') return;
    home.setReachable(familyAccessories.fairyLights, !options.unreachable);
    home.setValue(
      familyAccessories.backDoor,
      'lockState',
      options.jammed ? LOCK_STATE_JAMMED : LOCK_STATE_LOCKED,
    );
  }

  function applyOptions(options: DevOptions) {
    applySystemOptions(options);
    applyHomeOptions(options);
    iCloudServers.getAccount(options.account).maxKeyCount = options.iCloudFull ? 0 : MAX_KEY_COUNT;
    iCloud.setOnline(!options.offline);
    iCloud.setAccount(options.account === 'signedOut' ? undefined : options.account);
    system.enterForeground();
  }

  applyOptions(initialOptions);
  return { home, system, images, iCloud, applyOptions };
}
