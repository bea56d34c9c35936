import { StyleSheet } from 'react-native';

import { layout } from '../theme/layout';
import { radii, sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import Touchable from './Touchable';
import Typography from './Typography';

// The hit slop completes the 48 pt touch target.
const HIT_SLOP = spacing.xs;

export default function Chip({ label, isSelected, style, ...props }) {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.successFill, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      aria-label={label}
      hitSlop={HIT_SLOP}
      style={[layout.center, styles.chip, colorStyle, style]}
      {...props}
    >
      <Typography variant="label" color={isSelected ? 'success' : 'textMuted'} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget - 2 * HIT_SLOP,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { maxWidth: '100%' },
});
