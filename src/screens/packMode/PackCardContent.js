import { memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import Badge from '../../components/Badge';
import Caption from '../../components/Caption';
import ItemThumbnail from '../../components/items/ItemThumbnail';
import Typography from '../../components/Typography';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { getCategoryIcon } from '../../theme/icons';
import { spacing } from '../../theme/tokens';

// A long word would break, and a long name would fill the card, at the largest size.
const LONG_NAME_PATTERN = /\S{16}|.{40}/;

function getNameVariant(name, isNarrow) {
  if (!LONG_NAME_PATTERN.test(name)) return isNarrow ? 'display' : 'hero';
  return isNarrow ? 'headline' : 'display';
}

function PackCardContent({ item }) {
  const isNarrow = useIsNarrow();
  const { height } = useWindowDimensions();
  const thumbnailSize = Math.round(height * (item.photoFileName ? 0.22 : 0.15));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ItemThumbnail
        item={item}
        icon={getCategoryIcon(item.category)}
        tone="success"
        size={thumbnailSize}
      />
      <Caption variant="label" style={[styles.text, styles.category]}>
        {item.category?.name}
      </Caption>
      <Typography
        role="heading"

        variant={getNameVariant(item.name, isNarrow)}
        style={styles.text}
      >
        {item.name}
      </Typography>
      {item.quantity > 1 && <Caption variant="display">{`× ${item.quantity}`}</Caption>}
      {item.storageLocation !== '' && (
        <Badge isLarge tone="info" icon="location" label={item.storageLocation} />
      )}
      <Caption variant="body" style={styles.text}>
        {item.note}
      </Caption>
    </ScrollView>
  );
}

export default memo(PackCardContent);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { width: '100%', textAlign: 'center' },
  category: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
