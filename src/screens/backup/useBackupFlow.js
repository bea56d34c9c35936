import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useTask } from '../../hooks/useTask';
import { createBackup } from '../../store/backup';
import { useTaskSheet } from './useTaskSheet';

/** Returns the press handler that asks for a directory and writes a backup into it. */
export function useBackupFlow() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { confirmAction, showToast } = useOverlays();
  const runWithProgress = useTaskSheet();

  const [startBackup] = useTask(async () => {
    const confirmation = {
      title: t('backup.create'),
      message: t('backup.createMessage'),
      confirmLabel: t('backup.chooseDirectory'),
      isDestructive: false,
    };
    const directory =
      (await confirmAction(confirmation)) && (await store.services.files.pickDirectory());
    if (!directory) return;
    await runWithProgress(t('backup.writing'), (onProgress) =>
      createBackup(store, directory, onProgress),
    );
    showToast({ message: t('backup.written') });
  });

  return startBackup;
}
