import { useTranslation } from 'react-i18next';

import { countStatuses } from '../domain/progress';
import { useAppStore } from './useAppStore';

/** Returns `changeStatus(item, status)`, which adds the haptic and the screen reader announcement. */
export function useItemStatusChange() {
  const { t } = useTranslation();
  const store = useAppStore();

  return function changeStatus(item, status) {
    const { device } = store.services;
    store.actions.setItemStatus({ listId: item.listId, itemId: item.id, status });
    const { packed, total } = countStatuses(store.getState().data.itemsByListId[item.listId]);
    if (packed === total) device.playSuccessHaptic();
    else device.playTapHaptic();
    device.announceText(`${item.name}: ${t(`status.${status}`)}`);
  };
}
