import { parseDecimal, parseWholeNumber } from './numbers';

// Every currency is stored in hundredths, so changing an entry's currency keeps its amount.
export const MINOR_UNITS_PER_UNIT = 100;

export const CURRENCIES =
  'EUR GBP CHF SEK NOK DKK PLN CZK HUF RON ISK TRY MAD USD CAD AUD NZD'.split(' ');

const MAX_AMOUNT = 99_999_999;
const CURRENCY_SIGN = `(?:[€£$]|kr\\.?|fr\\.?|zł|kč|euros?|${CURRENCIES.join('|')})`;
const CURRENCY_SIGN_PATTERN = new RegExp(`^${CURRENCY_SIGN}|${CURRENCY_SIGN}$`, 'i');
const DASH_FRACTION_PATTERN = /[.,:][-–]+$/;

/**
 * Parses an amount as people type it. Returns minor units, or null. `locale` matters only for one
 * separator before three digits: "1.200" is 1200 in German, and has too many decimals in English.
 */
export function parseAmount(text, locale) {
  const numberText = text
    .trim()
    .replace(CURRENCY_SIGN_PATTERN, '')
    .trim()
    .replace(DASH_FRACTION_PATTERN, '');
  const [, separator] = /^\d*([.,])\d{3}$/.exec(numberText) ?? [];
  if (separator && (0.5).toLocaleString(locale).includes(separator)) return null;
  const hasFraction = /[.,]\d{0,2}$/.test(numberText);
  const amount = hasFraction ? parseDecimal(numberText) : parseWholeNumber(numberText);
  return amount === null || amount > MAX_AMOUNT ? null : Math.round(amount * MINOR_UNITS_PER_UNIT);
}
