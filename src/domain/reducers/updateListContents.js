import { updateById } from '../collections';
import { DataError } from '../DataError';
import { MAX_ITEMS_PER_LIST } from '../limits';

/**
 * Applies `getChanges({ items, categories })` to the list `listId` and sets its `updatedAt`.
 * Returns `data` unchanged if the list has been deleted.
 */
export function updateListContents(data, { listId, timestamp }, getChanges) {
  const contents = {
    items: data.itemsByListId[listId],
    categories: data.categoriesByListId[listId],
  };
  if (!contents.items) return data;
  const { items, categories } = { ...contents, ...getChanges(contents) };
  if (items.length > MAX_ITEMS_PER_LIST) {
    throw new DataError('listFull', { max: MAX_ITEMS_PER_LIST });
  }
  return {
    ...data,
    lists: updateById(data.lists, listId, { updatedAt: timestamp }),
    itemsByListId: { ...data.itemsByListId, [listId]: items },
    categoriesByListId: { ...data.categoriesByListId, [listId]: categories },
  };
}
