import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import { getActiveLists, getUnfinishedLists } from '../../domain/lists';
import { countStatuses } from '../../domain/progress';
import { useToday } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { LIST_TYPE_TILES } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { useListCommands } from '../lists/useListCommands';

export default function ModeButtons({ data }) {
  const { t } = useTranslation();
  const today = useToday();
  const navigation = useNavigation();
  const { openMenu } = useOverlays();
  const { createList, resetList } = useListCommands();

  const packList = (list) => navigation.navigate('PackMode', { listId: list.id });

  function askWhichList(lists) {
    const actions = lists.map((list) => ({
      ...LIST_TYPE_TILES[list.type],
      title: list.name,
      subtitle: t('lists.packedOfTotal', countStatuses(data.itemsByListId[list.id])),
      onPress: () => packList(list),
    }));
    openMenu({ title: t('pack.whichList'), actions });
  }

  function offerResetOrNewList() {
    const packedLists = getActiveLists(data.lists).filter(
      (list) => data.itemsByListId[list.id].length > 0,
    );
    const resetActions = packedLists.map((list) => ({
      icon: 'refresh',
      title: list.name,
      subtitle: t('list.reset'),
      onPress: async () => {
        if (await resetList(list)) packList(list);
      },
    }));
    openMenu({
      title: t('pack.nothingTitle'),
      message: t('cockpit.nothingInProgress'),
      actions: [{ icon: 'add', title: t('lists.new'), onPress: createList }, ...resetActions],
    });
  }

  function startPackMode() {
    const lists = getUnfinishedLists(data, today);
    if (lists.length === 0) offerResetOrNewList();
    else if (lists.length === 1) packList(lists[0]);
    else askWhichList(lists);
  }

  return (
    <View style={[layout.footer, styles.buttons]}>
      <Button
        icon="bag-check"
        label={t('pack.title')}
        onPress={startPackMode}
        style={styles.button}
      />
      <Button
        variant="outlined"
        icon="navigate"
        label={t('travel.title')}
        onPress={() => navigation.navigate('TravelMode')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: 6 },
});
