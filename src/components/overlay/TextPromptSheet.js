import { z } from 'zod';

import { useSavedForm } from '../../forms/useSavedForm';
import TextField from '../form/TextField';
import FormSheet from './FormSheet';

/**
 * Asks for one value, passes it to `onSave` and closes with it. `schema` parses the typed text.
 * `deleteAction` is `{ label, onPress }`, and runs after the sheet has closed.
 */
export default function TextPromptSheet({
  title,
  initialText = '',
  schema,
  fieldProps,
  deleteAction,
  onSave,
  onClose,
}) {
  const editor = useSavedForm({
    schema: z.object({ value: schema }),
    defaultValues: { value: initialText },
    onSave: ({ value }) => onSave?.(value),
    onSaved: ({ value }) => onClose(value),
  });

  function runDeleteAction() {
    onClose();
    deleteAction.onPress();
  }

  return (
    <FormSheet
      title={title}
      editor={editor}
      secondaryAction={deleteAction && { ...deleteAction, onPress: runDeleteAction }}
      onClose={onClose}
    >
      <TextField
        name="value"
        autoFocus

        onSubmitEditing={editor.submitForm}
        {...fieldProps}
      />
    </FormSheet>
  );
}
