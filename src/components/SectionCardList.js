import { FlashList } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import Divider from './Divider';
import SectionHeader from './SectionHeader';

// Keeping the first visible row in position would hide the results above it after a new filter.
const MAINTAIN_POSITION = { disabled: true };

/** A row without `item` is the header of its section. */
function flattenSections(sections) {
  const rows = [];
  for (const section of sections) {
    rows.push({ key: section.key, section });
    for (const item of section.items) rows.push({ key: item.id, section, item });
  }
  return rows;
}

const getRowKey = (row) => row.key;
const getRowType = (row) => (row.item ? 'item' : 'header');
const renderTitle = ({ title, detail }) => <SectionHeader title={title} detail={detail} />;

function CardSlice({ isFirst, isLast, children }) {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View
      style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice, colorStyle]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/**
 * A virtualized list that draws each of `sections` (`{ key, title, detail, items }`) as a heading
 * and a card. Each item needs an `id`. `ref` offers `scrollToItem(id)` and `scrollToTop()`.
 */
export default function SectionCardList({
  ref,
  sections,
  renderItem,
  renderHeader = renderTitle,
  header,
  emptyState,
  bottomPadding = spacing.lg,
}) {
  const listRef = useRef(null);
  const rows = useMemo(() => flattenSections(sections), [sections]);

  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current.scrollToOffset({ offset: 0, animated: false }),
    scrollToItem(id) {
      const index = rows.findIndex((row) => row.key === id);
      if (index !== -1) listRef.current.scrollToIndex({ index, viewPosition: 0.9 });
    },
  }));

  const renderRow = useCallback(
    ({ item: { section, item } }) => {
      if (!item) return <View style={styles.header}>{renderHeader(section)}</View>;
      return (
        <CardSlice isFirst={item === section.items[0]} isLast={item === section.items.at(-1)}>
          {renderItem(item, section)}
        </CardSlice>
      );
    },
    [renderHeader, renderItem],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: bottomPadding,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  // Android draws nothing inside a rounded, clipped view once a border width has been unset.
  slice: {
    borderTopWidth: 0,
    borderBottomWidth: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    // Stands in for the last slice's border, since FlashList ignores a height change of 1 pt.
    paddingBottom: 1,
    overflow: 'hidden',
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSlice: {
    paddingBottom: 0,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
