import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button';
import OptionField from '../../components/form/OptionField';
import Notice from '../../components/Notice';
import SectionCardList from '../../components/SectionCardList';
import { groupBy } from '../../domain/collections';
import { useOverlays } from '../../hooks/useOverlays';
import { describeDrafts } from '../../i18n/phrases';
import { getUnusedColumnNames } from '../../import/table/header';
import { layout } from '../../theme/layout';
import ColumnSheet from './ColumnSheet';
import ImportItemRow from './ImportItemRow';
import ImportWarnings from './ImportWarnings';
import { useImportSelection } from './useImportSelection';
import { useImportTarget } from './useImportTarget';

function buildSections({ items, warnings }, t) {
  const warningsByItemIndex = groupBy(warnings, (warning) => warning.itemIndex);
  const rows = items.map((item, index) => ({
    id: String(index),
    item,
    warnings: warningsByItemIndex.get(index),
  }));
  return [...groupBy(rows, ({ item }) => item.categoryName)].map(
    ([categoryName, categoryRows]) => ({
      key: `category:${categoryName ?? ''}`,
      title: categoryName ?? t('categories.uncategorized'),
      items: categoryRows,
    }),
  );
}

export default function ImportPreview({
  preview,
  initialListId,
  onChangeColumns,
  onChangeSource,
  onImport,
}) {
  const { items, warnings, columns, source } = preview;
  const { t } = useTranslation();
  const { openOverlay } = useOverlays();
  const { target, fieldProps } = useImportTarget({ initialListId, fileName: source.fileName });
  const { duplicates, isIncluded, toggleItem } = useImportSelection(items, target.listId);
  const sections = useMemo(() => buildSections(preview, t), [preview, t]);
  const includedItems = items.filter(isIncluded);
  const unusedColumnNames = getUnusedColumnNames(columns);

  async function changeColumns() {
    const columnFields = await openOverlay(ColumnSheet, { columns });
    if (columnFields) onChangeColumns(columnFields);
  }

  const sourceActions = [
    columns.length > 0 && { label: t('import.changeColumns'), onPress: changeColumns },
    { label: t('import.startOver'), onPress: onChangeSource },
  ];

  const renderRow = (row) => (
    <ImportItemRow
      item={row.item}
      warnings={row.warnings}
      isDuplicate={duplicates.has(row.item)}
      isIncluded={isIncluded(row.item)}
      onPress={() => toggleItem(row.item)}
    />
  );

  return (
    <>
      <SectionCardList
        sections={sections}
        renderItem={renderRow}
        header={
          <View style={layout.stack}>
            <Notice
              tone="success"
              icon="checkmark-circle"
              title={describeDrafts(items, t)}
              message={source.fileName}
              actions={sourceActions.filter(Boolean)}
            />
            <OptionField {...fieldProps} />
            {unusedColumnNames.length > 0 && (
              <Notice
                tone="warning"
                title={t('import.columnsLeftOut')}
                message={unusedColumnNames.join(', ')}
                onPress={changeColumns}
              />
            )}
            {warnings.length > 0 && <ImportWarnings warnings={warnings} />}
          </View>
        }
      />
      <View style={layout.footer}>
        <Button
          label={t('import.submit', { count: includedItems.length })}
          disabled={includedItems.length === 0}
          onPress={() => onImport(includedItems, target)}
        />
      </View>
    </>
  );
}
