import { foldText } from '../domain/text';
import { LANGUAGES } from '../i18n/languages';

const PUNCTUATION_PATTERN = /[\s.,:;!?*_/()[\]"'’-]+|\ufe0f/g;
const MAX_WORD_LENGTH = 60;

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
function createWordLookup(...selectWordGroups) {
  let wordMap;
  return (text) => {
    if (text.length > MAX_WORD_LENGTH) return null;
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

/** Returns the item field that a column name stands for, 'weightUnit', 'unused' or null. */
export const findColumnMeaning = createWordLookup(
  ({ columns }) => columns,
  ({ importWords }) => importWords.columns,
  ({ status }) => ({ status: `${status.packed}, ${status.missing}, ✓, ✔, ☑, ✅` }),
);

/** Returns 'open', 'packed', 'missing' or null. */
export const findStatus = createWordLookup(
  ({ status }) => status,
  () => ({ open: '0, ☐, □, ▢, ◻, ⬜, 🔲', packed: '1, x, ✓, ✔, √, ☑, ☒, ✅', missing: '❌' }),
  ({ importWords }) => importWords.statuses,
);

/**
 * Returns 'category' for a usual category ("Kitchen"), 'noCategory' for a heading that names none
 * ("Packing list", "Uncategorised"), 'total' for the label of a sum, or null.
 */
export const findLabelKind = createWordLookup(
  ({ categories, exportFile }) => ({
    noCategory: `${categories.uncategorized}, ${exportFile.missingTitle}`,
  }),
  ({ importWords }) => ({
    noCategory: importWords.listTitles,
    category: importWords.categories,
    total: importWords.totals,
  }),
);

const findSheetWord = createWordLookup(({ importWords }) => ({
  sheet: importWords.sheetNames,
  instructions: importWords.instructionSheetNames,
}));

/** True for a name that a spreadsheet program gives, such as "Sheet2". */
export function isDefaultSheetName(sheetName) {
  return findSheetWord(sheetName.replace(/\d{1,4}$/, '')) === 'sheet';
}

/** True for the name of a sheet that explains a template, such as "Read me". */
export function isInstructionSheetName(sheetName) {
  return findSheetWord(sheetName) === 'instructions';
}
