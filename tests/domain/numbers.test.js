import fc from 'fast-check';

import { parseDecimal, parseWholeNumber } from '../../src/domain/numbers';
import { parseItemWeight } from '../../src/domain/weight';
import { assertProperty } from '../support/assertProperty';

const localeArbitrary = fc.constantFrom('en-GB', 'de-DE', 'de-CH', 'fr-FR', 'fi-FI');

test.each(['3.500', '3,500', '3500', ' 3 500 '])('reads "%s" as the whole number 3500', (text) => {
  expect(parseWholeNumber(text)).toBe(3500);
});

test.each(['', '3,5', '-1', '1e3', '0,500', '1.000,000'])(
  'rejects "%s" as a whole number',
  (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  },
);

test('reads every whole number as any locale formats it', () => {
  assertProperty(
    fc.property(fc.nat(), localeArbitrary, (number, locale) => {
      expect(parseWholeNumber(number.toLocaleString(locale))).toBe(number);
    }),
  );
});

test('reads every two-digit decimal as any locale formats it', () => {
  assertProperty(
    fc.property(fc.nat(), localeArbitrary, (hundredths, locale) => {
      const text = (hundredths / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseDecimal(text)).toBe(hundredths / 100);
    }),
  );
});

test.each([
  ['3,2', 3200],
  ['3.2', 3200],
  ['1.250', 1250],
  ['1,250', 1250],
  [',5', 500],
  ['2 kg', 2000],
  ['500 g', 500],
  ['1.250g', 1250],
])('reads the item weight "%s" as %d g', (text, expectedGrams) => {
  expect(parseItemWeight(text)).toBe(expectedGrams);
});

test.each(['heavy', ',', '1,2,3', '1000'])('rejects "%s" as an item weight', (text) => {
  expect(parseItemWeight(text)).toBeNull();
});
