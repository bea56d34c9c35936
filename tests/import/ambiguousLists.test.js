import { parseListText } from '../../src/import/parseListText';

function parseLines(...lines) {
  return parseListText({ text: lines.join('\n') }).items;
}

test('one plain heading makes the first line of every block a heading', () => {
  const items = parseLines('Kitchen', 'plates', '', 'Garage', 'chairs', '', 'Cab', 'sat nav');

  expect(items.map((item) => item.categoryName)).toEqual(['Kitchen', 'Garage', 'Cab']);
});

test('a plain item stays an item when a bullet follows it', () => {
  const items = parseLines('Kettle', 'Torch', '- batteries', 'Chairs');

  expect(items.map((item) => item.name)).toEqual(['Kettle', 'Torch', 'batteries', 'Chairs']);
});

test.each(['Total weight (kg)', 'Gewicht gesamt (kg)', 'Gesamtgewicht kg', 'Poids total (kg)'])(
  'divides the column "%s" by the quantity',
  (header) => {
    expect(parseLines(`Item;Qty;${header}`, 'Chair;2;6,4')).toMatchObject([
      { quantity: 2, weightGrams: 3200 },
    ]);
  },
);

test('prefers the weight per piece to a total weight', () => {
  expect(parseLines('Item;Qty;Total (kg);Weight (kg)', 'Chair;2;7;3,2')).toMatchObject([
    { weightGrams: 3200 },
  ]);
});

test.each([
  ['907 gas bottle', '907 gas bottle', 1],
  ['4 seasons duvet', '4 seasons duvet', 1],
  ['2XL jacket', '2XL jacket', 1],
  ['4xplates', 'plates', 4],
  ['200 pcs pegs', 'pegs', 200],
])('reads "%s" as "%s" with the quantity %d', (line, name, quantity) => {
  expect(parseLines(line)).toMatchObject([{ name, quantity }]);
});
