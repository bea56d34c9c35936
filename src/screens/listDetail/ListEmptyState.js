import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import NoMatchState from '../../components/NoMatchState';
import { useSelector } from '../../hooks/useAppStore';

export default function ListEmptyState({ listId, query, onShowAll }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasItems = useSelector((state) => state.data.itemsByListId[listId].length > 0);

  if (query !== '') return <NoMatchState query={query} />;
  if (hasItems) {
    return (
      <EmptyState
        illustration="magnifier"
        title={t('list.filterEmptyTitle')}
        message={t('list.filterEmptyMessage')}
        action={{ label: t('list.showAll'), onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      illustration="luggage"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{
        label: t('templates.addFrom'),
        onPress: () => navigation.navigate('AddTemplates', { listId }),
      }}
      secondaryAction={{
        label: t('import.intoList'),
        onPress: () => navigation.navigate('Import', { listId }),
      }}
    />
  );
}
