import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useTask } from '../../hooks/useTask';
import { inspectBackup, restoreBackup } from '../../store/backup';
import { requestNotificationPermission } from '../../store/notificationPermission';
import RestoreSheet from './RestoreSheet';
import { useTaskSheet } from './useTaskSheet';

/** Returns the press handler that picks a backup, checks it, asks, and restores it. */
export function useRestoreFlow() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { openOverlay, showToast } = useOverlays();
  const runWithProgress = useTaskSheet();

  async function restoreFile(file) {
    const isNewInstall = store.getState().data.vehicle === null;
    const backup = await runWithProgress(t('backup.checking'), (onProgress) =>
      inspectBackup(file, onProgress),
    );
    if (!(await openOverlay(RestoreSheet, { backup, replacesData: !isNewInstall }))) return;
    await runWithProgress(t('backup.restoring'), (onProgress) =>
      restoreBackup(store, { file, backup, onProgress }),
    );
    showToast({ message: t('backup.restored') });
    // A restore skips onboarding, which is where a new install asks.
    if (isNewInstall) await requestNotificationPermission(store);
  }

  const [startRestore] = useTask(async () => {
    const file = await store.services.files.pickFile();
    if (file) await restoreFile(file).finally(file.deleteCopy);
  });

  return startRestore;
}
