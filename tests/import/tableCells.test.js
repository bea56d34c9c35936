import { parseFile } from './importSupport';

function parseCell(header, cell) {
  const { items, warnings } = parseFile('list.csv', `Item;${header}\nPan;${cell}`);
  return { ...items[0], warningCodes: warnings.map(({ code }) => code) };
}

test.each(['4', '4x', '× 4', '4,0', '4 Stk.', '4 pairs'])('reads the quantity "%s"', (cell) => {
  expect(parseCell('Qty', cell)).toMatchObject({ quantity: 4, warningCodes: [] });
});

test.each(['0', '-2', '1000', '1.000', '2,5', '2-3', '500 g'])(
  'moves the invalid quantity "%s" to the note',
  (cell) => {
    expect(parseCell('Qty', cell)).toMatchObject({
      quantity: 1,
      note: cell,
      warningCodes: ['invalidQuantity'],
    });
  },
);

test.each([
  ['Status', 'FEHLT', 'missing'],
  ['Packed?', 'x', 'packed'],
  ['Gepackt', 'WAHR', 'packed'],
  ['Done', 'no', 'open'],
  ['✓', '[ ]', 'open'],
  ['Missing', 'yes', 'missing'],
])('reads the column "%s" with "%s" as %s', (header, cell, status) => {
  expect(parseCell(header, cell)).toMatchObject({ status, warningCodes: [] });
});

test.each([
  ['Weight (kg)', '1,250'],
  ['Gewicht in Gramm', '1.250'],
  ['weight_g', '1 250'],
  ['kg', '1.25'],
  ['Weight (kg)', '1250 g'],
])('reads the column "%s" with "%s" as 1250 g', (header, cell) => {
  expect(parseCell(header, cell)).toMatchObject({ weightGrams: 1250, warningCodes: [] });
});

test.each([
  ['assumedWeightUnit', 'Weight', '820', { weightGrams: 820 }],
  ['assumedWeightUnit', 'Weight', '0,82', { weightGrams: 820 }],
  ['ambiguousWeight', 'Weight (g)', '28.350', { weightGrams: 28350 }],
  ['invalidWeight', 'Weight (kg)', '1000', { weightGrams: null, note: '1000' }],
  ['unknownStatus', 'Status', 'ordered', { status: 'open', note: 'ordered' }],
  ['categoryTooLong', 'Category', 'a'.repeat(61), { categoryName: 'a'.repeat(60) }],
  ['storageLocationTooLong', 'Location', 'a'.repeat(41), { note: 'a'.repeat(41) }],
])('reports %s for the column "%s" with "%s"', (code, header, cell, expectedFields) => {
  expect(parseCell(header, cell)).toMatchObject({ ...expectedFields, warningCodes: [code] });
});
