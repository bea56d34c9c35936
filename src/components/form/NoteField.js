import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../domain/limits';
import TextField from './TextField';

export default function NoteField({ placeholder }) {
  const { t } = useTranslation();
  const note = useWatch({ name: 'note' });
  return (
    <TextField
      name="note"
      label={t('columns.note')}
      placeholder={placeholder}
      hint={note && `${note.length} / ${MAX_NOTE_LENGTH}`}
      multiline
    />
  );
}
