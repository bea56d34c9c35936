import { MAX_ITEM_WEIGHT_GRAMS } from './limits';
import { parseDecimal, parseWholeNumber } from './numbers';

export const GRAMS_PER_KILOGRAM = 1000;

function parseKilograms(text) {
  const kilograms = parseDecimal(text.replace(/kg\s*$/i, ''));
  return kilograms === null ? null : Math.round(kilograms * GRAMS_PER_KILOGRAM);
}

/** Parses a weight in kilograms, or in grams with "g". Returns whole grams, or null if invalid. */
export function parseItemWeight(text) {
  const [, gramText] = /^(.*\d) ?g$/i.exec(text.trim()) ?? [];
  const grams = gramText ? parseWholeNumber(gramText) : parseKilograms(text);
  return grams <= MAX_ITEM_WEIGHT_GRAMS ? grams : null;
}
