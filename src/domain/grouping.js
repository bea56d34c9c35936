import { groupBy, sortBy } from './collections';
import { getNameKey } from './text';

// Padding sorts "Box 2" before "Box 10" without relying on the engine's `numeric` collation.
function padNumbers(name) {
  return name.replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

export function sortByName(items, locale) {
  const { compare } = new Intl.Collator(locale);
  return items
    .map((item) => ({ item, sortKey: padNumbers(item.name) }))
    .sort((first, second) => compare(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}

/**
 * Returns `{ category, items }` for each category that has items. Items without a known category
 * come last, with `category: null`.
 */
export function groupByCategory(items, categories) {
  const categoryIds = new Set(categories.map((category) => category.id));
  const itemGroups = groupBy(items, ({ categoryId }) =>
    categoryIds.has(categoryId) ? categoryId : null,
  );
  return [...categories, null]
    .map((category) => ({ category, items: itemGroups.get(category?.id ?? null) ?? [] }))
    .filter((group) => group.items.length > 0);
}

/** Groups a list's items as its screen, Pack mode and exports show them. */
export function groupListItems({ itemOrder, items, categories, locale }) {
  return groupByCategory(itemOrder === 'name' ? sortByName(items, locale) : items, categories);
}

/** Merges the groups whose categories have the same name. The uncategorized group stays last. */
export function mergeGroupsByName(groups) {
  const groupsByName = groupBy(groups, ({ category }) => category && getNameKey(category.name));
  const mergedGroups = [...groupsByName.values()].map((sameNameGroups) => ({
    category: sameNameGroups[0].category,
    items: sameNameGroups.flatMap((group) => group.items),
  }));
  return sortBy(mergedGroups, ({ category }) => (category ? 0 : 1));
}

/** Replaces each group's items with `selectItems(items)` and drops the groups left empty. */
export function filterGroups(groups, selectItems) {
  return groups
    .map((group) => ({ ...group, items: selectItems(group.items) }))
    .filter((group) => group.items.length > 0);
}

export function getSectionKey(categoryId) {
  return categoryId ?? 'uncategorized';
}
