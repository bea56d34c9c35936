import { resolveCategories } from '../categories';
import { findById, insertAt, removeById, updateById, upsertById } from '../collections';
import { replaceItemStatus } from '../itemLookup';
import { updateListContents } from './updateListContents';

function createItem(draft, { id, listId, categoryId, timestamp }) {
  return {
    id,
    listId,
    categoryId,
    name: draft.name,
    quantity: draft.quantity ?? 1,
    note: draft.note ?? '',
    storageLocation: draft.storageLocation ?? '',
    weightGrams: draft.weightGrams ?? null,
    photoFileName: draft.photoFileName ?? null,
    status: draft.status ?? 'open',
    updatedAt: timestamp,
  };
}

/** A draft has an item's fields, but `categoryName` and `categoryIcon` instead of ids. */
export function addItems(data, { listId, drafts }, { createId, timestamp }) {
  return updateListContents(data, { listId, timestamp }, (contents) => {
    const { categories, categoryIds } = resolveCategories(contents.categories, drafts, {
      listId,
      createId,
    });
    const newItems = drafts.map((draft, index) =>
      createItem(draft, { id: createId(), listId, categoryId: categoryIds[index], timestamp }),
    );
    return { categories, items: [...contents.items, ...newItems] };
  });
}

/** Replaces the fields of the item `itemId`, keeping its status, or adds it. */
export function saveItem(data, { listId, itemId, draft }, { createId, timestamp }) {
  return updateListContents(data, { listId, timestamp }, (contents) => {
    const { categories, categoryIds } = resolveCategories(contents.categories, [draft], {
      listId,
      createId,
    });
    const status = findById(contents.items, itemId)?.status;
    const item = createItem(
      { ...draft, status },
      { id: itemId, listId, categoryId: categoryIds[0], timestamp },
    );
    return { categories, items: upsertById(contents.items, item) };
  });
}

export function setItemStatus(data, { listId, itemId, status }, { timestamp }) {
  return updateListContents(data, { listId, timestamp }, ({ items }) => ({
    items: replaceItemStatus(items, { itemId, status, timestamp }),
  }));
}

export function setAllStatuses(data, { listId, status }, { timestamp }) {
  return updateListContents(data, { listId, timestamp }, ({ items }) => ({
    items: items.map((item) =>
      item.status === status ? item : { ...item, status, updatedAt: timestamp },
    ),
  }));
}

export function setItemWeight(data, { listId, itemId, weightGrams }, { timestamp }) {
  return updateListContents(data, { listId, timestamp }, ({ items }) => ({
    items: updateById(items, itemId, { weightGrams, updatedAt: timestamp }),
  }));
}

export function deleteItem(data, { listId, itemId }, { timestamp }) {
  return updateListContents(data, { listId, timestamp }, ({ items }) => ({
    items: removeById(items, itemId),
  }));
}

/** Undoes `deleteItem`. */
export function restoreItem(data, { item, index }, { timestamp }) {
  return updateListContents(data, { listId: item.listId, timestamp }, ({ items }) => ({
    items: insertAt(removeById(items, item.id), index, item),
  }));
}
