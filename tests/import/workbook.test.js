import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { buildWorkbookBytes, parseFile, pickFields } from './importSupport';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
// The distance from the "uncompressed size" field to the file name, in bytes.
const LOCAL_HEADER_SIZE_OFFSET = 8;
const DIRECTORY_SIZE_OFFSET = 22;

function parseSheets(rowsBySheetName, editWorkbook) {
  return parseFile('list.xlsx', buildWorkbookBytes(rowsBySheetName, editWorkbook));
}

function buildEditedWorkbook(searchValue, replacement) {
  const parts = unzipSync(buildWorkbookBytes({ List: [['Pan']] }));
  const sheetXml = strFromU8(parts[SHEET_PATH]).replace(searchValue, replacement);
  return Buffer.from(zipSync({ ...parts, [SHEET_PATH]: strToU8(sheetXml) }));
}

function buildHugeWorkbook() {
  return buildEditedWorkbook('<sheetData>', `$&${' '.repeat(13_000_000)}`);
}

test('does not use the name of the only sheet as a category', () => {
  expect(pickFields(parseSheets({ Summer: [['Pan']] }), 'categoryName')).toEqual([[null]]);
});

test('does not use a default sheet name as a category', () => {
  const result = parseSheets({ Tabelle1: [['Pan']], Locker: [['Hose']] });

  expect(pickFields(result, 'categoryName').flat()).toEqual([null, 'Locker']);
});

test('names the sheet and its row in a warning', () => {
  const { warnings } = parseSheets({
    Galley: [['Pan']],
    Locker: [[], ['Item', 'Qty'], ['Pegs', 'some']],
  });

  expect(warnings).toMatchObject([{ sheetName: 'Locker', rowNumber: 3, itemIndex: 1 }]);
});

test('applies columnFields to every sheet with the same layout', () => {
  const bytes = buildWorkbookBytes({ Galley: [['Pan', 'Drawer']], Locker: [['Hose', 'Hook']] });
  const result = parseFile('list.xlsx', bytes, ['name', 'storageLocation']);

  expect(pickFields(result, 'storageLocation').flat()).toEqual(['Drawer', 'Hook']);
});

test('reports a hidden sheet instead of reading it', () => {
  const result = parseSheets({ List: [['Pan']], Lookup: [['Red']] }, (workbook) => {
    workbook.Workbook = { Sheets: [{ Hidden: 0 }, { Hidden: 1 }] };
  });

  expect(result).toMatchObject({ items: [{ name: 'Pan' }], warnings: [{ code: 'hiddenSheet' }] });
});

test.each([
  ['three decimals', { t: 'n', v: 453.592 }],
  ['its unit in the number format', { t: 'n', v: 0.454, z: '0.000 "kg"' }],
])('reads a numeric weight with %s', (description, cell) => {
  const { items } = parseSheets({
    List: [
      ['Item', 'Weight (g)'],
      ['Pan', cell],
    ],
  });

  expect(items[0].weightGrams).toBe(454);
});

test('refuses a small file that unpacks to something huge', () => {
  expect(() => parseFile('list.xlsx', buildHugeWorkbook())).toThrow('tableTooLarge');
});

test('refuses a huge sheet whose ZIP headers declare a small size', () => {
  const bytes = buildHugeWorkbook();
  bytes.writeUInt32LE(500, bytes.indexOf(SHEET_PATH) - LOCAL_HEADER_SIZE_OFFSET);
  bytes.writeUInt32LE(500, bytes.lastIndexOf(SHEET_PATH) - DIRECTORY_SIZE_OFFSET);

  expect(() => parseFile('list.xlsx', bytes)).toThrow('tableTooLarge');
});

test.each([
  ['sheet', /<dimension [^>]*>/, '<dimension ref="A1:XFD1048576"/>'],
  [
    'link',
    '</sheetData>',
    '$&<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>',
  ],
  ['column', '<sheetData>', '<cols><col min="1" max="2000000000" width="9"/></cols>$&'],
])('reads a file with a huge %s range', (description, searchValue, replacement) => {
  const result = parseFile('list.xlsx', buildEditedWorkbook(searchValue, replacement));

  expect(pickFields(result, 'name')).toEqual([['Pan']]);
});

test('leaves out an instruction sheet with a warning', () => {
  const result = parseSheets({ 'Read me': [['Tick what you packed']], List: [['Pan']] });

  expect(result).toMatchObject({ items: [{ name: 'Pan' }], warnings: [{ value: 'Read me' }] });
});

test('keeps the sheet name as the category under a title', () => {
  const result = parseSheets({
    Galley: [['Summer trip'], ['', 'Pan'], ['', 'Mug']],
    Locker: [['Hose']],
  });

  expect(pickFields(result, 'categoryName').flat()).toEqual(['Galley', 'Galley', 'Locker']);
});
