import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findCategoryIcon } from '../../catalog/findCategoryIcon';
import Columns from '../../components/Columns';
import NoteField from '../../components/form/NoteField';
import SuggestionChips from '../../components/form/SuggestionChips';
import TextField from '../../components/form/TextField';
import PhotoField from '../../components/photos/PhotoField';
import FormScreen from '../../components/screen/FormScreen';
import { findById } from '../../domain/collections';
import { findItem, findItemIndex } from '../../domain/itemLookup';
import { getStorageLocations } from '../../domain/storageLocations';
import { useEditor } from '../../forms/useEditor';
import { useAppStore, useFormatter } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useRecordId } from '../../hooks/useRecordId';
import CategoryField from './CategoryField';
import { createItemSchema, getItemFormValues } from './itemForm';
import QuantityField from './QuantityField';

const MAX_LOCATION_SUGGESTIONS = 20;

export default function ItemEditorScreen({ route }) {
  const { listId } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();
  const formatter = useFormatter();
  const { showToast } = useOverlays();
  const itemId = useRecordId(route.params.itemId);
  const [{ data }] = useState(store.getState);
  const [storageLocations] = useState(() =>
    getStorageLocations(data).slice(0, MAX_LOCATION_SUGGESTIONS),
  );
  const item = findItem(data, listId, itemId);
  const categoryName =
    findById(data.categoriesByListId[listId], item?.categoryId)?.name ?? route.params.categoryName;

  function saveItem({ photoFileNames: [photoFileName], ...values }) {
    const draft = {
      ...values,
      photoFileName,
      categoryIcon: findCategoryIcon(values.categoryName, t),
    };
    store.actions.saveItem({ listId, itemId, draft });
  }

  const editor = useEditor({
    schema: createItemSchema(t),
    defaultValues: getItemFormValues({ item, categoryName, formatter }),
    onSave: saveItem,
  });

  async function deleteWithUndo() {
    const { name, photoFileName } = item;
    const releasePhoto = store.retainPhotos([photoFileName].filter(Boolean));
    const confirmation = {
      title: t('common.deleteTitle', { name }),
      message: t('items.deleteMessage'),
      confirmLabel: t('items.delete'),
    };
    const isDeleted = await editor.deleteAndClose(confirmation, () =>
      store.actions.deleteItem({ listId, itemId }),
    );
    if (
      isDeleted &&
      (await showToast({ message: t('items.deleted', { name }), actionLabel: t('common.undo') }))
    ) {
      store.actions.restoreItem({ item, index: findItemIndex(data.itemsByListId[listId], itemId) });
    }
    releasePhoto();
  }

  return (
    <FormScreen
      title={item ? t('items.edit') : t('items.new')}
      editor={editor}
      deleteAction={item && { label: t('items.delete'), onPress: deleteWithUndo }}
    >
      <TextField name="name" nextName="weightGrams" label={t('columns.name')} autoFocus={!item} />
      <CategoryField listId={listId} />
      <Columns>
        <QuantityField />
        <TextField
          name="weightGrams"
          nextName="storageLocation"
          label={t('items.weightEach')}
          inputMode="decimal"
          suffix="kg"
        />
      </Columns>
      <TextField
        name="storageLocation"
        nextName="note"
        label={t('items.storedIn')}
        placeholder={t('items.storedInExample')}
      />
      <SuggestionChips name="storageLocation" suggestions={storageLocations} />
      <NoteField />
      <PhotoField maxCount={1} />
    </FormScreen>
  );
}
