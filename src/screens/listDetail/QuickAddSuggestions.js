import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCatalogItems } from '../../catalog/templates';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { getBaseItems } from '../../domain/itemLookup';
import { buildSuggestionIndex, findSuggestions, getNameKeys } from '../../domain/suggestions';
import { useAppStore, useSelector } from '../../hooks/useAppStore';

export default function QuickAddSuggestions({ listId, query, onSelect }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const items = useSelector((state) => getBaseItems(state.data.itemsByListId[listId]));
  const [index] = useState(() =>
    buildSuggestionIndex({
      data: store.getState().data,
      listId,
      catalogDrafts: getCatalogItems(t),
    }),
  );
  const deferredQuery = useDeferredValue(query);
  const drafts = useMemo(
    () => findSuggestions({ index, query: deferredQuery, usedNameKeys: getNameKeys(items) }),
    [index, deferredQuery, items],
  );

  if (drafts.length === 0) return null;
  return (
    <ChipRow>
      {drafts.map((draft) => (
        <Chip
          key={draft.name}
          label={draft.name}
          aria-label={t('items.addNamed', { name: draft.name })}
          onPress={() => onSelect(draft)}
        />
      ))}
    </ChipRow>
  );
}
