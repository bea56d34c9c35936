import fc from 'fast-check';

import { searchItems } from '../../src/domain/search';
import { assertProperty } from '../support/assertProperty';

const NAMES = [
  'Étagère',
  'Łyżka',
  'Fußmatte',
  'Zahnbürste',
  'CEE-Adapter blau',
  'Stromkabel',
  'Hook-up lead',
  'Muesli',
];
const ITEMS = NAMES.map((name) => ({ name }));

test.each([
  ['etagere', 'Étagère'],
  ['lyzka', 'Łyżka'],
  ['fussmatte', 'Fußmatte'],
  ['zahnbuerste', 'Zahnbürste'],
  ['zahnburste', 'Zahnbürste'],
  ['adapter cee', 'CEE-Adapter blau'],
  ['kabel', 'Stromkabel'],
  ['hookup', 'Hook-up lead'],
  ['hook-up', 'Hook-up lead'],
  ['müsli', 'Muesli'],
])('the query "%s" finds only "%s"', (query, expectedName) => {
  expect(searchItems(ITEMS, query)).toEqual([{ name: expectedName }]);
});

test.each(['note', 'categoryName', 'storageLocation'])('matches the field %s', (field) => {
  const item = { name: 'Fuses', [field]: 'Glove box' };

  expect(searchItems([...ITEMS, item], 'glove')).toEqual([item]);
});

test('returns every item for a blank query', () => {
  expect(searchItems(ITEMS, '  ')).toEqual(ITEMS);
});

test('finds every item by its own name', () => {
  assertProperty(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(searchItems([{ name }], name)).toHaveLength(1);
    }),
  );
});
