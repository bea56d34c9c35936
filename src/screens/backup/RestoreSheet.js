import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/overlay/Sheet';
import BackupContents from './BackupContents';

export default function RestoreSheet({ backup, replacesData, onClose }) {
  const { t } = useTranslation();
  const button = (
    <Button
      variant={replacesData ? 'danger' : 'filled'}
      label={replacesData ? t('backup.replace') : t('backup.confirmRestore')}
      onPress={() => onClose(true)}
    />
  );
  return (
    <Sheet title={t('backup.restore')} footer={button} onClose={onClose}>
      {replacesData && <Notice tone="warning" message={t('backup.replaceMessage')} />}
      <BackupContents backup={backup} />
    </Sheet>
  );
}
