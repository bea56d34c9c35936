import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

/**
 * The status filter, held in the route parameter `filter`. `retainItem(id)` keeps a row visible
 * whatever its status, until a filter is chosen again, which replaces the parameters.
 */
export function useStatusFilter() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const filter = useMemo(
    () => ({ status: params.filter ?? 'all', retainedIds: new Set() }),
    [params],
  );
  const retainItem = useCallback((itemId) => filter.retainedIds.add(itemId), [filter]);
  const selectStatus = (status) => navigation.setParams({ filter: status });
  return { filter, retainItem, selectStatus };
}
