import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button';
import Caption from '../../components/Caption';
import EmptyState from '../../components/EmptyState';
import ItemName from '../../components/items/ItemName';
import ItemThumbnail from '../../components/items/ItemThumbnail';
import SectionCardList from '../../components/SectionCardList';
import SelectableRow from '../../components/SelectableRow';
import { getActiveLists } from '../../domain/lists';
import { countActiveItems } from '../../domain/progress';
import { useAppStore, useSelector } from '../../hooks/useAppStore';
import { useItem } from '../../hooks/useItem';
import { useItemStatusChange } from '../../hooks/useItemStatusChange';
import { useTask } from '../../hooks/useTask';
import { joinDetails } from '../../i18n/phrases';
import { selectItemsWithCategory } from '../../store/selectors';
import { shareMissingItems } from '../../store/shareLists';
import { getCategoryIcon } from '../../theme/icons';
import { layout } from '../../theme/layout';

function selectSections(state) {
  return getActiveLists(state.data.lists)
    .map((list) => ({
      key: list.id,
      title: list.name,
      items: selectItemsWithCategory(state, list.id, (item) => item.status === 'missing'),
    }))
    .filter((section) => section.items.length > 0);
}

function MissingItemRow({ listId, itemId, category }) {
  const item = useItem(listId, itemId);
  const changeStatus = useItemStatusChange();
  if (!item) return null;
  const isMissing = item.status === 'missing';
  return (
    <SelectableRow
      leading={<ItemThumbnail item={item} icon={getCategoryIcon(category)} />}
      title={<ItemName item={item} />}
      titleColor={isMissing ? 'text' : 'textMuted'}
      subtitle={joinDetails([category?.name, item.note])}
      isSelected={!isMissing}
      onPress={() => changeStatus(item, isMissing ? 'packed' : 'missing')}
    />
  );
}

const renderItem = ({ id, listId, category }) => (
  <MissingItemRow listId={listId} itemId={id} category={category} />
);

/** The rows are fixed on mount, so a ticked item stays under the finger. */
function ShoppingList() {
  const { t } = useTranslation();
  const store = useAppStore();
  const [sections] = useState(() => selectSections(store.getState()));
  const hasMissingItems = useSelector((state) => countActiveItems(state.data, 'missing') > 0);
  const [shareItems] = useTask(() => shareMissingItems(store));

  return (
    <>
      <SectionCardList
        sections={sections}
        renderItem={renderItem}
        header={sections.length > 0 ? <Caption>{t('missing.hint')}</Caption> : null}
        emptyState={
          <EmptyState
            illustration="checkmark"
            title={t('missing.emptyTitle')}
            message={t('missing.emptyMessage')}
          />
        }
      />
      {hasMissingItems && (
        <View style={layout.footer}>
          <Button icon="share-outline" label={t('missing.share')} onPress={shareItems} />
        </View>
      )}
    </>
  );
}

export default function MissingItems() {
  return useIsFocused() ? <ShoppingList /> : null;
}
