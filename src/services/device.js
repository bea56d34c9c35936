import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, Appearance, AppState, BackHandler } from 'react-native';

import { ignoreError } from '../domain/promises';

const DEFAULT_CURRENCY = 'EUR';
const MILE_MEASUREMENT_SYSTEMS = ['us', 'uk'];

function toUnsubscribe(subscription) {
  return () => subscription.remove();
}

function subscribeToAppState(appStates, listener) {
  return toUnsubscribe(
    AppState.addEventListener('change', (appState) => {
      if (appStates.includes(appState)) listener();
    }),
  );
}

function getLocale() {
  const locales = getLocales();
  const [{ regionCode, currencyCode, measurementSystem }] = locales;
  return {
    languageCodes: locales.map((locale) => locale.languageCode),
    regionCode,
    currencyCode: currencyCode ?? DEFAULT_CURRENCY,
    distanceUnit: MILE_MEASUREMENT_SYSTEMS.includes(measurementSystem) ? 'mi' : 'km',
  };
}

// Both calls reject on Android while there is no current activity.
function keepScreenAwake() {
  activateKeepAwakeAsync().catch(ignoreError);
  return () => {
    deactivateKeepAwake().catch(ignoreError);
  };
}

/** Calls `listener(url)` for the link that started the app, and for each later one. */
function subscribeToLinks(listener) {
  function handleUrl(url) {
    Linking.clearInitialURL();
    listener(url);
  }

  const initialUrl = Linking.getLinkingURL();
  if (initialUrl) handleUrl(initialUrl);
  return toUnsubscribe(Linking.addEventListener('url', ({ url }) => handleUrl(url)));
}

export const deviceService = {
  createId: randomUUID,
  getLocale,
  keepScreenAwake,
  subscribeToLinks,
  subscribeToForeground: (listener) => subscribeToAppState(['active'], listener),
  // iOS reports only 'inactive' before the user closes the app from the app switcher.
  subscribeToBackground: (listener) => subscribeToAppState(['inactive', 'background'], listener),
  subscribeToBackButton: (listener) =>
    toUnsubscribe(BackHandler.addEventListener('hardwareBackPress', listener)),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  setScreenReaderFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  playTapHaptic: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError),
  playSuccessHaptic: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};
