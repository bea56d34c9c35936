import { findUnitKind, findWeightUnit } from '../import/vocabulary';
import { MAX_QUANTITY } from './limits';

// The patterns expect text in which each run of white space is one space.
const LEADING_MULTIPLIER_PATTERN = /^([1-9]\d*) ?(?:× ?|[x*] |(?<=\d)x(?=[^\s\d]{3}))(.+)$/i;
const LEADING_DIMENSIONS_PATTERN = /^\d+(?:×| [x×] )\d[\d.,]* ?([a-z]*)/i;
const LEADING_NUMBER_PATTERN = /^([1-9]\d*) (([^\d\s%°"'&+/×–-][^\s/-]*) ?(.*))$/;
const LENGTH_UNIT_PATTERN = /^(?:mm|cm|m|ft|in|x)$/i;
const TRAILING_PATTERNS = [
  /(?: x|×) ?([1-9]\d*)$/i,
  / ([1-9]\d*) ?[x×]$/,
  /[([](?:[x×] ?)?([1-9]\d*)(?: ?[x×])?[)\]]$/i,
  /(?::| [–—-]) ([1-9]\d*)$/,
];
const TRAILING_DIMENSIONS_PATTERN = /\d(?:×| [x×] )\d+$/i;
const TRAILING_UNIT_PATTERN = / (?:([1-9]\d*) ?([^\d\s()]+)|\(([1-9]\d*) ?([^\d\s()]+)\))$/;
const TRAILING_SEPARATOR_PATTERN = /(?:[,:]| [–—-])? ?$/;

// A larger number without "x" or a unit is usually a model, as in "907 gas bottle".
const MAX_BARE_QUANTITY = 99;

function isMeasureUnit(word) {
  return findUnitKind(word) === 'measure' || findWeightUnit(word) !== null;
}

/** True for "3 x 2.5 m tarp" and "4 x 4 boards", false for "2 x 11 kg gas bottle". */
function startsWithDimensions(text) {
  const [dimensions, word] = LEADING_DIMENSIONS_PATTERN.exec(text) ?? [];
  return Boolean(dimensions) && (LENGTH_UNIT_PATTERN.test(word) || !isMeasureUnit(word));
}

function matchLeadingMultiplier(text) {
  const [, digits, name] = LEADING_MULTIPLIER_PATTERN.exec(text) ?? [];
  return digits && !startsWithDimensions(text) ? { name, digits } : null;
}

function matchLeadingNumber(text) {
  const [, digits, name, firstWord, otherWords] = LEADING_NUMBER_PATTERN.exec(text) ?? [];
  if (!digits || isMeasureUnit(firstWord)) return null;
  if (findUnitKind(firstWord) === 'piece') return { name: otherWords, digits };
  return Number(digits) <= MAX_BARE_QUANTITY ? { name, digits } : null;
}

function getTextBefore({ input, index }) {
  return input.slice(0, index).replace(TRAILING_SEPARATOR_PATTERN, '');
}

function matchTrailingNumber(text) {
  if (TRAILING_DIMENSIONS_PATTERN.test(text)) return null;
  const match = TRAILING_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? { name: getTextBefore(match), digits: match[1] } : null;
}

function matchTrailingPieces(text) {
  const match = TRAILING_UNIT_PATTERN.exec(text);
  if (!match) return null;
  const [digits, word] = match.slice(1).filter(Boolean);
  return findUnitKind(word) === 'piece' ? { name: getTextBefore(match), digits } : null;
}

/**
 * Splits "4x plates", "Pillows x4", "Chairs (4)" or "2 duvets" into `{ name, quantity }`. A number
 * that is a measure ("12 V fan") or is not in 1..MAX_QUANTITY stays in the name.
 */
export function splitQuantity(text) {
  const normalizedText = text.trim().replace(/\s+/g, ' ');
  const match =
    matchLeadingMultiplier(normalizedText) ??
    matchTrailingNumber(normalizedText) ??
    matchTrailingPieces(normalizedText) ??
    matchLeadingNumber(normalizedText);
  return match?.name && Number(match.digits) <= MAX_QUANTITY
    ? { name: match.name, quantity: Number(match.digits) }
    : { name: normalizedText, quantity: 1 };
}
