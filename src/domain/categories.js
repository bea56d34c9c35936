import { getNameKey } from './text';

export function assignSortOrders(categories) {
  return categories.map((category, sortOrder) => ({ ...category, sortOrder }));
}

/**
 * Finds the category that each draft's `categoryName` refers to, and creates those that do not
 * exist. Returns the list's categories and one category id, or null, for each draft.
 */
export function resolveCategories(categories, drafts, { listId, createId }) {
  const idsByNameKey = new Map(categories.map(({ name, id }) => [getNameKey(name), id]));
  const newCategories = [];
  const categoryIds = drafts.map(({ categoryName, categoryIcon = null }) => {
    if (!categoryName) return null;
    const nameKey = getNameKey(categoryName);
    if (!idsByNameKey.has(nameKey)) {
      const category = { id: createId(), listId, name: categoryName, icon: categoryIcon };
      newCategories.push(category);
      idsByNameKey.set(nameKey, category.id);
    }
    return idsByNameKey.get(nameKey);
  });
  if (newCategories.length === 0) return { categories, categoryIds };
  return { categories: assignSortOrders([...categories, ...newCategories]), categoryIds };
}
