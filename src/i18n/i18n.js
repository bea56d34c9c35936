// Hermes has no Intl.PluralRules, so the polyfill must load before i18next.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { FALLBACK_LANGUAGE, LANGUAGES } from './languages';

export const i18n = createInstance();

i18n.init({
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  resources: {
    [FALLBACK_LANGUAGE]: { translation: LANGUAGES[FALLBACK_LANGUAGE].loadTranslations() },
  },
  initAsync: false,
  interpolation: { escapeValue: false },
});

function loadLanguage(language) {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', LANGUAGES[language].loadTranslations());
}

/** Sets the language of every `useTranslation` hook. */
export function activateLanguage(language) {
  loadLanguage(language);
  i18n.changeLanguage(language);
}

/** Returns the `t` function of `language`, for code outside React. */
export function getTranslator(language) {
  loadLanguage(language);
  return i18n.getFixedT(language);
}
