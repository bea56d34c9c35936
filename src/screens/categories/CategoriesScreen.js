import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ReorderableRow from '../../components/ReorderableRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import { countCategoryStatuses } from '../../domain/progress';
import { useActions } from '../../hooks/useAppStore';
import { useFocusedData } from '../../hooks/useFocusedData';
import { useOverlays } from '../../hooks/useOverlays';
import { getCategoryIcon } from '../../theme/icons';
import { layout } from '../../theme/layout';
import CategorySheet from './CategorySheet';

export default function CategoriesScreen({ route }) {
  const { listId } = route.params;
  const { t } = useTranslation();
  const data = useFocusedData();
  const { moveCategory } = useActions();
  const { openOverlay } = useOverlays();
  const categories = data.categoriesByListId[listId];

  return (
    <Screen title={t('categories.title')} exit="back">
      <ScrollContent>
        {categories.length === 0 ? (
          <EmptyState
            illustration="luggage"
            title={t('categories.emptyTitle')}
            message={t('categories.emptyMessage')}
          />
        ) : (
          <RowGroup>
            {categories.map((category, index) => (
              <ReorderableRow
                key={category.id}
                icon={getCategoryIcon(category)}
                tone="success"
                title={category.name}
                subtitle={t('lists.itemCount', {
                  count: countCategoryStatuses(data, listId, category.id).total,
                })}
                index={index}
                rowCount={categories.length}
                onPress={() => openOverlay(CategorySheet, { listId, category })}
                onMove={(offset) => moveCategory({ listId, categoryId: category.id, offset })}
              />
            ))}
          </RowGroup>
        )}
      </ScrollContent>
      <View style={layout.footer}>
        <Button
          icon="add"
          label={t('categories.new')}
          onPress={() => openOverlay(CategorySheet, { listId })}
        />
      </View>
    </Screen>
  );
}
