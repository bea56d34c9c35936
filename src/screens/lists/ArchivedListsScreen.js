import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Columns from '../../components/Columns';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import { getArchivedLists } from '../../domain/lists';
import { countStatuses } from '../../domain/progress';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFocusedData } from '../../hooks/useFocusedData';
import ListCard from './ListCard';
import { useListCommands } from './useListCommands';

export default function ArchivedListsScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { lists, itemsByListId } = useFocusedData();
  const { unarchiveList, deleteList } = useListCommands();
  const archivedLists = getArchivedLists(lists);

  return (
    <Screen title={t('lists.archived')} exit="back">
      <ScrollContent>
        {archivedLists.map((list) => (
          <ListCard key={list.id} list={list} counts={countStatuses(itemsByListId[list.id])}>
            <Columns>
              <Button
                variant="tonal"
                size="compact"
                label={t('lists.unarchive')}
                onPress={() => unarchiveList(list)}
              />
              <Button
                variant="dangerTonal"
                size="compact"
                label={t('common.delete')}
                onPress={() => deleteList(list)}
              />
            </Columns>
          </ListCard>
        ))}
        {archivedLists.length === 0 && (
          <EmptyState
            illustration="luggage"
            title={t('lists.noArchivedTitle')}
            message={t('lists.noArchivedMessage')}
            action={{ label: t('cockpit.showLists'), onPress: closeScreen }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
