import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { sizes, spacing } from '../../theme/tokens';
import IconButton from '../IconButton';
import Typography from '../Typography';

/** `exit` is 'back' or 'close'; a tab has none. `actions` is one control or an array of them. */
export default function ScreenHeader({ title, exit, actions }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isNarrow = useIsNarrow();
  // Equal sides center the title, unless the title needs the space.
  const sideWidth = sizes.touchTarget * Math.max(1, Children.count(actions));
  return (
    <View style={styles.header}>
      <View style={{ width: isNarrow ? sizes.touchTarget : sideWidth }}>
        {exit === 'back' && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={closeScreen} />
        )}
        {exit === 'close' && (
          <IconButton icon="close" size={28} label={t('common.close')} onPress={closeScreen} />
        )}
      </View>
      <Typography
        role="heading"
        variant="title"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Typography>
      <View style={[styles.rightSide, { minWidth: sideWidth }]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, minWidth: 0 },
  rightSide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
