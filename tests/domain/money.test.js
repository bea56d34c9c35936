import fc from 'fast-check';

import { parseAmount } from '../../src/domain/money';
import { assertProperty } from '../support/assertProperty';

describe.each(['en-GB', 'de-DE'])('in %s', (locale) => {
  test.each([
    ['572,69', 57269],
    ['572.69', 57269],
    ['1.234,56', 123456],
    ['1 234,56', 123456],
    ['1,234.56', 123456],
    ["CHF 1'234.5", 123450],
    ['80,- €', 8000],
    ['0', 0],
  ])('reads "%s" as %d minor units', (text, expectedMinorUnits) => {
    expect(parseAmount(text, locale)).toBe(expectedMinorUnits);
  });

  test.each(['12,3,4', '', '-5', 'abc', '1,234.567', '1e5', '100000000'])(
    'rejects "%s"',
    (text) => {
      expect(parseAmount(text, locale)).toBeNull();
    },
  );
});

test.each([
  ['1.200', 'de', 120000],
  ['1,200', 'en', 120000],
  ['1,200', 'de', null],
  ['1.200', 'en', null],
])('reads "%s" in %s as %s', (text, locale, expectedMinorUnits) => {
  expect(parseAmount(text, locale)).toBe(expectedMinorUnits);
});

test('reads back every amount as its locale formats it', () => {
  assertProperty(
    fc.property(
      fc.nat(),
      fc.constantFrom('en-GB', 'de-DE', 'de-CH', 'fr-FR', 'nl-NL', 'pl-PL'),
      (minorUnits, locale) => {
        const text = (minorUnits / 100).toLocaleString(locale, {
          style: 'currency',
          currency: 'EUR',
        });
        expect(parseAmount(text, locale)).toBe(minorUnits);
      },
    ),
  );
});
