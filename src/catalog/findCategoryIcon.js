import { getNameKey } from '../domain/text';
import { getCatalogCategories } from './categories';

/** Returns the icon of the catalog category called `categoryName`, or null. */
export function findCategoryIcon(categoryName, t) {
  const nameKey = getNameKey(categoryName);
  return getCatalogCategories(t).find(({ name }) => getNameKey(name) === nameKey)?.icon ?? null;
}
