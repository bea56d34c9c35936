import { findLabelKind, findStatus } from '../vocabulary';
import { splitWeightUnit } from '../weightText';
import { hasShare } from './cells';
import { parseQuantity } from './cellValues';
import { findHeaderMeaning, isTotalWeightHeader } from './header';

const MIN_ROW_NUMBER_COUNT = 3;
const MAX_DISTINCT_CATEGORY_SHARE = 0.7;
const NON_FIELD_MEANINGS = ['weightUnit', 'unused'];

function isRowNumbering(values) {
  return (
    values.length >= MIN_ROW_NUMBER_COUNT &&
    values.every((value, index) => Number(value) === index + 1)
  );
}

/** Returns 'quantity', 'status', 'weightGrams', 'text', or null for a column without content. */
function getContentKind({ values }, columnIndex) {
  if (values.length === 0 || (columnIndex === 0 && isRowNumbering(values))) return null;
  if (hasShare(values, parseQuantity)) return 'quantity';
  if (hasShare(values, findStatus)) return 'status';
  return hasShare(values, splitWeightUnit) ? 'weightGrams' : 'text';
}

function countDistinctValues({ values }) {
  return new Set(values).size;
}

function findCategoryColumn(textColumns) {
  if (textColumns.length < 2) return undefined;
  const [firstColumn, secondColumn] = textColumns;
  return [firstColumn, secondColumn].find((column) => {
    // A leading category column may be filled only in the first row of each category.
    const rowCount = Math.max(column.values.length, secondColumn.values.length);
    return (
      countDistinctValues(column) <= MAX_DISTINCT_CATEGORY_SHARE * rowCount ||
      hasShare(column.values, (value) => findLabelKind(value) === 'category')
    );
  });
}

function detectFieldsByContent(columns) {
  const kinds = columns.map(getContentKind);
  const textColumns = columns.filter((column, index) => kinds[index] === 'text');
  const topValues = textColumns.map(({ values }) => values[0]);
  const hasListPerColumn =
    topValues.filter((text) => findLabelKind(text) === 'category').length > 1;
  const categoryColumn = findCategoryColumn(textColumns);
  const nameColumn = textColumns.find((column) => column !== categoryColumn) ?? columns[0];
  return columns.map((column, index) => {
    if (hasListPerColumn) return kinds[index] === 'text' ? 'name' : kinds[index];
    if (column === nameColumn) return 'name';
    if (column === categoryColumn) return 'categoryName';
    if (kinds[index] === 'text') return 'note';
    return kinds.indexOf(kinds[index]) === index ? kinds[index] : null;
  });
}

/** Picks among columns of one field: a filled one, the broadest categories, a weight per piece. */
function pickColumn(candidates, field) {
  const filledColumns = candidates.filter(({ values }) => values.length > 0);
  if (field === 'categoryName') {
    filledColumns.sort((first, second) => countDistinctValues(first) - countDistinctValues(second));
  }
  return (
    filledColumns.find(({ header }) => !isTotalWeightHeader(header)) ??
    filledColumns[0] ??
    candidates[0]
  );
}

function detectFieldsByHeader(columns) {
  const meanings = columns.map(({ header }) => findHeaderMeaning(header));
  return meanings.map((meaning, index) => {
    if (NON_FIELD_MEANINGS.includes(meaning)) return null;
    if (meaning === null || meaning === 'note') return meaning;
    const candidates = columns.filter((column, otherIndex) => meanings[otherIndex] === meaning);
    // Lists that stand side by side repeat the same header.
    return pickColumn(candidates, meaning).header === columns[index].header ? meaning : null;
  });
}

/** Returns the item field, or null, of each of `columns`, which are `{ header, values }`. */
export function detectFields(columns) {
  const fields = detectFieldsByHeader(columns);
  if (fields.every((field) => field === null)) return detectFieldsByContent(columns);
  const assignIfAbsent = (field, isCandidate) => {
    const index = fields.includes(field) ? -1 : columns.findIndex(isCandidate);
    if (index >= 0) fields[index] = field;
  };
  const isUnknown = ({ header }) => findHeaderMeaning(header) === null;
  assignIfAbsent('status', (column) => !column.header && getContentKind(column) === 'status');
  assignIfAbsent(
    'name',
    (column, index) =>
      (isUnknown(column) || fields[index] === 'note') && getContentKind(column) === 'text',
  );
  return fields;
}
