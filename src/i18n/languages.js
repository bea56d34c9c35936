export const FALLBACK_LANGUAGE = 'en';

// Each locale file is required on first use, so start-up evaluates only the active language.
export const LANGUAGES = {
  en: { name: 'English', loadTranslations: () => require('./locales/en.json') },
  de: { name: 'Deutsch', loadTranslations: () => require('./locales/de.json') },
  fr: { name: 'Français', loadTranslations: () => require('./locales/fr.json') },
  it: { name: 'Italiano', loadTranslations: () => require('./locales/it.json') },
  es: { name: 'Español', loadTranslations: () => require('./locales/es.json') },
  nl: { name: 'Nederlands', loadTranslations: () => require('./locales/nl.json') },
  // Plain 'pt' selects the Brazilian plural rules, in which zero is singular.
  pt: { name: 'Português', tag: 'pt-PT', loadTranslations: () => require('./locales/pt.json') },
  pl: { name: 'Polski', loadTranslations: () => require('./locales/pl.json') },
  sv: { name: 'Svenska', loadTranslations: () => require('./locales/sv.json') },
  da: { name: 'Dansk', loadTranslations: () => require('./locales/da.json') },
  nb: { name: 'Norsk bokmål', loadTranslations: () => require('./locales/nb.json') },
  fi: { name: 'Suomi', loadTranslations: () => require('./locales/fi.json') },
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
