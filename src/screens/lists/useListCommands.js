import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MAX_LIST_NAME_LENGTH } from '../../domain/limits';
import { truncateText } from '../../domain/text';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useTask } from '../../hooks/useTask';
import { usePremiumGate } from '../paywall/usePremiumGate';

/** Returns the commands on a whole list, each with its confirmation or its free limit check. */
export function useListCommands() {
  const { t } = useTranslation();
  const { actions, flushWrites } = useAppStore();
  const navigation = useNavigation();
  const { confirmAction, showToast } = useOverlays();
  const { requireListCapacity } = usePremiumGate();

  async function reportSaved(message) {
    if (await flushWrites()) showToast({ message });
  }

  const [duplicateList] = useTask(async (list) => {
    if (!(await requireListCapacity())) return;
    const maxLength = MAX_LIST_NAME_LENGTH - t('lists.copyName', { name: '' }).length;
    const name = t('lists.copyName', { name: truncateText(list.name, maxLength) });
    actions.duplicateList({ sourceListId: list.id, name });
    await reportSaved(t('lists.duplicated', { name }));
  });

  return {
    duplicateList,

    async createList() {
      if (await requireListCapacity()) navigation.navigate('NewList');
    },

    async archiveList({ id, name }) {
      actions.updateList({ listId: id, archived: true });
      await reportSaved(t('lists.archivedMessage', { name }));
    },

    async unarchiveList({ id }) {
      if (await requireListCapacity()) actions.updateList({ listId: id, archived: false });
    },

    async deleteList({ id, name }) {
      const confirmation = {
        title: t('common.deleteTitle', { name }),
        message: t('lists.deleteMessage'),
        confirmLabel: t('lists.delete'),
      };
      if (await confirmAction(confirmation)) actions.deleteList({ listId: id });
    },

    /** Resolves to whether the list was reset. */
    async resetList({ id, name }) {
      const isConfirmed = await confirmAction({
        title: name,
        message: t('list.resetMessage'),
        confirmLabel: t('list.reset'),
        isDestructive: false,
      });
      if (isConfirmed) actions.setAllStatuses({ listId: id, status: 'open' });
      return isConfirmed;
    },

    async packWholeList({ id, name }) {
      const confirmation = {
        title: name,
        message: t('list.packAllMessage'),
        confirmLabel: t('list.packAll'),
        isDestructive: false,
      };
      if (await confirmAction(confirmation))
        actions.setAllStatuses({ listId: id, status: 'packed' });
    },
  };
}
