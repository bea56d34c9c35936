import { useTranslation } from 'react-i18next';

import Button from '../Button';
import IconButton from '../IconButton';
import FormContent from './FormContent';
import Screen from './Screen';

/** `editor` comes from `useEditor`. `deleteAction` is `{ label, onPress }`. */
export default function FormScreen({
  title,
  editor,
  saveLabel,
  canSave = true,
  deleteAction,
  children,
}) {
  const { t } = useTranslation();
  const deleteButton = deleteAction && (
    <IconButton icon="trash-outline" color="danger" {...deleteAction} />
  );
  return (
    <Screen title={title} exit="close" actions={deleteButton} avoidsKeyboard={false}>
      <FormContent
        form={editor.form}
        footer={
          <Button
            label={saveLabel ?? t('common.save')}
            disabled={!canSave}
            onPress={editor.submitForm}
          />
        }
      >
        {children}
      </FormContent>
    </Screen>
  );
}
