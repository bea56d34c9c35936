import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { resolveLanguage } from '../../i18n/languages';

const SNAPSHOT_KEY = 'widgetSnapshot';

export function saveSnapshot(snapshot) {
  return AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

/** Returns an empty snapshot where a widget was added before the app's first start. */
export async function loadSnapshot() {
  const json = await AsyncStorage.getItem(SNAPSHOT_KEY);
  return json === null ? createEmptySnapshot() : JSON.parse(json);
}

function createEmptySnapshot() {
  const language = resolveLanguage(getLocales().map(({ languageCode }) => languageCode));
  return { openCount: 0, missingCount: 0, nextDeadlines: [], language, locale: language };
}
