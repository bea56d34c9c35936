// Hermes has no Intl.PluralRules, so these run on the polyfill.
delete Intl.PluralRules;

const { getTranslator } = require('../../src/i18n/i18n');

test.each([
  ['pl', 1, '1 lista'],
  ['pl', 2, '2 listy'],
  ['pl', 5, '5 list'],
  ['pt', 0, '0 listas'],
])('%s counts %d lists as "%s"', (language, count, expectedText) => {
  expect(getTranslator(language)('lists.count', { count })).toBe(expectedText);
});
