import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LIST_NAME_LENGTH } from '../../domain/limits';
import { getActiveLists } from '../../domain/lists';
import { truncateText } from '../../domain/text';
import { useSelector } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import ListNameSheet from '../lists/ListNameSheet';

const NEW_LIST_VALUE = '';

function getListName(fileName = '') {
  const baseName = fileName.replace(/\.[^.]*$/, '').replace(/_/g, ' ');
  return truncateText(baseName, MAX_LIST_NAME_LENGTH).trim();
}

/** Returns the import's `target`, and the `fieldProps` of the `OptionField` that chooses it. */
export function useImportTarget({ initialListId = NEW_LIST_VALUE, fileName }) {
  const { t } = useTranslation();
  const { openOverlay } = useOverlays();
  const lists = useSelector((state) => getActiveLists(state.data.lists));
  const [listId, setListId] = useState(initialListId);
  const [newList, setNewList] = useState({
    name: getListName(fileName) || t('import.defaultName'),
    type: 'packing',
  });
  const isNewList = listId === NEW_LIST_VALUE;

  return {
    target: isNewList ? newList : { listId },
    fieldProps: {
      label: t('import.addTo'),
      action: isNewList && {
        label: t('list.rename'),
        onPress: () => openOverlay(ListNameSheet, { list: newList, onSave: setNewList }),
      },
      options: [
        { value: NEW_LIST_VALUE, label: `${t('lists.new')}: ${newList.name}` },
        ...lists.map(({ id, name }) => ({ value: id, label: name })),
      ],
      value: listId,
      onChange: setListId,
    },
  };
}
