import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AddButton from '../../components/AddButton';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/screen/ScrollContent';
import { getActiveLists, getArchivedLists } from '../../domain/lists';
import { countStatuses } from '../../domain/progress';
import { useFocusedData } from '../../hooks/useFocusedData';
import SwipeableListCard from './SwipeableListCard';
import { useListCommands } from './useListCommands';

export default function ListCards({ showsOnlyOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lists, itemsByListId } = useFocusedData();
  const { createList } = useListCommands();
  const archivedCount = getArchivedLists(lists).length;
  const cards = getActiveLists(lists)
    .map((list) => ({ list, counts: countStatuses(itemsByListId[list.id]) }))
    .filter(({ counts }) => !showsOnlyOpen || counts.open > 0);

  return (
    <>
      <ScrollContent hasFloatingButton>
        {cards.map(({ list, counts }) => (
          <SwipeableListCard
            key={list.id}
            list={list}
            counts={counts}
            filter={showsOnlyOpen ? 'open' : 'all'}
          />
        ))}
        {cards.length === 0 && showsOnlyOpen && (
          <EmptyState
            illustration="checkmark"
            title={t('lists.noOpenTitle')}
            message={t('lists.noOpenMessage')}
          />
        )}
        {cards.length === 0 && !showsOnlyOpen && (
          <EmptyState
            illustration="luggage"
            title={t('lists.emptyTitle')}
            message={t('lists.emptyMessage')}
            action={{ icon: 'add', label: t('lists.createFirst'), onPress: createList }}
            secondaryAction={{
              label: t('import.open'),
              onPress: () => navigation.navigate('Import'),
            }}
          />
        )}
        {archivedCount > 0 && !showsOnlyOpen && (
          <RowGroup>
            <Row
              icon="archive"
              title={t('lists.archived')}
              subtitle={t('lists.count', { count: archivedCount })}
              hasChevron
              onPress={() => navigation.navigate('ArchivedLists')}
            />
          </RowGroup>
        )}
      </ScrollContent>
      <AddButton isFloating label={t('lists.new')} onPress={createList} />
    </>
  );
}
