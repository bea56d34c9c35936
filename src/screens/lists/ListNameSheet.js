import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import TextField from '../../components/form/TextField';
import FormSheet from '../../components/overlay/FormSheet';
import { MAX_LIST_NAME_LENGTH } from '../../domain/limits';
import { createTextSchema } from '../../forms/fieldSchemas';
import { useSavedForm } from '../../forms/useSavedForm';
import ListTypeField from './ListTypeField';

/** Passes the edited `{ name, type }` of `list` to `onSave`. */
export default function ListNameSheet({ list, onSave, onClose }) {
  const { t } = useTranslation();
  const editor = useSavedForm({
    schema: z.looseObject({ name: createTextSchema(t, MAX_LIST_NAME_LENGTH) }),
    defaultValues: { name: list.name, type: list.type },
    onSave,
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('list.rename')} editor={editor} onClose={onClose}>
      <TextField
        name="name"
        label={t('columns.name')}
        autoFocus
        onSubmitEditing={editor.submitForm}
      />
      <ListTypeField />
    </FormSheet>
  );
}
