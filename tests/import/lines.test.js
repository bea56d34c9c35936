import { parseListText } from '../../src/import/parseListText';
import { pickFields } from './importSupport';

function parseFields(text, ...fields) {
  return pickFields(parseListText({ text }), ...fields);
}

test('returns an item with default values, and no columns, for a bare name', () => {
  const item = {
    name: 'Kettle',
    categoryName: null,
    quantity: 1,
    status: 'open',
    note: '',
    storageLocation: '',
    weightGrams: null,
  };

  expect(parseListText({ text: 'Kettle' })).toStrictEqual({
    items: [item],
    warnings: [],
    columns: [],
  });
});

test.each(['- ', '-', '* ', '+ ', '•\t', '– ', '1. ', '1.\t', '12) ', 'a) ', '\t- '])(
  'removes the list marker %j',
  (marker) => {
    expect(parseFields(`${marker}Kettle\n${marker}Pan`, 'name', 'quantity')).toEqual([
      ['Kettle', 1],
      ['Pan', 1],
    ]);
  },
);

test.each([
  ['- [ ] Pan', 'open'],
  ['[] Pan', 'open'],
  ['- [X] Pan', 'packed'],
  ['✔️ Pan', 'packed'],
  ['X Pan', 'packed'],
  ['- ~~Pan~~', 'packed'],
  ['❌ Pan', 'missing'],
])('reads "%s" as %s', (text, status) => {
  expect(parseFields(text, 'name', 'status')).toEqual([['Pan', status]]);
});

test.each([
  '## Galley ##\nPan',
  '## 1. Galley\nPan',
  'Galley:\nPan',
  '**Galley**\nPan',
  'Galley\n------\nPan',
  '=== Galley ===\nPan',
  'Galley\n- Pan',
  'Galley\n\tPan',
  '- Galley:\n  - Pan',
  '# Trip\n## Inside\n### Galley\n- Pan',
])('reads the heading in %j', (text) => {
  expect(parseFields(text, 'categoryName', 'name')).toEqual([['Galley', 'Pan']]);
});

test.each(['Küche', 'GALLEY'])('reads the unmarked line "%s" as a heading', (heading) => {
  expect(parseFields(`${heading}\nPan`, 'categoryName', 'name')).toEqual([[heading, 'Pan']]);
});

test.each([
  'Tent\nPoles\n\nPegs',
  'Tent\n✓ Poles\nPegs',
  '- Tent\n  - Poles\n- Pegs',
  'Tent, Poles, Pegs',
])('reads three items in %j', (text) => {
  expect(parseFields(text, 'name').flat()).toEqual(['Tent', 'Poles', 'Pegs']);
});

test('ends the category of a parent bullet with its indentation', () => {
  const text = '## Outside\n- Awning:\n  - Pegs\n- Chairs';

  expect(parseFields(text, 'categoryName').flat()).toEqual(['Awning', 'Outside']);
});

test('does not use the title as a category', () => {
  expect(parseFields('# Trip\n- Keys\n## Galley\n- Pan', 'categoryName').flat()).toEqual([
    null,
    'Galley',
  ]);
});

test('does not read commas in names as columns', () => {
  expect(parseFields('Salt, pepper\nOil, vinegar', 'name').flat()).toEqual([
    'Salt, pepper',
    'Oil, vinegar',
  ]);
});

test.each([
  ['Chair (3,5 kg)', 1, 3500],
  ['Chair 1.250 g', 1, 1250],
  ['Chair — 1.250 kg', 1, 1250],
  ['Chair, 2 lbs', 1, 907],
  ['Chair x4 (3kg)', 4, 3000],
  ['Chair (ca. 3 Kilo) x4', 4, 3000],
])('reads the weight in "%s"', (text, quantity, weightGrams) => {
  expect(parseFields(text, 'name', 'quantity', 'weightGrams')).toEqual([
    ['Chair', quantity, weightGrams],
  ]);
});

test.each([
  ['- [**Pan**](https://example.com/pan)', 'https://example.com/pan'],
  ['- Pan: https://example.com/pan', 'https://example.com/pan'],
  ['- Pan — the big one', 'the big one'],
  ['- Pan\n  the big one', 'the big one'],
])('reads the note in %j', (text, note) => {
  expect(parseFields(text, 'name', 'note')).toEqual([['Pan', note]]);
});

test.each([
  ['skippedText', '- Pan\n\nAll of these stay in the van.', null],
  ['emptyCategory', '- Pan\n\n## Bath', null],
  ['unmarkedLine', '- Pan\n\nHave fun', 1],
  ['nameTooLong', `- Pan\n\n- ${'a'.repeat(81)}`, 1],
])('reports %s with its row number', (code, text, itemIndex) => {
  expect(parseListText({ text }).warnings).toMatchObject([{ code, rowNumber: 3, itemIndex }]);
});

test('reads no items from front matter', () => {
  expect(parseFields('---\ntags:\n  - travel\n---\n- Pan', 'name')).toEqual([['Pan']]);
});

test('continues a name of over 80 characters in the note', () => {
  const name = 'a'.repeat(75);

  expect(parseFields(`${name} folding chair`, 'name', 'note')).toEqual([[name, 'folding chair']]);
});

test('reports the part of a note that does not fit', () => {
  const { warnings } = parseListText({ text: `- Pan — ${'a'.repeat(500)} the rest` });

  expect(warnings).toMatchObject([{ code: 'noteTooLong', value: 'the rest' }]);
});
