import { Text } from 'react-native';

import { typography } from '../theme/tokens';
import { useColors } from '../theme/useColors';

const MAX_FONT_SCALE = 2;

/** `variant` names a typography token and `color` a color token. */
export default function Typography({ variant = 'body', color = 'text', align, style, ...props }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      android_hyphenationFrequency="normal"
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
