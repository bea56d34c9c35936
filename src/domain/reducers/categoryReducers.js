import { assignSortOrders } from '../categories';
import { moveById, removeById, upsertById } from '../collections';
import { updateListContents } from './updateListContents';

export function saveCategory(data, { listId, categoryId, name, icon }, { timestamp }) {
  const category = { id: categoryId, listId, name, icon };
  return updateListContents(data, { listId, timestamp }, ({ categories }) => ({
    categories: assignSortOrders(upsertById(categories, category)),
  }));
}

export function moveCategory(data, { listId, categoryId, offset }, { timestamp }) {
  return updateListContents(data, { listId, timestamp }, ({ categories }) => ({
    categories: assignSortOrders(moveById(categories, categoryId, offset)),
  }));
}

export function deleteCategory(data, { listId, categoryId }, { timestamp }) {
  return updateListContents(data, { listId, timestamp }, ({ categories, items }) => ({
    categories: assignSortOrders(removeById(categories, categoryId)),
    items: items.map((item) =>
      item.categoryId === categoryId ? { ...item, categoryId: null } : item,
    ),
  }));
}
