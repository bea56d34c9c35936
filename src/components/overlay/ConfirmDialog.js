import { useTranslation } from 'react-i18next';

import Button from '../Button';
import Dialog from './Dialog';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onClose,
}) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onDismiss={() => onClose(false)}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'filled'}
        onPress={() => onClose(true)}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="text"
        size="compact"
        onPress={() => onClose(false)}
      />
    </Dialog>
  );
}
