import { findColumnMeaning, findLabelKind, findWeightUnit, getWordKey } from '../vocabulary';
import { countFilledCells } from './cells';

const MAX_HEADER_ROW_INDEX = 20;
const MAX_HEADER_LENGTH = 60;
const HOMEBOX_PREFIX_PATTERN = /^HB\./i;
const QUALIFIER_PATTERN = /[([/].*/;
const QUANTITY_PATTERN = /^\d{1,3}$/;
// One of these is enough to make the first row a header. "Packed" or "OK" can also be data.
const DECISIVE_MEANINGS = ['name', 'quantity', 'categoryName', 'weightGrams'];

/** Returns the unit in a header such as "Weight (kg)" or "weight_g", or null. */
export function findHeaderUnit(header) {
  return getWordKey(header).split(' ').map(findWeightUnit).find(Boolean) ?? null;
}

/** True for "Total weight" or "Gesamt (kg)": the weight of all pieces in the row. */
export function isTotalWeightHeader(header) {
  const words = getWordKey(header).split(' ');
  const namesWeight = (word) => findColumnMeaning(word) === 'weightGrams' || findWeightUnit(word);
  return words.some((word) => findLabelKind(word) === 'total') && words.some(namesWeight);
}

function isWeightHeader(header) {
  const [firstWord] = getWordKey(header).split(' ');
  if (findWeightUnit(header)) return true;
  return findColumnMeaning(firstWord) === 'weightGrams' && findHeaderUnit(header) !== null;
}

/** Returns the item field that `header` names, 'weightUnit', 'unused' or null. */
export function findHeaderMeaning(header) {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return null;
  if (isTotalWeightHeader(header)) return 'weightGrams';
  const name = header.replace(HOMEBOX_PREFIX_PATTERN, '');
  return (
    findColumnMeaning(name) ??
    findColumnMeaning(name.replace(QUALIFIER_PATTERN, '')) ??
    (isWeightHeader(name) ? 'weightGrams' : null)
  );
}

function countMatches({ cells }, isFirstFullRow) {
  if (cells.some((cell) => QUANTITY_PATTERN.test(cell))) return 0;
  const meanings = cells.map(findHeaderMeaning).filter(Boolean);
  const isDecisive = meanings.some((meaning) => DECISIVE_MEANINGS.includes(meaning));
  const isHeader = isFirstFullRow
    ? isDecisive || meanings.length > 1
    : isDecisive && meanings.length > 1;
  return isHeader ? meanings.length : 0;
}

/** Returns `{ index, matchCount }` of the top row with the most known column names, or index -1. */
export function findHeader(rows) {
  const topRows = rows.slice(0, MAX_HEADER_ROW_INDEX);
  const firstFullRow = topRows.find((row) => countFilledCells(row) > 1) ?? rows[0];
  const matchCounts = topRows.map((row) => countMatches(row, row === firstFullRow));
  const matchCount = Math.max(0, ...matchCounts);
  return { index: matchCount > 0 ? matchCounts.indexOf(matchCount) : -1, matchCount };
}

/** Returns the header, or else the first value, of each of `columns` whose content is not imported. */
export function getUnusedColumnNames(columns) {
  return columns
    .filter(
      ({ header, example, field }) =>
        example && !field && findHeaderMeaning(header ?? '') !== 'weightUnit',
    )
    .map(({ header, example }) => header ?? example);
}
