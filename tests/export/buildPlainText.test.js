import { buildPlainText } from '../../src/export/buildPlainText';
import { getTranslator } from '../../src/i18n/i18n';
import { buildExportedList, buildGroupedList, buildSingleItemList } from './exportedLists';

const t = getTranslator('en');

test('lists the items below their categories with quantity and note', () => {
  expect(buildPlainText({ exportedLists: [buildGroupedList()], t }).split('\n\n')).toEqual([
    '— Still missing: Summer —',
    'Kitchen:\n☐ 4× Plates\n☐ Kettle — Folding one',
    'Outside:\n☐ 2× Chairs',
    'Uncategorised:\n☐ Torch',
  ]);
});

test('omits the heading if no item has a category', () => {
  const text = buildPlainText({ exportedLists: [buildSingleItemList('Torch')], t });

  expect(text).toBe('— Still missing: Summer —\n\n☐ Torch');
});

test('omits a list without items', () => {
  const exportedLists = [buildExportedList([], 'Winter'), buildGroupedList()];

  expect(buildPlainText({ exportedLists, t })).not.toContain('Winter');
});
