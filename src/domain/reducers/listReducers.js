import { findById, removeById, updateById } from '../collections';
import { addItems } from './itemReducers';

function insertList(
  data,
  { listId, name, type, itemOrder = 'added', items, categories },
  timestamp,
) {
  const list = {
    id: listId,
    name,
    type,
    createdAt: timestamp,
    updatedAt: timestamp,
    archived: false,
    itemOrder,
    departureDate: null,
    returnDate: null,
  };
  return {
    ...data,
    lists: [list, ...removeById(data.lists, listId)],
    categoriesByListId: { ...data.categoriesByListId, [listId]: categories },
    itemsByListId: { ...data.itemsByListId, [listId]: items },
  };
}

export function createList(data, { listId, name, type, drafts }, context) {
  const emptyList = { listId, name, type, items: [], categories: [] };
  return addItems(insertList(data, emptyList, context.timestamp), { listId, drafts }, context);
}

export function updateList(data, { listId, ...changes }, { timestamp }) {
  return { ...data, lists: updateById(data.lists, listId, { ...changes, updatedAt: timestamp }) };
}

/** The copy shares the photo files, which are immutable and deleted with their last reference. */
export function duplicateList(data, { sourceListId, name }, { createId, timestamp }) {
  const { type, itemOrder } = findById(data.lists, sourceListId);
  const listId = createId();
  const sourceCategories = data.categoriesByListId[sourceListId];
  const categoryIds = new Map(sourceCategories.map((category) => [category.id, createId()]));
  const categories = sourceCategories.map((category) => ({
    ...category,
    id: categoryIds.get(category.id),
    listId,
  }));
  const items = data.itemsByListId[sourceListId].map((item) => ({
    ...item,
    id: createId(),
    listId,
    categoryId: categoryIds.get(item.categoryId) ?? null,
    status: 'open',
    updatedAt: timestamp,
  }));
  return insertList(data, { listId, name, type, itemOrder, items, categories }, timestamp);
}

export function deleteList(data, { listId }) {
  const categoriesByListId = { ...data.categoriesByListId };
  const itemsByListId = { ...data.itemsByListId };
  delete categoriesByListId[listId];
  delete itemsByListId[listId];
  return { ...data, lists: removeById(data.lists, listId), categoriesByListId, itemsByListId };
}
