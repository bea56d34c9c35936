import { parseListText } from '../../src/import/parseListText';
import { parseFile, pickFields, readFixture } from './importSupport';

function parseFixture(fileName) {
  return parseFile(fileName, readFixture(fileName));
}

test('reads a CSV file from German Excel', () => {
  const fields = ['categoryName', 'name', 'quantity', 'weightGrams', 'storageLocation', 'note'];

  expect(pickFields(parseFixture('de_excel.csv'), ...fields)).toEqual([
    ['Küche', 'Teller', 4, 200, 'Oberschrank', ''],
    ['Küche', 'Espressokocher', 1, 450, 'Oberschrank', 'Dichtung prüfen; Ersatz mitnehmen'],
    ['Draußen', 'Stühle', 4, 3200, 'Heckgarage', ''],
    ['Draußen', 'Auffahrkeile', 2, 1400, 'Heckgarage', ''],
    ['Draußen', 'Heringe', 1, null, 'Heckgarage', 'einige'],
  ]);
});

test('warns only of the word in the quantity column of the German file', () => {
  expect(parseFixture('de_excel.csv').warnings).toEqual([
    { code: 'invalidQuantity', rowNumber: 9, sheetName: null, itemIndex: 4, value: 'einige' },
  ]);
});

test('reads a LighterPack export with its unit column', () => {
  expect(
    pickFields(parseFixture('lighterpack.csv'), 'categoryName', 'name', 'quantity', 'weightGrams'),
  ).toEqual([
    ['Outdoor', 'Folding table', 1, 4200],
    ['Outdoor', 'Head torch', 2, 85],
    ['Kitchen', 'Frying pan 11"', 1, 820],
    ['Kitchen', 'Gas cartridge', 3, 454],
  ]);
});

test('reads a note with mixed bullets and tick boxes', () => {
  const fields = ['categoryName', 'name', 'quantity', 'status', 'weightGrams'];

  expect(pickFields(parseFixture('pasted_note.txt'), ...fields)).toEqual([
    ['Power', '16A hook-up lead', 1, 'open', null],
    ['Power', 'adapter', 2, 'packed', null],
    ['Power', '12V fan', 1, 'open', null],
    ['Sleeping', 'Pillows', 4, 'open', null],
    ['Sleeping', 'duvets', 2, 'open', null],
    ['Sleeping', 'Mattress topper', 1, 'open', 3500],
    ['Outside', 'Ground sheet 3x2.5m', 1, 'packed', null],
    ['Outside', 'Chairs', 4, 'open', null],
  ]);
});

test('reads a workbook with one sheet per category and no header', () => {
  expect(pickFields(parseFixture('nl_sheets.xlsx'), 'categoryName', 'name', 'quantity')).toEqual([
    ['Keuken', 'Borden', 4],
    ['Keuken', 'Koekenpan', 1],
    ['Keuken', 'theedoek', 2],
    ['Buiten', 'Luifel', 1],
    ['Buiten', 'Stoelen', 2],
    ['Buiten', 'Haspel 25m', 1],
  ]);
});

describe.each(['de_excel.csv', 'lighterpack.csv', 'pasted_note.txt'])('%s', (fileName) => {
  const text = readFixture(fileName)
    .toString()
    .replace(/[\ufeff\r]/g, '');

  test.each([
    ['a byte order mark and CRLF', `\ufeff${text.replace(/\n/g, '\r\n')}`],
    ['CR line ends', text.replace(/\n/g, '\r')],
    ['trailing blank lines', `${text}\n\n \n`],
  ])('gives the same result with %s', (description, variantText) => {
    expect(parseFile(fileName, variantText)).toEqual(parseFixture(fileName));
  });

  test('gives the same result when pasted', () => {
    expect(parseListText({ text })).toEqual(parseFixture(fileName));
  });
});
