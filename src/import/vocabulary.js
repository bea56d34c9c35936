import { foldText } from '../domain/text';
import { LANGUAGES } from '../i18n/languages';

const PUNCTUATION_PATTERN = /[\s.,:;!?*_/()[\]"'’-]+/g;

/** Returns the look-up key of `text`, which ignores case, diacritics and punctuation. */
export function getWordKey(text) {
  return foldText(text).replace(PUNCTUATION_PATTERN, ' ').trim();
}

function buildWordMap(selectWordGroups) {
  const locales = Object.values(LANGUAGES).map((language) => language.loadTranslations());
  const wordGroups = selectWordGroups.flatMap((selectWordGroup) => locales.map(selectWordGroup));
  const wordMap = new Map();
  for (const [meaning, words] of wordGroups.flatMap(Object.entries)) {
    for (const wordKey of words.split(',').map(getWordKey)) {
      if (wordKey && !wordMap.has(wordKey)) wordMap.set(wordKey, meaning);
    }
  }
  return wordMap;
}

/**
 * Creates a function that returns the meaning of a word in any app language, or null. Each of
 * `selectWordGroups` maps a locale to `{ [meaning]: 'comma-separated words' }`, and the first
 * meaning of a word wins. The locale files are loaded on the first look-up.
 */
export function createWordLookup(...selectWordGroups) {
  let wordMap;
  return (text) => {
    wordMap ??= buildWordMap(selectWordGroups);
    return wordMap.get(getWordKey(text)) ?? null;
  };
}

/** Returns 'g', 'kg', 'oz', 'lb' or null. */
export const findWeightUnit = createWordLookup(
  () => ({ g: 'g', kg: 'kg', oz: 'oz', lb: 'lb' }),
  ({ importWords }) => importWords.weightUnits,
);

/** Returns 'piece' for a unit that counts ("pcs"), 'measure' for one that measures, or null. */
export const findUnitKind = createWordLookup(
  () => ({ measure: 'mm, cm, m, km, ft, ml, cl, l, v, a, ah, mah, w, wh, kw, mbar, gb, tb, x' }),
  ({ importWords }) => ({ piece: importWords.pieceUnits, measure: importWords.measureUnits }),
);
