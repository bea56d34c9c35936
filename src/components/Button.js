import { ActivityIndicator, StyleSheet } from 'react-native';

import { layout } from '../theme/layout';
import { radii, sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const VARIANTS = {
  filled: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'successFill', content: 'success' },
  outlined: { fill: 'surface', content: 'primary', border: 'primary' },
  text: { content: 'textMuted' },
  danger: { fill: 'danger', content: 'surface' },
  dangerText: { content: 'danger' },
  dangerTonal: { fill: 'dangerFill', content: 'danger' },
  dangerOutlined: { fill: 'surface', content: 'danger', border: 'danger' },
};

/** `size` is 'compact', 'regular' or 'large'. */
export default function Button({
  label,
  icon,
  variant = 'filled',
  size = 'regular',
  isBusy = false,
  disabled = false,
  style,
  onPress,
}) {
  const colors = useColors();
  const { fill, content, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill] },
        { borderWidth: border ? 1.5 : 0, borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <Typography
        variant={size === 'large' ? 'largeStrong' : 'bodyStrong'}
        color={content}
        align="center"
        style={layout.shrink}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  regular: { minHeight: sizes.control },
  large: { minHeight: 80, borderRadius: 20 },
  disabled: { opacity: 0.45 },
});
