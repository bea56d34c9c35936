import fc from 'fast-check';

import { sumBy } from '../../src/domain/collections';
import {
  getHeaviestItems,
  getTotalGrams,
  weighItems,
  weighStorageLocations,
} from '../../src/domain/payload';
import { assertProperty } from '../support/assertProperty';

const itemsArbitrary = fc.array(
  fc.record({
    quantity: fc.integer({ min: 1, max: 9 }),
    weightGrams: fc.option(fc.nat(9000)),
    storageLocation: fc.constantFrom('', 'Cab', 'cab', 'Garage'),
  }),
  { maxLength: 20 },
);

test('the storage locations add up to the total weight', () => {
  assertProperty(
    fc.property(itemsArbitrary, (items) => {
      expect(sumBy(weighStorageLocations(items), ({ grams }) => grams)).toBe(
        weighItems(items).grams,
      );
    }),
  );
});

test('storage locations that differ only in case are one', () => {
  const items = ['Cab', 'cab'].map((storageLocation) => ({
    storageLocation,
    quantity: 1,
    weightGrams: 500,
  }));

  expect(weighStorageLocations(items)).toEqual([{ storageLocation: 'Cab', grams: 1000 }]);
});

test('the heaviest items are the five largest products of weight and quantity', () => {
  assertProperty(
    fc.property(itemsArbitrary, (items) => {
      const sortedGrams = items
        .map(getTotalGrams)
        .filter(Boolean)
        .sort((first, second) => second - first);
      expect(getHeaviestItems(items).map(getTotalGrams)).toEqual(sortedGrams.slice(0, 5));
    }),
  );
});
