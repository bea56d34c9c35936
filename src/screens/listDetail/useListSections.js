import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { filterGroups, getSectionKey, groupListItems } from '../../domain/grouping';
import { getBaseItems } from '../../domain/itemLookup';
import { searchGroups } from '../../domain/search';
import { useSelector } from '../../hooks/useAppStore';
import { selectList, selectLocale } from '../../store/selectors';

function selectVisibleIds(items, { status, retainedIds }) {
  if (status === 'all') return null;
  return items
    .filter((item) => item.status === status || retainedIds.has(item.id))
    .map((item) => item.id);
}

/**
 * Returns all `groups` of a list and the visible `sections`. Both keep their identity across status
 * taps, so a tap renders only the row that subscribes to the tapped item.
 */
export function useListSections({ listId, filter, query, collapsedKeys }) {
  const items = useSelector((state) => getBaseItems(state.data.itemsByListId[listId]));
  const categories = useSelector((state) => state.data.categoriesByListId[listId]);
  const itemOrder = useSelector((state) => selectList(state, listId).itemOrder);
  const locale = useSelector(selectLocale);
  const visibleIds = useSelector(
    useShallow((state) => selectVisibleIds(state.data.itemsByListId[listId], filter)),
  );

  const groups = useMemo(
    () => groupListItems({ itemOrder, items, categories, locale }),
    [itemOrder, items, categories, locale],
  );

  const sections = useMemo(() => {
    const visibleIdSet = new Set(visibleIds);
    const selectVisibleItems = (groupItems) =>
      visibleIds ? groupItems.filter((item) => visibleIdSet.has(item.id)) : groupItems;
    return filterGroups(searchGroups(groups, query), selectVisibleItems).map((group) => {
      const key = getSectionKey(group.category?.id);
      const isCollapsed = query === '' && collapsedKeys.includes(key);
      return { key, category: group.category, isCollapsed, items: isCollapsed ? [] : group.items };
    });
  }, [groups, visibleIds, query, collapsedKeys]);

  return { groups, sections };
}
