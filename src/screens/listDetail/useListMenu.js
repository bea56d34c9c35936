import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { selectList } from '../../store/selectors';
import ExportSheet from '../export/ExportSheet';
import ListNameSheet from '../lists/ListNameSheet';
import { useListCommands } from '../lists/useListCommands';

/** Returns `openListMenu()`. */
export function useListMenu(listId) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const commands = useListCommands();
  const { openMenu, openOverlay } = useOverlays();

  const updateList = (changes) => store.actions.updateList({ listId, ...changes });
  const openScreen = (routeName) => navigation.navigate(routeName, { listId });

  return function openListMenu() {
    const list = selectList(store.getState(), listId);
    const hasItems = store.getState().data.itemsByListId[listId].length > 0;
    const itemOrder = list.itemOrder === 'added' ? 'name' : 'added';
    const actions = [
      { icon: 'share', title: t('export.open'), onPress: () => openOverlay(ExportSheet, { list }) },
      {
        icon: 'create',
        title: t('list.rename'),
        onPress: () => openOverlay(ListNameSheet, { list, onSave: updateList }),
      },
      list.type === 'packing' && {
        icon: 'calendar',
        title: t('trip.dates'),
        onPress: () => openScreen('TripDates'),
      },
      { icon: 'pricetags', title: t('categories.edit'), onPress: () => openScreen('Categories') },
      { icon: 'albums', title: t('templates.addFrom'), onPress: () => openScreen('AddTemplates') },
      { icon: 'download', title: t('import.intoList'), onPress: () => openScreen('Import') },
      hasItems && {
        icon: 'swap-vertical',
        title: t(`list.sortBy.${itemOrder}`),
        onPress: () => updateList({ itemOrder }),
      },
      hasItems && {
        icon: 'refresh',
        title: t('list.reset'),
        onPress: () => commands.resetList(list),
      },
      hasItems && {
        icon: 'checkmark-done',
        title: t('list.packAll'),
        onPress: () => commands.packWholeList(list),
      },
      { icon: 'copy', title: t('lists.duplicate'), onPress: () => commands.duplicateList(list) },
      { icon: 'archive', title: t('lists.archive'), onPress: () => commands.archiveList(list) },
      {
        icon: 'trash',
        title: t('lists.delete'),
        isDestructive: true,
        onPress: () => commands.deleteList(list),
      },
    ];
    openMenu({ title: list.name, actions });
  };
}
