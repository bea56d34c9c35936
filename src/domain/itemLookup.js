import { memoizeByReference } from './memoizeByReference';

const baseItemsByItems = new WeakMap();

/**
 * Returns `items` as they were before any `replaceItemStatus` call. The result keeps its identity
 * across status taps, so whatever does not depend on statuses can be cached on it.
 */
export function getBaseItems(items) {
  return baseItemsByItems.get(items) ?? items;
}

const getIndexesById = memoizeByReference(
  (items) => new Map(items.map((item, index) => [item.id, index])),
);

/** Returns the index of `itemId` in constant time, or undefined. */
export function findItemIndex(items, itemId) {
  return getIndexesById(getBaseItems(items)).get(itemId);
}

export function findItem({ itemsByListId }, listId, itemId) {
  const items = itemsByListId[listId];
  return items?.[findItemIndex(items, itemId)];
}

export function replaceItemStatus(items, { itemId, status, timestamp }) {
  const index = findItemIndex(items, itemId);
  if (index === undefined) return items;
  const nextItems = items.slice();
  nextItems[index] = { ...items[index], status, updatedAt: timestamp };
  baseItemsByItems.set(nextItems, getBaseItems(items));
  return nextItems;
}
