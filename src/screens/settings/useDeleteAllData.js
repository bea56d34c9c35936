import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useTask } from '../../hooks/useTask';

/** Returns the press handler that asks and then deletes all data. */
export function useDeleteAllData() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { confirmAction, closeAll } = useOverlays();

  const [deleteAllData] = useTask(async () => {
    const confirmation = {
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      confirmLabel: t('settings.deleteAll'),
    };
    if (!(await confirmAction(confirmation))) return;
    closeAll();
    await store.deleteAllData();
  });

  return deleteAllData;
}
