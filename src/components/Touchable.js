import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useColors } from '../theme/useColors';

/**
 * The base of every button, chip and row. Paper's own Button and Chip cut their label to one line,
 * which fails for long translations and large text.
 */
export default function Touchable({ children, style, isRepeatable, onPress, ...props }) {
  const { pressed } = useColors();
  const handlePress = useDoubleTapGuard(onPress, isRepeatable);
  return (
    <TouchableRipple
      role="button"
      onPress={onPress && handlePress}
      rippleColor={pressed}
      underlayColor={pressed}
      background={{ color: pressed, foreground: true }}
      style={[styles.touchable, style]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { overflow: 'hidden' },
});
