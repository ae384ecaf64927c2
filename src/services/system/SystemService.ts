import type { Coordinates } from '@/domain/home/types';
import type { DisplayPreferences } from '@/formatting/types';

/** `timeZone` is the phone's. */
export type LocaleSettings = DisplayPreferences & { timeZone: string };

export type HapticKind = 'success' | 'error' | 'selection';

/** The operating system's clock, settings, sensors and other apps. */
export type SystemService = {
  getNowMs(): number;
  getLocaleSettings(): LocaleSettings;
  /** Calls listener when the app returns from the background. */
  subscribeToForeground(listener: () => void): void;
  /** Calls listener with the URL that launched the app, and with each later one, until unsubscribed. */
  subscribeToLinks(listener: (url: string) => void): () => void;
  /** Asks for permission if necessary, then takes one position fix. */
  requestCoordinates(): Promise<Coordinates | 'denied'>;
  playHaptic(kind: HapticKind): void;
  openSettings(): Promise<void>;
  /** Rejects if the Home app is not installed. */
  openHomeApp(): Promise<void>;
};
