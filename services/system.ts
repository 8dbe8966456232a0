import Constants from 'expo-constants';
import { selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

import { PRIVACY_URL } from '../constants/links.json';
import type { DeviceSystem } from '../types/services';
import type { DeviceLocale } from '../types/settings';

function getLocale(): DeviceLocale {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: uses24hourClock ?? false,
    // expo-localization numbers Sunday as 1.
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}

function subscribeToResume(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

function subscribeToPrivacyLink(listener: () => void): () => void {
  const handleUrl = (url: string | null) => {
    if (url === PRIVACY_URL) {
      listener();
    }
  };
  void Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}

export function createDeviceSystem(): DeviceSystem {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    // A formatter keeps the zone it was created in. On iOS, creating one also makes Hermes accept
    // the device's zone name.
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    getLocale,
    openSettings: () => void Linking.openSettings(),
    playHaptic: () => void selectionAsync(),
    subscribeToResume,
    subscribeToPrivacyLink,
  };
}
