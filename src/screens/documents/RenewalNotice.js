import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';

export default function RenewalNotice({ oldFileNames, onReplacePhotos }) {
  const { t } = useTranslation();
  const { value: fileNames, onChange } = useController({ name: 'photoFileNames' }).field;
  const newFileNames = fileNames.filter((fileName) => !oldFileNames.includes(fileName));

  function replacePhotos() {
    onChange(newFileNames);
    onReplacePhotos();
  }

  const replaceAction = {
    label: t('documents.replacePhotos'),
    onPress: replacePhotos,
  };
  return (
    <Notice
      tone="info"
      icon="information-circle"
      title={t('documents.checkDateTitle')}
      message={t('documents.checkDateMessage')}
      actions={newFileNames.length < fileNames.length && [replaceAction]}
    />
  );
}
