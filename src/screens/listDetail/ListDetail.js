import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../components/IconButton';
import Screen from '../../components/screen/Screen';
import SearchField from '../../components/SearchField';
import SectionCardList from '../../components/SectionCardList';
import { toggleValue } from '../../domain/collections';
import { getSectionKey } from '../../domain/grouping';
import { prepareSearch } from '../../domain/search';
import { useSelector } from '../../hooks/useAppStore';
import { selectList } from '../../store/selectors';
import { getCategoryIcon } from '../../theme/icons';
import { layout } from '../../theme/layout';
import CategoryHeader from './CategoryHeader';
import ItemRow from './ItemRow';
import ListEmptyState from './ListEmptyState';
import ListSummary from './ListSummary';
import QuickAddBar from './QuickAddBar';
import { useListMenu } from './useListMenu';
import { useListSections } from './useListSections';
import { useStatusFilter } from './useStatusFilter';

export default function ListDetail({ listId }) {
  const { t } = useTranslation();
  const name = useSelector((state) => selectList(state, listId).name);
  const openListMenu = useListMenu(listId);
  const { filter, retainItem, selectStatus } = useStatusFilter();
  const [searchText, setSearchText] = useState(null);
  const [collapsedKeys, setCollapsedKeys] = useState([]);
  const [addedItemId, setAddedItemId] = useState(null);
  const isSearching = searchText !== null;
  const query = useDeferredValue(searchText ?? '');
  const { groups, sections } = useListSections({ listId, filter, query, collapsedKeys });
  const listRef = useRef(null);

  useEffect(() => listRef.current.scrollToItem(addedItemId), [addedItemId]);
  useEffect(() => listRef.current.scrollToTop(), [query]);

  function revealItem(item) {
    retainItem(item.id);
    setCollapsedKeys(collapsedKeys.filter((key) => key !== getSectionKey(item.categoryId)));
    setAddedItemId(item.id);
  }

  const toggleSection = useCallback(
    (key) => setCollapsedKeys((keys) => toggleValue(keys, key)),
    [],
  );

  const renderHeader = useCallback(
    ({ key, category, isCollapsed }) => (
      <CategoryHeader
        listId={listId}
        sectionKey={key}
        category={category}
        isCollapsed={isCollapsed}
        onToggle={toggleSection}
      />
    ),
    [listId, toggleSection],
  );

  const renderItem = useCallback(
    (item, { category }) => (
      <ItemRow
        listId={listId}
        itemId={item.id}
        icon={getCategoryIcon(category)}
        onBeforeChange={retainItem}
      />
    ),
    [listId, retainItem],
  );

  const actions = [
    <IconButton
      key="search"
      icon={isSearching ? 'close' : 'search-outline'}
      label={isSearching ? t('search.close') : t('search.open')}
      onPress={() => setSearchText(isSearching ? null : '')}
    />,
    <IconButton
      key="menu"
      icon="ellipsis-horizontal"
      label={t('list.menu')}
      onPress={openListMenu}
    />,
  ];

  return (
    <Screen title={name} exit="back" actions={actions}>
      {isSearching && (
        <View style={layout.toolbar}>
          <SearchField
            autoFocus
            label={t('list.search')}
            value={searchText}
            onChangeText={setSearchText}
            onFocus={() => prepareSearch(groups)}
          />
        </View>
      )}
      <SectionCardList
        ref={listRef}
        sections={sections}
        renderHeader={renderHeader}
        renderItem={renderItem}
        header={
          <ListSummary
            listId={listId}
            showsOnlyFilters={isSearching}
            status={filter.status}
            onSelectStatus={selectStatus}
          />
        }
        emptyState={
          <ListEmptyState listId={listId} query={query} onShowAll={() => selectStatus('all')} />
        }
      />
      <QuickAddBar listId={listId} isHidden={isSearching} onItemAdded={revealItem} />
    </Screen>
  );
}
