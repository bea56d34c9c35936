import { looksLikeHeading } from '../headingText';
import { findLabelKind } from '../vocabulary';
import { countFilledCells } from './cells';

function getFirstText({ cells }) {
  return cells.find(Boolean);
}

function startsSection(rows, index) {
  return index === 0 || rows[index - 1].rowNumber < rows[index].rowNumber - 1;
}

/**
 * True if the rows with one cell divide the table: it starts with one, each has a fuller row below
 * it, and they are not just items without a quantity.
 */
function dividesTable({ rows, fields }, loneIndexes) {
  const quantityIndex = fields.indexOf('quantity');
  return (
    loneIndexes.length > 1 &&
    loneIndexes[0] === 0 &&
    loneIndexes.every((index) => rows[index + 1] && countFilledCells(rows[index + 1]) > 1) &&
    (loneIndexes.every((index) => startsSection(rows, index)) ||
      rows.some(({ cells }) => cells[quantityIndex] === '1'))
  );
}

function isHeadingRow({ rows, fields }, index) {
  const [row, nextRow] = [rows[index], rows[index + 1]];
  if (!nextRow) return false;
  const text = getFirstText(row);
  const columnIndex = row.cells.indexOf(text);
  const isLeftOfNames = columnIndex < fields.indexOf('name') && fields[columnIndex] === null;
  if (text.endsWith(':') || (isLeftOfNames && !/^\d/.test(text))) return true;
  // In a table that starts without a heading, "Tools" is an item without a quantity.
  if (countFilledCells(rows[0]) > 1) return false;
  const standsApart = startsSection(rows, index) || countFilledCells(nextRow) > 1;
  return standsApart && looksLikeHeading(text, getFirstText(nextRow));
}

/** Returns the set of rows whose only cell names the category of the rows below. */
export function findHeadingRows(table) {
  const { rows, fields, startsWithHeading } = table;
  const loneIndexes = rows.flatMap((row, index) => (countFilledCells(row) === 1 ? [index] : []));
  const categoryIndex = fields.indexOf('categoryName');
  const isDivided = dividesTable(table, loneIndexes);
  const headingIndexes = loneIndexes.filter((index) => {
    if (categoryIndex >= 0) return rows[index].cells[categoryIndex] !== '';
    return isDivided || (startsWithHeading && index === 0) || isHeadingRow(table, index);
  });
  return new Set(headingIndexes.map((index) => rows[index]));
}

/** True if `headingRows` are only the title of a sheet whose name already gives the category. */
export function isSheetTitle(table, headingRows) {
  const { rows, fields, sheetName, categoryName, startsWithHeading } = table;
  if (!sheetName || !categoryName || startsWithHeading) return false;
  const startsCategory = (row) => headingRows.has(row) || row.cells[fields.indexOf('categoryName')];
  const isUsualCategory = (row) => findLabelKind(getFirstText(row)) === 'category';
  return (
    !rows.slice(headingRows.size).some(startsCategory) && ![...headingRows].some(isUsualCategory)
  );
}
