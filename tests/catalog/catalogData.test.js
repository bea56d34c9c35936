import ioniconsGlyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { CATEGORIES } from '../../src/catalog/categories';
import { ITEMS_BY_CATEGORY } from '../../src/catalog/items';
import { TEMPLATES } from '../../src/catalog/templates';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_ITEM_WEIGHT_GRAMS,
  MAX_LIST_NAME_LENGTH,
  MAX_QUANTITY,
} from '../../src/domain/limits';
import { getNameKey } from '../../src/domain/text';
import { getTranslator } from '../../src/i18n/i18n';
import { LANGUAGES } from '../../src/i18n/languages';

const ITEMS = Object.values(ITEMS_BY_CATEGORY).flat();

function getSortedIds(records) {
  return records.map((record) => record.id).sort();
}

function isPositiveIntegerUpTo(value, maximum) {
  return Number.isInteger(value) && value >= 1 && value <= maximum;
}

test('groups the items under exactly the defined categories', () => {
  expect(Object.keys(ITEMS_BY_CATEGORY).sort()).toEqual(getSortedIds(CATEGORIES));
});

test('assigns the items to exactly the defined templates', () => {
  const referencedIds = new Set(ITEMS.flatMap((item) => item.templateIds));

  expect([...referencedIds].sort()).toEqual(getSortedIds(TEMPLATES));
});

test('overrides a quantity only for a template that contains the item', () => {
  const invalidItems = ITEMS.filter(({ quantityByTemplate = {}, templateIds }) =>
    Object.keys(quantityByTemplate).some((templateId) => !templateIds.includes(templateId)),
  );

  expect(invalidItems).toEqual([]);
});

test('repeats no item of Always on board in another template', () => {
  const repeatedItems = ITEMS.filter(
    ({ templateIds }) => templateIds.includes('alwaysOnBoard') && templateIds.length > 1,
  );

  expect(repeatedItems).toEqual([]);
});

test('has only quantities that the item editor accepts', () => {
  const quantities = ITEMS.flatMap(({ quantity, quantityByTemplate = {} }) => [
    quantity,
    ...Object.values(quantityByTemplate),
  ]);

  expect(quantities.filter((value) => !isPositiveIntegerUpTo(value, MAX_QUANTITY))).toEqual([]);
});

test('has a valid weight for every item', () => {
  const invalidItems = ITEMS.filter(
    (item) => !isPositiveIntegerUpTo(item.weightGrams, MAX_ITEM_WEIGHT_GRAMS),
  );

  expect(invalidItems).toEqual([]);
});

test('uses only Ionicons that have an outline variant', () => {
  const iconNames = [...CATEGORIES, ...TEMPLATES].map(({ icon }) => `${icon}-outline`);

  expect(iconNames.filter((name) => !Object.hasOwn(ioniconsGlyphMap, name))).toEqual([]);
});

describe.each(Object.keys(LANGUAGES))('in language %s', (language) => {
  describe.each([
    ['items', ITEMS, MAX_ITEM_NAME_LENGTH],
    ['categories', CATEGORIES, MAX_CATEGORY_NAME_LENGTH],
    ['templates', TEMPLATES, MAX_LIST_NAME_LENGTH],
  ])('catalog.%s', (section, records, maxNameLength) => {
    const namesById = getTranslator(language)(`catalog.${section}`, { returnObjects: true });
    const names = Object.values(namesById);

    test('has exactly one name for each id', () => {
      expect(Object.keys(namesById).sort()).toEqual(getSortedIds(records));
    });

    test('has no duplicate name', () => {
      const nameKeys = names.map(getNameKey);

      expect(nameKeys.filter((key, index) => nameKeys.indexOf(key) !== index)).toEqual([]);
    });

    test(`has names of 1 to ${maxNameLength} characters`, () => {
      expect(names.filter((name) => name === '' || name.length > maxNameLength)).toEqual([]);
    });
  });
});
