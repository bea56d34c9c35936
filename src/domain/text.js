const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

// NFD does not decompose these letters.
const BASE_LETTERS = { ß: 'ss', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe', đ: 'd' };
const BASE_LETTER_PATTERN = /[ßłøæœđ]/g;

/** Returns `text` in lower case without diacritics. */
export function foldText(text) {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]);
}

/** Returns a key that is equal for names that differ only in case or white space. */
export function getNameKey(name) {
  return name.trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase();
}

/** Cuts `text` to at most `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
