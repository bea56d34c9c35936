import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** Returns the style of the bordered box around an input. */
export function useInputBoxStyle({ isFocused, hasError }) {
  const colors = useColors();
  const highlightColor = hasError ? colors.danger : colors.primary;
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: colors.inputBorder },
    (isFocused || hasError) && [styles.highlighted, { borderColor: highlightColor }],
  ];
}

// The padding makes up for the border, so the content stays still when the border grows.
const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    padding: 1,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  highlighted: { padding: 0, borderWidth: 2 },
});
