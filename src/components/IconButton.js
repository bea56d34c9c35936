import { StyleSheet } from 'react-native';

import { layout } from '../theme/layout';
import { radii, sizes } from '../theme/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color, size = 24, disabled, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      {...props}
      style={[layout.center, styles.button, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
  disabled: { opacity: 0.3 },
});
