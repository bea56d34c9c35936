export const FALLBACK_LANGUAGE = 'en';

// Each locale file is required on first use, so start-up evaluates only the active language.
export const LANGUAGES = {
  en: { name: 'English', loadTranslations: () => require('./locales/en.json') },
  de: { name: 'Deutsch', loadTranslations: () => require('./locales/de.json') },
};

const LANGUAGE_ALIASES = { no: 'nb', nn: 'nb' };

/** Returns the first supported language of `languageCodes`, which are in order of preference. */
export function resolveLanguage(languageCodes) {
  const languages = languageCodes.map((code) => LANGUAGE_ALIASES[code] ?? code);
  return languages.find((language) => Object.hasOwn(LANGUAGES, language)) ?? FALLBACK_LANGUAGE;
}

export function getLanguageOptions() {
  return Object.entries(LANGUAGES).map(([code, { name }]) => ({ value: code, label: name }));
}
