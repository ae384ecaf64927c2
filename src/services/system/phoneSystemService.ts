import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import { AppState } from 'react-native';

import type { HapticKind, SystemService } from './SystemService';

const HOME_APP_URL = 'com.apple.home://';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  selection: () => Haptics.selectionAsync(),
};

export const phoneSystemService: SystemService = {
  getNowMs: () => Date.now(),

  getLocaleSettings() {
    const [calendar] = getCalendars();
    const [locale] = getLocales();
    return {
      timeZone: calendar.timeZone ?? 'UTC',
      uses24HourClock: calendar.uses24hourClock ?? true,
      temperatureUnit: locale.temperatureUnit ?? 'celsius',
    };
  },

  subscribeToForeground(listener) {
    // Control Centre and system prompts make the app inactive without interrupting HomeKit events.
    let wasInBackground = AppState.currentState === 'background';
    AppState.addEventListener('change', (state) => {
      if (state === 'active' && wasInBackground) listener();
      if (state !== 'inactive') wasInBackground = state === 'background';
    });
  },

  subscribeToLinks(listener) {
    // The module keeps the latest URL, which a later subscription would otherwise open again.
    function consumeUrl(url: string) {
      Linking.clearInitialURL();
      listener(url);
    }
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) consumeUrl(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => consumeUrl(url));
    return () => subscription.remove();
  },

  async requestCoordinates() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },

  playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),
  openSettings: () => Linking.openSettings(),

  async openHomeApp() {
    await Linking.openURL(HOME_APP_URL);
  },
};
