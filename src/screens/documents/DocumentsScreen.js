import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AddButton from '../../components/AddButton';
import ChipGroup from '../../components/ChipGroup';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import { getDueDocuments, sortByExpiry } from '../../domain/deadlines';
import { useSelector, useToday } from '../../hooks/useAppStore';
import { layout } from '../../theme/layout';
import DocumentCard from './DocumentCard';
import ReminderNotice from './ReminderNotice';

export default function DocumentsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const documents = sortByExpiry(useSelector((state) => state.data.documents));
  const dueDocuments = getDueDocuments(documents, useToday());
  const hasDocuments = documents.length > 0;
  const filter = route.params?.filter ?? 'all';
  const visibleDocuments = filter === 'due' ? dueDocuments : documents;
  const filterOptions = [
    { value: 'all', label: `${t('lists.filters.all')} ${documents.length}` },
    { value: 'due', label: `${t('documents.dueFilter')} ${dueDocuments.length}` },
  ];

  function addDocument() {
    // The new document would be hidden by the filter unless it is due.
    navigation.setParams({ filter: 'all' });
    navigation.navigate('DocumentEditor');
  }

  return (
    <Screen isTab title={t('tabs.documents')}>
      {hasDocuments && (
        <View style={layout.toolbar}>
          <ChipGroup
            options={filterOptions}
            value={filter}
            onSelect={(value) => navigation.setParams({ filter: value })}
          />
        </View>
      )}
      <ScrollContent hasFloatingButton>
        {!hasDocuments && (
          <EmptyState
            illustration="documents"
            title={t('documents.emptyTitle')}
            message={t('documents.emptyMessage')}
            action={{ icon: 'add', label: t('documents.add'), onPress: addDocument }}
          />
        )}
        <ReminderNotice />
        {visibleDocuments.map((document) => (
          <DocumentCard key={document.id} document={document} />
        ))}
        {hasDocuments && visibleDocuments.length === 0 && (
          <EmptyState
            illustration="checkmark"
            title={t('documents.noneDueTitle')}
            message={t('documents.noneDueMessage')}
          />
        )}
      </ScrollContent>
      <AddButton isFloating label={t('documents.new')} onPress={addDocument} />
    </Screen>
  );
}
