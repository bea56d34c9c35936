import fc from 'fast-check';

import { groupByCategory, sortByName } from '../../src/domain/grouping';
import { assertProperty } from '../support/assertProperty';

test('sorts German names with umlauts and numbers in natural order', () => {
  const items = ['Zelt', 'Äpfel', 'Box 10', 'Box 2'].map((name) => ({ name }));

  expect(sortByName(items, 'de').map((item) => item.name)).toEqual([
    'Äpfel',
    'Box 2',
    'Box 10',
    'Zelt',
  ]);
});

test('puts each item in exactly one group, also with an unknown category', () => {
  assertProperty(
    fc.property(fc.array(fc.constantFrom('a', 'b', 'deleted', null)), (categoryIds) => {
      const items = categoryIds.map((categoryId, id) => ({ id, categoryId }));
      const groupedItems = groupByCategory(items, [{ id: 'a' }, { id: 'b' }]).flatMap(
        (group) => group.items,
      );
      expect(groupedItems.sort((first, second) => first.id - second.id)).toEqual(items);
    }),
  );
});
