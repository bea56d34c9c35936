import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/describeError';
import Button from '../Button';
import Dialog from './Dialog';

export default function ErrorDialog({ error, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('errors.title')} message={describeError(error, t)} onDismiss={onClose}>
      <Button label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
