import { LANGUAGES } from '../../src/i18n/languages';
import { loadTexts, removePluralSuffix } from './translationKeys';

const englishTexts = loadTexts('en');

function getPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

function getExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const baseKeys = new Set([...englishTexts.keys()].map(removePluralSuffix));
  return [...baseKeys].flatMap((key) =>
    englishTexts.has(key) ? [key] : pluralCategories.map((category) => `${key}_${category}`),
  );
}

describe.each(Object.keys(LANGUAGES))('the locale %s', (language) => {
  const texts = loadTexts(language);

  test('has exactly the English keys, in each of its own plural forms', () => {
    expect([...texts.keys()].sort()).toEqual(getExpectedKeys(language).sort());
  });

  test('keeps the placeholders of every text', () => {
    for (const [key, text] of texts) {
      const englishText =
        englishTexts.get(key) ?? englishTexts.get(`${removePluralSuffix(key)}_other`);
      expect([key, getPlaceholders(text)]).toEqual([key, getPlaceholders(englishText)]);
    }
  });

  test('has no empty text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
