const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}([.,\s'’])\d{3}(\2\d{3})*)$/;
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/;

/** Parses a non-negative integer with optional digit grouping ("3.500", "3 500"), or returns null. */
export function parseWholeNumber(text) {
  const trimmedText = text.trim();
  return WHOLE_NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(/\D/g, '')) : null;
}

/**
 * Parses a non-negative number, or returns null. A single point or comma is the decimal separator
 * in every locale, so "1.250" and "1,250" are both 1.25.
 */
export function parseDecimal(text) {
  const [, wholeText, separator, fractionText] = DECIMAL_PATTERN.exec(text.trim()) ?? [];
  if (!separator || wholeText.includes(separator)) return parseWholeNumber(text);
  const wholePart = wholeText === '' && fractionText !== '' ? 0 : parseWholeNumber(wholeText);
  return wholePart === null ? null : Number(`${wholePart}.${fractionText}`);
}
