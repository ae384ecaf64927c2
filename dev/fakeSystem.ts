import type { Coordinates } from '@/domain/home/types';
import { createEmitter } from '@/services/createEmitter';
import type { LocaleSettings, SystemService } from '@/services/system/SystemService';
import { asyncNoop, delay, noop } from 'es-toolkit';

const POSITION_LATENCY_MS = 600;

type Behavior = {
  locale: LocaleSettings;
  clockOffsetMs: number;
  position: Coordinates | 'denied';
  launchUrl?: string;
};

export function createFakeSystem() {
  const foregroundEvents = createEmitter();
  const linkEvents = createEmitter<string>();
  const behavior: Behavior = {
    locale: { timeZone: 'Europe/London', uses24HourClock: true, temperatureUnit: 'celsius' },
    clockOffsetMs: 0,
    position: { latitude: 50.21, longitude: -5.48 },
  };

  const service: SystemService = {
    getNowMs: () => Date.now() + behavior.clockOffsetMs,
    getLocaleSettings: () => behavior.locale,
    subscribeToForeground: foregroundEvents.addListener,
    subscribeToLinks(listener) {
      if (behavior.launchUrl) listener(behavior.launchUrl);
      return linkEvents.addListener(listener);
    },
    requestCoordinates: () => delay(POSITION_LATENCY_MS).then(() => behavior.position),
    playHaptic: noop,
    openSettings: asyncNoop,
    openHomeApp: asyncNoop,
  };

  return {
    service,
    behavior,
    openLink: linkEvents.emitEvent,
    enterForeground: () => foregroundEvents.emitEvent(),
  };
}
