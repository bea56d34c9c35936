import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import TextField from '../../components/form/TextField';
import FormSheet from '../../components/overlay/FormSheet';
import { removeById } from '../../domain/collections';
import { MAX_CATEGORY_NAME_LENGTH } from '../../domain/limits';
import { getNameKey } from '../../domain/text';
import { createTextSchema } from '../../forms/fieldSchemas';
import { useSavedForm } from '../../forms/useSavedForm';
import { useActions, useSelector } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useRecordId } from '../../hooks/useRecordId';
import { getCategoryIcon } from '../../theme/icons';
import IconField from './IconField';

function createSchema(t, otherCategories) {
  const isUnused = (name) =>
    otherCategories.every((other) => getNameKey(other.name) !== getNameKey(name));
  return z.looseObject({
    name: createTextSchema(t, MAX_CATEGORY_NAME_LENGTH).refine(isUnused, t('categories.nameTaken')),
  });
}

/** Edits `category`, or creates one. Closes with its id after a save. */
export default function CategorySheet({ listId, category, onClose }) {
  const { t } = useTranslation();
  const { saveCategory, deleteCategory } = useActions();
  const { confirmAction } = useOverlays();
  const categories = useSelector((state) => state.data.categoriesByListId[listId]);
  const categoryId = useRecordId(category?.id);
  const editor = useSavedForm({
    schema: createSchema(t, removeById(categories, categoryId)),
    defaultValues: { name: category?.name ?? '', icon: getCategoryIcon(category) },
    onSave: (values) => saveCategory({ listId, categoryId, ...values }),
    onSaved: () => onClose(categoryId),
  });

  async function confirmDeletion() {
    const confirmation = {
      title: t('common.deleteTitle', { name: category.name }),
      message: t('categories.deleteMessage'),
      confirmLabel: t('categories.delete'),
    };
    if (!(await confirmAction(confirmation))) return;
    deleteCategory({ listId, categoryId });
    onClose();
  }

  return (
    <FormSheet
      title={category?.name ?? t('categories.new')}
      editor={editor}
      secondaryAction={category && { label: t('categories.delete'), onPress: confirmDeletion }}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('columns.name')}
        autoFocus={!category}
        onSubmitEditing={editor.submitForm}
      />
      <IconField />
    </FormSheet>
  );
}
