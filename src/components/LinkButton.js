import { StyleSheet } from 'react-native';

import { layout } from '../theme/layout';
import { radii, sizes, spacing } from '../theme/tokens';
import Touchable from './Touchable';
import Typography from './Typography';

/** Looks like text, and lines up with text, but has a full touch target. */
export default function LinkButton({ label, color = 'primary', isUnderlined, style, ...props }) {
  return (
    <Touchable
      aria-label={label}

      style={[layout.center, styles.link, style]}
      {...props}
    >
      <Typography variant="label" color={color} style={isUnderlined && styles.underlined}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
    borderRadius: radii.control,
  },
});
