import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../hooks/useAppStore';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { spacing } from '../theme/tokens';
import Card from './Card';
import IconTile from './IconTile';
import Typography from './Typography';

const MAX_FONT_SCALE = 1.3;

export default function CounterTile({ count, label, icon, tone, onPress }) {
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const hasSpaceForIcon = String(count).length <= (isNarrow ? 2 : 3);
  return (
    <Card
      accessible
      aria-label={`${label}: ${count}`}
      onPress={onPress}
      style={[styles.tile, isNarrow && styles.narrowTile]}
    >
      <View style={styles.countRow}>
        <Typography variant="display" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatter.formatNumber(count)}
        </Typography>
        {hasSpaceForIcon && <IconTile icon={icon} tone={count > 0 ? tone : 'neutral'} size={30} />}
      </View>
      <Typography variant="counter" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: 10 },
  narrowTile: { paddingHorizontal: spacing.sm },
  countRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
