import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import { useAppStore, useSelector } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { describeError } from '../../i18n/describeError';
import BackupContents from '../backup/BackupContents';
import { useRestoreFlow } from '../backup/useRestoreFlow';
import { useDeleteAllData } from '../settings/useDeleteAllData';

export default function DataRecoveryScreen() {
  const { t } = useTranslation();
  const store = useAppStore();
  const loadError = useSelector((state) => state.loadError);
  const recoveryCopy = useSelector((state) => state.recoveryCopy);
  const startRestore = useRestoreFlow();
  const deleteAllData = useDeleteAllData();
  const [retryLoad, isLoading] = useTask(store.loadData);
  const [recoverData, isRecovering] = useTask(() => store.replaceData(recoveryCopy.data));

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          illustration="warning"
          title={t('recovery.title')}
          message={loadError ? describeError(loadError, t) : t('recovery.emptyMessage')}
        />
        {recoveryCopy && (
          <>
            <Button label={t('recovery.useCopy')} isBusy={isRecovering} onPress={recoverData} />
            <BackupContents backup={recoveryCopy} />
          </>
        )}
        <Button
          variant={recoveryCopy ? 'outlined' : 'filled'}
          label={t('common.retry')}
          isBusy={isLoading}
          onPress={retryLoad}
        />
        <Button variant="outlined" label={t('backup.restore')} onPress={startRestore} />
        <Button variant="dangerText" label={t('settings.deleteAll')} onPress={deleteAllData} />
      </ScrollContent>
    </Screen>
  );
}
