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

/** Loads the translations of `language` if needed, and returns its i18next tag. */
function loadLanguage(language) {
  const { tag = language, loadTranslations } = LANGUAGES[language];
  if (!i18n.hasResourceBundle(tag, 'translation'))
    i18n.addResourceBundle(tag, 'translation', loadTranslations());
  return tag;
}

/** Sets the language of every `useTranslation` hook. */
export function activateLanguage(language) {
  i18n.changeLanguage(loadLanguage(language));
}

/** Returns the `t` function of `language`, for code outside React. */
export function getTranslator(language) {
  return i18n.getFixedT(loadLanguage(language));
}
