export function getGroupName({ category }, t) {
  return category?.name ?? t('categories.uncategorized');
}

/**
 * Returns `{ heading, items }` for each group with items. `heading` is null if no item of the list
 * has a category, where "Uncategorised" would say nothing.
 */
export function listSections({ groups }, t) {
  const filledGroups = groups.filter(({ items }) => items.length > 0);
  const hasCategories = filledGroups.some(({ category }) => category);
  return filledGroups.map((group) => ({
    heading: hasCategories ? getGroupName(group, t) : null,
    items: group.items,
  }));
}
