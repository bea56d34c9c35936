import { sumBy } from './collections';
import { groupByCategory } from './grouping';
import { findItemIndex, getBaseItems } from './itemLookup';
import { memoizeByReference } from './memoizeByReference';

export const ITEM_STATUSES = ['open', 'packed', 'missing'];

const NEXT_STATUSES = { open: 'packed', packed: 'missing', missing: 'open' };

export function getNextStatus(status) {
  return NEXT_STATUSES[status];
}

export const countStatuses = memoizeByReference((items) => {
  let packed = 0;
  let missing = 0;
  for (const { status } of items) {
    if (status === 'packed') packed += 1;
    else if (status === 'missing') missing += 1;
  }
  return { total: items.length, open: items.length - packed - missing, packed, missing };
});

/** Returns the number of items with `status` in all lists that are not archived. */
export function countActiveItems({ lists, itemsByListId }, status) {
  return sumBy(lists, (list) =>
    list.archived ? 0 : countStatuses(itemsByListId[list.id])[status],
  );
}

/** Rounds to a whole percent, but returns 100 only when every item is packed. */
export function getProgressPercent({ packed, total }) {
  if (total === 0) return 0;
  return packed === total ? 100 : Math.min(99, Math.round((packed * 100) / total));
}

// Keyed on the base items, so a status tap reuses the grouping.
const getGroupCache = memoizeByReference((categories) =>
  memoizeByReference((items) => groupByCategory(items, categories)),
);

/** Counts the statuses in one category, or of the uncategorized items without `categoryId`. */
export function countCategoryStatuses(data, listId, categoryId) {
  const items = data.itemsByListId[listId];
  const groups = getGroupCache(data.categoriesByListId[listId])(getBaseItems(items));
  const baseItems = groups.find((group) => group.category?.id === categoryId)?.items ?? [];
  return countStatuses(baseItems.map((item) => items[findItemIndex(items, item.id)]));
}
