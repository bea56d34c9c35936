import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation } from '../../forms/useDiscardConfirmation';
import { useOverlayLock } from '../../hooks/useOverlays';
import Button from '../Button';
import Sheet from './Sheet';

/** `editor` comes from `useSavedForm`. `secondaryAction` is `{ label, onPress }`. */
export default function FormSheet({ title, editor, secondaryAction, onClose, children }) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty } = editor.form.formState;
  useOverlayLock(isDirty);

  async function dismissSheet() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <Button label={t('common.save')} onPress={editor.submitForm} />
      {secondaryAction && <Button variant="dangerText" size="compact" {...secondaryAction} />}
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={dismissSheet}>
      <FormProvider {...editor.form}>{children}</FormProvider>
    </Sheet>
  );
}
