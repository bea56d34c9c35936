import { MAX_ITEM_WEIGHT_GRAMS } from '../domain/limits';
import { parseDecimal, parseWholeNumber } from '../domain/numbers';
import { GRAMS_PER_KILOGRAM } from '../domain/weight';
import { findWeightUnit } from './vocabulary';

const GRAMS_PER_UNIT = { g: 1, kg: GRAMS_PER_KILOGRAM, oz: 28.349523125, lb: 453.59237 };
const WEIGHT_PATTERN = /^(?:[~≈]|ca\.?)?\s?([\d.,][\d.,\s'’]{0,24})([^\d\s]{0,20})$/i;
const TRAILING_WEIGHT_PATTERN =
  /(?:[,;:]| [–—-])? ((?:[~≈]|ca\.? ?)?\d[\d.,]{0,12} ?[^\d\s()]{1,20})$|[([]([^()[\]]{2,30})[)\]]$/;

/** Splits "3,5 kg" or "3,5" into `{ numberText, unit }`. Returns null for any other text. */
export function splitWeightUnit(text) {
  const [, numberText, unitText] = WEIGHT_PATTERN.exec(text) ?? [];
  if (!numberText) return null;
  const unit = findWeightUnit(unitText);
  return unit || unitText === '' ? { numberText: numberText.trim(), unit } : null;
}

/** Returns the whole grams in `text`, or null. `defaultUnit` applies to a bare number. */
export function parseWeight(text, defaultUnit = null) {
  const weight = splitWeightUnit(text);
  const unit = weight?.unit ?? defaultUnit;
  if (!weight || !unit) return null;
  // "1.250" is a fraction in kilograms but digit grouping in grams.
  const wholeGrams = unit === 'g' ? parseWholeNumber(weight.numberText) : null;
  const amount = wholeGrams ?? parseDecimal(weight.numberText);
  if (amount === null) return null;
  const grams = Math.round(amount * GRAMS_PER_UNIT[unit]);
  return grams <= MAX_ITEM_WEIGHT_GRAMS ? grams : null;
}

function matchTrailingWeight(text) {
  const match = TRAILING_WEIGHT_PATTERN.exec(text);
  const weightGrams = match && parseWeight(match[1] ?? match[2]);
  return weightGrams === null ? null : { name: text.slice(0, match.index).trim(), weightGrams };
}

/** Splits "Topper (3,5 kg)" into `{ name, weightGrams }`. "Tent 2 lb 4 oz" stays a name. */
export function splitWeight(text) {
  const match = matchTrailingWeight(text);
  return match?.name && !matchTrailingWeight(match.name)
    ? match
    : { name: text, weightGrams: null };
}
