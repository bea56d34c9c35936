import { buildPdfHtml } from '../../src/export/buildPdfHtml';
import { getFormatter } from '../../src/i18n/formatter';
import { getTranslator } from '../../src/i18n/i18n';
import {
  buildExportedItem,
  buildExportedList,
  buildGroup,
  buildGroupedList,
  buildSingleItemList,
} from './exportedLists';

function exportHtml(list, { language = 'en', ...options } = {}) {
  return buildPdfHtml({
    exportedLists: [list],
    scope: 'all',
    vehicleName: 'Hymer',
    date: '2027-04-17',
    thumbnails: new Map(),
    language,
    t: getTranslator(language),
    formatter: getFormatter(`${language}-GB`),
    ...options,
  });
}

function exportText(list, options) {
  const [, body] = exportHtml(list, options).split('<body>');
  return body.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

test('starts with the vehicle, date, list name and progress', () => {
  expect(exportText(buildGroupedList())).toMatch(/^ Hymer 17 Apr 2027 Summer 25% 1 of 4 packed/);
});

test('shows each item once below its category', () => {
  expect(exportText(buildGroupedList())).toMatch(
    /Missing 1 Kitchen 2 4 × Plates Kettle Missing Folding one Outside 1 2 × Chairs Uncategorised 1 Torch $/,
  );
});

test('shows the storage location', () => {
  expect(exportText(buildSingleItemList('Chair', { storageLocation: 'Garage' }))).toContain(
    'Chair Garage',
  );
});

test('uses the language of the app', () => {
  expect(exportText(buildGroupedList(), { language: 'de' })).toContain('1 von 4 gepackt');
});

test('says in the title that only missing items are listed', () => {
  expect(exportText(buildGroupedList(), { scope: 'missing' })).toContain('Still missing · Summer');
});

test.each([
  ['<img src=x>', '&lt;img src=x&gt;'],
  ['=1+1', '=1+1'],
  ['007', '007'],
])('shows the name %s as typed', (name, expectedMarkup) => {
  expect(exportText(buildSingleItemList(name))).toContain(` ${expectedMarkup} `);
});

test('escapes every text that the user typed', () => {
  const text = '<script>';
  const item = buildExportedItem(text, { note: text, storageLocation: text });
  const list = buildExportedList([buildGroup(text, [item])], text);

  expect(exportHtml(list, { vehicleName: text })).not.toContain(text);
});

test('embeds the thumbnail of an item', () => {
  const list = buildSingleItemList('Chair', { photoFileName: 'chair.jpg' });

  expect(exportHtml(list, { thumbnails: new Map([['chair.jpg', 'AAAA']]) })).toContain(
    'src="data:image/jpeg;base64,AAAA"',
  );
});

test('omits a photo that has no thumbnail', () => {
  expect(exportHtml(buildSingleItemList('Chair', { photoFileName: 'chair.jpg' }))).not.toContain(
    '<img',
  );
});

test('keeps a heading and its first row in one unbreakable block', () => {
  const [, firstBlock] = exportHtml(buildGroupedList()).split('<div class="unbreakable">');

  expect(firstBlock).toMatch(/Kitchen.*Plates/s);
});
