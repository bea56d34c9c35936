import { useMemo, useState } from 'react';

import { getNameKeys } from '../../domain/suggestions';
import { getNameKey } from '../../domain/text';
import { useSelector } from '../../hooks/useAppStore';

/** Tracks which of `items` to import. Those that the list `listId` already holds start unticked. */
export function useImportSelection(items, listId) {
  const listItems = useSelector((state) => state.data.itemsByListId[listId]);
  const [choicesByItem, setChoicesByItem] = useState(() => new Map());

  const duplicates = useMemo(() => {
    const nameKeys = getNameKeys(listItems ?? []);
    return new Set(items.filter((item) => nameKeys.has(getNameKey(item.name))));
  }, [items, listItems]);

  const isIncluded = (item) => choicesByItem.get(item) ?? !duplicates.has(item);
  const toggleItem = (item) =>
    setChoicesByItem(new Map(choicesByItem).set(item, !isIncluded(item)));
  return { duplicates, isIncluded, toggleItem };
}
