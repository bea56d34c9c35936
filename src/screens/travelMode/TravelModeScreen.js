import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import NoMatchState from '../../components/NoMatchState';
import Screen from '../../components/screen/Screen';
import SearchField from '../../components/SearchField';
import SectionCardList from '../../components/SectionCardList';
import { getSectionKey } from '../../domain/grouping';
import { prepareSearch, searchGroups } from '../../domain/search';
import { useAppStore } from '../../hooks/useAppStore';
import { useTabNavigation } from '../../hooks/useTabNavigation';
import { selectTravelGroups } from '../../store/selectors';
import { layout } from '../../theme/layout';
import OverdueNotices from './OverdueNotices';
import TravelItemRow from './TravelItemRow';
import VehicleFacts from './VehicleFacts';

const renderItem = ({ id, listId }) => <TravelItemRow listId={listId} itemId={id} />;

const overview = (
  <View style={layout.stack}>
    <OverdueNotices />
    <VehicleFacts />
  </View>
);

export default function TravelModeScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const openTab = useTabNavigation();
  const listRef = useRef(null);
  // Only statuses can change on this screen, and each row subscribes to its own.
  const [groups] = useState(() => selectTravelGroups(store.getState()));
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const isSearching = query !== '';

  const sections = useMemo(
    () =>
      searchGroups(groups, query).map(({ category, items }) => ({
        key: getSectionKey(category?.id),
        title: category?.name ?? t('categories.uncategorized'),
        items,
      })),
    [groups, query, t],
  );

  useEffect(() => listRef.current.scrollToTop(), [query]);

  const emptyState = isSearching ? (
    <NoMatchState query={query} />
  ) : (
    <EmptyState
      illustration="luggage"
      title={t('travel.emptyTitle')}
      message={t('travel.emptyMessage')}
      action={{ label: t('cockpit.showLists'), onPress: () => openTab('Lists', { filter: 'all' }) }}
    />
  );

  return (
    <Screen title={t('travel.title')} exit="close">
      <View style={layout.toolbar}>
        <SearchField
          isLarge
          label={t('travel.search')}
          value={searchText}
          onChangeText={setSearchText}
          onFocus={() => prepareSearch(groups)}
        />
      </View>
      <SectionCardList
        ref={listRef}
        sections={sections}
        renderItem={renderItem}
        header={isSearching ? null : overview}
        emptyState={emptyState}
      />
      {!isSearching && (
        <View style={layout.footer}>
          <Button
            variant="outlined"
            icon="checkmark-done"
            label={t('departure.title')}
            onPress={() => navigation.navigate('DepartureCheck')}
          />
        </View>
      )}
    </Screen>
  );
}
