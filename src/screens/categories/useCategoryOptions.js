import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getCatalogCategories } from '../../catalog/categories';
import { getNameKey } from '../../domain/text';
import { useSelector } from '../../hooks/useAppStore';
import { getCategoryIcon } from '../../theme/icons';

/**
 * Returns `{ value, label, icon }` for "no category", the list's categories, and the catalog's
 * other categories. `value` is the category's name, or '' for none. Only the list's own
 * categories have a `categoryId`.
 */
export function useCategoryOptions(listId) {
  const { t } = useTranslation();
  const categories = useSelector((state) => state.data.categoriesByListId[listId]);
  return useMemo(() => {
    const usedNameKeys = new Set(categories.map((category) => getNameKey(category.name)));
    const unusedCategories = getCatalogCategories(t).filter(
      ({ name }) => !usedNameKeys.has(getNameKey(name)),
    );
    return [null, ...categories, ...unusedCategories].map((category) => ({
      value: category?.name ?? '',
      label: category?.name ?? t('categories.uncategorized'),
      icon: getCategoryIcon(category),
      categoryId: category?.id,
    }));
  }, [categories, t]);
}
