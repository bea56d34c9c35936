import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import IconButton from './IconButton';

/** The bottom padding that lets content scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.control + 2 * spacing.lg;

export default function AddButton({ label, isFloating, onPress }) {
  const colors = useColors();
  const floatingStyle = [styles.floating, { boxShadow: `0 4px 14px ${colors.shadow}` }];
  return (
    <IconButton
      icon="add"
      size={28}
      color="onPrimary"
      label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }, isFloating && floatingStyle]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.control, height: sizes.control, borderRadius: radii.control },
  floating: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.card,
  },
});
