import fc from 'fast-check';

import * as limits from '../../src/domain/limits';
import { ITEM_STATUSES } from '../../src/domain/progress';
import { truncateText } from '../../src/domain/text';
import { buildPlainText } from '../../src/export/buildPlainText';
import { buildSpreadsheet } from '../../src/export/buildSpreadsheet';
import { getTranslator } from '../../src/i18n/i18n';
import { LANGUAGES } from '../../src/i18n/languages';
import { parseListText } from '../../src/import/parseListText';
import {
  buildExportedList,
  buildGroup,
  buildGroupedList,
  buildSingleItemList,
  listExpectedItems,
} from '../export/exportedLists';
import { assertProperty } from '../support/assertProperty';
import { parseFile } from './importSupport';

const MISLEADING_TEXTS = [
  '<img src=x>',
  '=1+1',
  '007',
  '2 duvets',
  '- [x] Pan',
  'Gas 11 kg',
  'Total',
  'Name',
  'Kitchen:',
  '&amp;',
  '_x0041_',
];

function generateText(maxLength) {
  const randomText = fc.string({ unit: 'grapheme', maxLength, size: 'max' });
  return fc
    .oneof(fc.constantFrom(...MISLEADING_TEXTS), fc.string(), randomText)
    .map((text) => truncateText(text, maxLength).trim());
}

function generateName(maxLength) {
  return generateText(maxLength).filter((text) => text !== '');
}

function generateExportedLists() {
  const item = fc.record({
    name: generateName(limits.MAX_ITEM_NAME_LENGTH),
    quantity: fc.integer({ min: 1, max: limits.MAX_QUANTITY }),
    status: fc.constantFrom(...ITEM_STATUSES),
    note: fc.oneof(generateText(limits.MAX_NOTE_LENGTH), fc.constant('Two\nlines')),
    storageLocation: generateText(limits.MAX_STORAGE_LOCATION_LENGTH),
    weightGrams: fc.option(fc.nat(limits.MAX_ITEM_WEIGHT_GRAMS)),
  });
  const lengths = { minLength: 1, maxLength: 3 };
  const group = fc
    .tuple(fc.option(generateName(limits.MAX_CATEGORY_NAME_LENGTH)), fc.array(item, lengths))
    .map(([categoryName, items]) => buildGroup(categoryName, items));
  const list = fc
    .tuple(fc.array(group, lengths), generateName(limits.MAX_LIST_NAME_LENGTH))
    .map(([groups, name]) => buildExportedList(groups, name));
  return fc.array(list, lengths);
}

function expectSpreadsheetRoundTrip(exportedLists, language) {
  const bytes = buildSpreadsheet({ exportedLists, t: getTranslator(language) });
  const { items, warnings } = parseFile('list.xlsx', bytes);

  expect({ items, warnings }).toEqual({ items: listExpectedItems(exportedLists), warnings: [] });
}

describe.each(Object.keys(LANGUAGES))('in the language %s', (language) => {
  test('imports an exported spreadsheet unchanged', () => {
    const chairList = buildSingleItemList('Chair', {
      storageLocation: 'Garage',
      weightGrams: 1234,
    });

    expectSpreadsheetRoundTrip([buildGroupedList('Winter'), chairList], language);
  });

  test('imports a shared message as open items', () => {
    const exportedLists = [buildGroupedList('Winter'), buildSingleItemList('2 duvets')];
    const text = buildPlainText({ exportedLists, t: getTranslator(language) });
    const items = listExpectedItems(exportedLists).map((item) => ({ ...item, status: 'open' }));

    expect(parseListText({ text })).toEqual({ items, warnings: [], columns: [] });
  });
});

test('imports the spreadsheet of arbitrary lists unchanged', () => {
  const language = fc.constantFrom(...Object.keys(LANGUAGES));

  assertProperty(fc.property(generateExportedLists(), language, expectSpreadsheetRoundTrip));
});
