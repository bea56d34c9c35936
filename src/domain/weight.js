import { MAX_ITEM_WEIGHT_GRAMS } from './limits';
import { parseDecimal } from './numbers';

export const GRAMS_PER_KILOGRAM = 1000;

/** Parses an item's weight typed in kilograms. Returns whole grams, or null if invalid. */
export function parseItemWeight(text) {
  const kilograms = parseDecimal(text.replace(/kg\s*$/i, ''));
  if (kilograms === null) return null;
  const grams = Math.round(kilograms * GRAMS_PER_KILOGRAM);
  return grams <= MAX_ITEM_WEIGHT_GRAMS ? grams : null;
}
