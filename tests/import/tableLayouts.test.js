import { parseListText } from '../../src/import/parseListText';
import { parseFile, pickFields } from './importSupport';

test.each([
  ['tabs', 'Item\tQty\nPlates\t4\nPan\t'],
  ['pipes', 'Item|Qty\nPlates|4\nPan|1'],
  ['columns in another order', 'MENGE;Artikel\n4;Plates\n1;Pan'],
  ['a delimiter hint', 'sep=;\nItem;Qty\nPlates;4\nPan;1'],
  ['a repeated header', 'Item,Qty\nPlates,4\nItem,Qty\nPan,1'],
  ['a total', 'Item,Qty\nPlates,4\nPan,1\nTotal,5'],
  ['names below "Description"', 'Qty,Description\n4,Plates\n1,Pan'],
  ['two lists side by side', 'Item,Qty,,Item,Qty\nPlates,4,,Pan,1'],
  ['no header', 'Plates\t4\nPan\t'],
  ['no header and the quantity first', '4,Plates\n1,Pan'],
  ['Markdown', '| Item | Qty |\n|:--|--:|\n| **Plates** | 4 |\n| Pan | |'],
  ['Markdown with unknown headers', 'Foo | Bar\n--- | ---\nPlates | 4\nPan | 1'],
])('reads a pasted table with %s', (description, text) => {
  expect(pickFields(parseListText({ text }), 'name', 'quantity')).toEqual([
    ['Plates', 4],
    ['Pan', 1],
  ]);
});

test.each([
  ['a repeated first column', 'Galley,Pan\nGalley,Pot\nLocker,Hose'],
  ['a sparse first column', 'Galley,Pan\n,Pot\nLocker,Hose'],
  ['rows of their own', 'Item,Qty\nGalley,\nPan,1\nPot,2\nLocker,\nHose,1'],
  ['rows of their own in a category column', 'Category,Item\nGalley,\n,Pan\n,Pot\nLocker,\n,Hose'],
  ['a single column', 'Galley:\nPan\nPot\nLocker:\nHose'],
])('reads categories from %s', (description, text) => {
  expect(pickFields(parseFile('list.csv', text), 'categoryName', 'name')).toEqual([
    ['Galley', 'Pan'],
    ['Galley', 'Pot'],
    ['Locker', 'Hose'],
  ]);
});

test.each([
  ['one column per category', 'Kitchen\tBathroom\nPan\tSoap'],
  [
    'headings above Markdown tables',
    '## Kitchen\n|Item|\n|-|\n|Pan|\n## Bathroom\n|Item|\n|-|\n|Soap|',
  ],
])('reads %s', (description, text) => {
  expect(pickFields(parseListText({ text }), 'categoryName', 'name')).toEqual([
    ['Kitchen', 'Pan'],
    ['Bathroom', 'Soap'],
  ]);
});

test('does not take items without a quantity for categories', () => {
  const result = parseFile('list.csv', 'Item,Qty\nKettle,\nPlates,4\nPan,\nCups,4');

  expect(pickFields(result, 'name').flat()).toEqual(['Kettle', 'Plates', 'Pan', 'Cups']);
});

test('keeps an item that has the name of a usual category', () => {
  const result = parseFile('list.csv', 'Item,Qty\nPlates,4\nTools,\nCups,4');

  expect(pickFields(result, 'name').flat()).toEqual(['Plates', 'Tools', 'Cups']);
});

test('reads a HomeBox export', () => {
  const text =
    'HB.import_ref,HB.location,HB.quantity,HB.name,HB.description,HB.notes\nr1,Garage,3,Drill,18 V,Top shelf';

  expect(parseFile('homebox.csv', text).items).toMatchObject([
    { name: 'Drill', quantity: 3, storageLocation: 'Garage', note: '18 V\nTop shelf' },
  ]);
});

test('describes each column with its header, an example and its field', () => {
  expect(parseFile('list.csv', 'Item,Owner\nPan,\nPot,Ann').columns).toEqual([
    { header: 'Item', example: 'Pan', field: 'name' },
    { header: 'Owner', example: 'Ann', field: null },
  ]);
});

test('assigns the columns as columnFields says', () => {
  const { items } = parseFile('list.csv', 'Item,Qty,Owner\nPot,2,Ann', ['name', null, 'note']);

  expect(items).toMatchObject([{ name: 'Pot', quantity: 1, note: 'Ann' }]);
});

test('still returns the columns when columnFields has no name', () => {
  expect(parseFile('list.csv', 'Item,Qty\nPot,2', [null, 'quantity'])).toMatchObject({
    items: [],
    columns: [{ field: null }, { field: 'quantity' }],
  });
});

test('reports an unused column of a table that the preview does not describe', () => {
  const text = '|Item|\n|-|\n|Pan|\n|Pot|\n\n|Item|Owner|\n|-|-|\n|Hose|Ann|';

  expect(parseListText({ text }).warnings).toMatchObject([
    { code: 'unusedColumn', value: 'Owner' },
  ]);
});

test('keeps the rows below an unclosed quote', () => {
  const result = parseFile('list.csv', 'Item,Qty\n"Pan,1\nPot,2');

  expect(result).toMatchObject({
    items: [{ name: '"Pan' }, { name: 'Pot' }],
    warnings: [{ code: 'unbalancedQuotes', rowNumber: 2 }],
  });
});

test('reports a row without a name', () => {
  expect(parseFile('list.csv', 'Item,Qty,Note\nPan,1,\n,2,blue').warnings).toEqual([
    { code: 'missingName', rowNumber: 3, sheetName: null, itemIndex: null, value: '2, blue' },
  ]);
});
