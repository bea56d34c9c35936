import { findLabelKind, findWeightUnit } from '../vocabulary';
import { parseWeight, splitWeightUnit } from '../weightText';
import { hasShare } from './cells';
import { findHeaderMeaning, findHeaderUnit } from './header';

// Few things on a list weigh less than 30 g, and few more than 30 kg.
const MIN_USUAL_GRAMS = 30;

function isTotalRow({ cells }) {
  return cells.some((cell) => findLabelKind(cell) === 'total');
}

function looksLikeGrams(text) {
  return !/^\d[.,]/.test(text) && parseWeight(text, 'g') >= MIN_USUAL_GRAMS;
}

/**
 * Returns `getUnit(row)`, the unit of a bare number in the weight column, and `assumption`, which
 * is `{ rowNumber, unit }` if neither a unit column nor the header names the unit.
 */
export function resolveWeightUnit({ rows, headers, fields }) {
  const weightIndex = fields.indexOf('weightGrams');
  if (weightIndex < 0) return { getUnit: () => null, assumption: null };
  const unitIndex = headers.findIndex((header) => findHeaderMeaning(header) === 'weightUnit');
  const headerUnit = findHeaderUnit(headers[weightIndex]);
  const getStatedUnit = ({ cells }) => headerUnit ?? findWeightUnit(cells[unitIndex] ?? '');
  const bareRows = rows.filter(
    (row) =>
      !getStatedUnit(row) &&
      splitWeightUnit(row.cells[weightIndex])?.unit === null &&
      !isTotalRow(row),
  );
  const unit = hasShare(bareRows, ({ cells }) => looksLikeGrams(cells[weightIndex])) ? 'g' : 'kg';
  return {
    getUnit: (row) => getStatedUnit(row) ?? unit,
    assumption: bareRows.length > 0 ? { rowNumber: bareRows[0].rowNumber, unit } : null,
  };
}
