import { memoizeByReference } from './memoizeByReference';
import { foldText } from './text';

const DIGRAPHS = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const DIGRAPH_PATTERN = /[äöüøå]/g;
const WORD_SEPARATOR_PATTERN = /[\s,;/()'’-]+/;
const WORD_JOINER_PATTERN = /['’-]/g;

/** Returns the folded spellings of `text`: "Bürste" gives "burste" and "buerste". */
function getSpellings(text) {
  const lowerCaseText = text.toLowerCase();
  const digraphText = lowerCaseText.replace(DIGRAPH_PATTERN, (letter) => DIGRAPHS[letter]);
  return digraphText === lowerCaseText ? [foldText(text)] : [foldText(text), foldText(digraphText)];
}

const getSearchText = memoizeByReference(({ name, note, categoryName, storageLocation }) => {
  const text = [name, note, categoryName, storageLocation].join(' ').normalize('NFC');
  return getSpellings(text.replace(WORD_JOINER_PATTERN, '')).join(' ');
});

function filterByWord(items, word) {
  const [spelling, digraphSpelling] = getSpellings(word);
  return items.filter((item) => {
    const text = getSearchText(item);
    return text.includes(spelling) || (digraphSpelling && text.includes(digraphSpelling));
  });
}

/**
 * Returns the items whose `name`, `note`, `categoryName` or `storageLocation` hold every word of
 * `query`, in any order and regardless of case and diacritics.
 */
export function searchItems(items, query) {
  const words = query.normalize('NFC').split(WORD_SEPARATOR_PATTERN).filter(Boolean);
  return words.reduce(filterByWord, items);
}

const getSearchableItems = memoizeByReference(({ category, items }) =>
  items.map(({ id, listId, name, note, storageLocation }) => ({
    id,
    listId,
    name,
    note,
    storageLocation,
    categoryName: category?.name,
  })),
);

/** Narrows each of `groups` (`{ category, items }`) to its matches, and drops those without any. */
export function searchGroups(groups, query) {
  if (query === '') return groups;
  return groups
    .map((group) => ({ ...group, items: searchItems(getSearchableItems(group), query) }))
    .filter((group) => group.items.length > 0);
}

/** Folds the text of `groups` in advance, so that the first keystroke is as fast as the others. */
export function prepareSearch(groups) {
  groups.forEach((group) => getSearchableItems(group).forEach((item) => getSearchText(item)));
}
