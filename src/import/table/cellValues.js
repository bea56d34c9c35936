import { MAX_QUANTITY } from '../../domain/limits';
import { splitQuantity } from '../../domain/quantityText';
import { findStatus, findUnitKind } from '../vocabulary';
import { parseWeight, splitWeightUnit } from '../weightText';

// A cell reader returns `{ value, note?, warning? }`. `value` is null if the cell gives none.

const QUANTITY_PATTERN = /^[x×]?\s?(\d{1,3})(?:[.,]0{1,2})?\s?(?:[x×]|(\D{1,20}))?$/i;
const PLACEHOLDER_PATTERN = /^(?:[–—-]?|\[ ?\]|n\/a)$/i;
// 28.350 g can be an ounce or 28 kg, whereas nobody lists 1.250 g to the milligram.
const AMBIGUOUS_GRAMS_PATTERN = /^[1-9]\d{1,2}[.,]\d{3}$/;

function rejectCell(text, code) {
  if (PLACEHOLDER_PATTERN.test(text)) return { value: null };
  return { value: null, note: text, warning: { code, value: text } };
}

/** Parses "4", "4x", "4.0" or "4 pcs". Returns null unless the result is in 1..MAX_QUANTITY. */
export function parseQuantity(text) {
  const [, digits, unit] = QUANTITY_PATTERN.exec(text) ?? [];
  if (unit && findUnitKind(unit) !== 'piece') return null;
  const quantity = Number(digits);
  return quantity >= 1 && quantity <= MAX_QUANTITY ? quantity : null;
}

export function readQuantityCell(text) {
  const value = parseQuantity(text);
  if (value !== null) return { value };
  const { name, quantity } = splitQuantity(text);
  const isCountOfUnits = text === `${quantity} ${name}` && !/\d/.test(name);
  return isCountOfUnits ? { value: quantity, note: text } : rejectCell(text, 'invalidQuantity');
}

/** `tickedStatus` is what a tick means in this column. */
export function readStatusCell(text, tickedStatus) {
  const status = findStatus(text);
  if (status === null) return rejectCell(text, 'unknownStatus');
  return { value: status === 'packed' ? tickedStatus : status };
}

export function readWeightCell(text, defaultUnit) {
  const value = parseWeight(text, defaultUnit);
  if (value === null) return rejectCell(text, 'invalidWeight');
  const { numberText, unit } = splitWeightUnit(text);
  const isAmbiguous = (unit ?? defaultUnit) === 'g' && AMBIGUOUS_GRAMS_PATTERN.test(numberText);
  return isAmbiguous ? { value, warning: { code: 'ambiguousWeight', value: text } } : { value };
}
