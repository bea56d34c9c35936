import { read, utils } from 'xlsx';

import { buildSpreadsheet } from '../../src/export/buildSpreadsheet';
import { getTranslator } from '../../src/i18n/i18n';
import { buildGroupedList, buildSingleItemList } from './exportedLists';

function exportWorkbook(exportedLists) {
  const bytes = buildSpreadsheet({ exportedLists, t: getTranslator('en') });
  return read(bytes, { cellStyles: true });
}

function exportSheet(list) {
  return exportWorkbook([list]).Sheets[list.name];
}

test('writes each item once below the five standard columns', () => {
  const rows = utils.sheet_to_json(exportSheet(buildGroupedList()), { header: 1 });

  expect(rows).toEqual([
    ['Category', 'Name', 'Quantity', 'Status', 'Note'],
    ['Kitchen', 'Plates', 4, 'Packed'],
    ['Kitchen', 'Kettle', 1, 'Missing', 'Folding one'],
    ['Outside', 'Chairs', 2, 'Open'],
    ['Uncategorised', 'Torch', 1, 'Open'],
  ]);
});

test.each([
  ['Storage location', { storageLocation: 'Garage' }, 'Garage'],
  ['Weight each (kg)', { weightGrams: 3200 }, 3.2],
])('adds the column "%s" if an item has a value for it', (header, fields, expectedValue) => {
  const sheet = exportSheet(buildSingleItemList('Chair', fields));

  expect([sheet.F1.v, sheet.F2.v]).toEqual([header, expectedValue]);
});

test.each(['<img src=x>', '=1+1', '007', '_x0041_'])('writes the name %s as text', (name) => {
  const { t: type, v: value, f: formula } = exportSheet(buildSingleItemList(name)).B2;

  expect({ type, value, formula }).toEqual({ type: 's', value: name, formula: undefined });
});

test('puts a filter on the whole table', () => {
  expect(exportSheet(buildGroupedList())['!autofilter']).toEqual({ ref: 'A1:E5' });
});

test('makes a column wider than its longest text', () => {
  expect(exportSheet(buildSingleItemList('a'.repeat(40)))['!cols'][1].wch).toBeGreaterThan(40);
});

test.each([
  ['Spain [2027]', 'Spain 2027'],
  ['Italien 07/27', 'Italien 07 27'],
  ['🚐', '🚐'],
  ['a'.repeat(60), 'a'.repeat(31)],
  ["'Tom's'", '’Tom’s’'],
  ['Bed & <Bath>', 'Bed & <Bath>'],
  ['???', 'List'],
  ['History', 'History (2)'],
])('builds a valid sheet name for the list "%s"', (listName, expectedName) => {
  expect(exportWorkbook([buildGroupedList(listName)]).SheetNames).toEqual([expectedName]);
});

test('numbers the sheets of lists whose names differ only in case', () => {
  const workbook = exportWorkbook([buildGroupedList('Summer'), buildGroupedList('SUMMER')]);

  expect(workbook.SheetNames).toEqual(['Summer', 'SUMMER (2)']);
});
