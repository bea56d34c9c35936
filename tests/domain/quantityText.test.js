import { splitQuantity } from '../../src/domain/quantityText';

test.each([
  ['4x plates', 'plates', 4],
  ['4 × plates', 'plates', 4],
  ['4×plates', 'plates', 4],
  ['2 duvets', 'duvets', 2],
  ['2 xylophones', 'xylophones', 2],
  ['3 T-shirts', 'T-shirts', 3],
  ['2x 12V fan', '12V fan', 2],
  ['2 x 11 kg gas bottle', '11 kg gas bottle', 2],
  ['4 Stück Teller', 'Teller', 4],
  ['999x pegs', 'pegs', 999],
])('reads the quantity before the name in "%s"', (text, name, quantity) => {
  expect(splitQuantity(text)).toEqual({ name, quantity });
});

test.each([
  ['Pillows x4', 'Pillows', 4],
  ['Pillows × 4', 'Pillows', 4],
  ['Pillows, 4x', 'Pillows', 4],
  ['Chairs (4)', 'Chairs', 4],
  ['Chairs (x4)', 'Chairs', 4],
  ['Chairs: 4', 'Chairs', 4],
  ['Chairs - 4', 'Chairs', 4],
  ['Teller (4 Stk.)', 'Teller', 4],
  ['Battery CR2032 x4', 'Battery CR2032', 4],
  ['3 in 1 oil x2', '3 in 1 oil', 2],
])('reads the quantity after the name in "%s"', (text, name, quantity) => {
  expect(splitQuantity(text)).toEqual({ name, quantity });
});

test.each([
  '16A lead',
  '12V fan',
  '12 V fan',
  '12 V-Kabel',
  '25 m cable',
  '11 kg gas bottle',
  '10 Liter Kanister',
  '2 person tent',
  '3x2.5m',
  '3 x 2.5 m ground sheet',
  'Tarp 3 x 4',
  '4x4 recovery boards',
  '4 x 4 recovery boards',
  '3 in 1 oil',
  'Box 2',
  'WD-40',
  '007',
  '007 films',
  '(4)',
])('keeps the number in the name "%s"', (name) => {
  expect(splitQuantity(name)).toEqual({ name, quantity: 1 });
});

test.each(['0x plates', '1000 pegs', 'Atlas (2027)'])(
  'keeps the out-of-range number in "%s"',
  (name) => {
    expect(splitQuantity(name)).toEqual({ name, quantity: 1 });
  },
);
