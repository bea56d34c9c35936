import * as itemHook from '../../src/hooks/useItem';
import { fillField, getStatusLabels, press, renderListDetail } from '../support/renderApp';
import { buildList } from '../support/seedData';

const ITEM_NAMES = Array.from({ length: 2000 }, (_, index) => `Item ${index}`);

// Every render of an item row calls `useItem` exactly once.
const rowRenders = jest.spyOn(itemHook, 'useItem');

test('mounts only the rows near the screen', async () => {
  await renderListDetail(ITEM_NAMES);

  expect(getStatusLabels().length).toBeLessThan(30);
});

test.each([/^All/, /^Open/])(
  'a status tap under the filter %s renders one item row',
  async (filterName) => {
    await renderListDetail(ITEM_NAMES);
    await press(filterName, 'radio');
    rowRenders.mockClear();

    await press('Item 1: Open');

    expect(rowRenders).toHaveBeenCalledTimes(1);
  },
);

test('a quick-add keystroke renders no item row', async () => {
  await renderListDetail(ITEM_NAMES);
  rowRenders.mockClear();

  await fillField('Add an item', 'Ke');

  expect(rowRenders).not.toHaveBeenCalled();
});

test("a status tap writes no other list's items", async () => {
  const { storage } = await renderListDetail(['Kettle'], {
    lists: [buildList({ name: 'Other', items: ['Mugs'] })],
  });
  jest.spyOn(storage, 'setItem');

  await press('Kettle: Open');

  expect(storage.setItem.mock.calls.map(([key]) => key)).toEqual(['1:items:trip', '1:lists']);
});
