import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { fontFamilies, sizes, spacing, typography } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { CARD_PADDING } from '../Card';
import Typography from '../Typography';
import { useInputBoxStyle } from './useInputBoxStyle';

/** `suffix` is text such as a unit; `leading` and `trailing` are elements. */
export default function TextBox({
  leading,
  trailing,
  suffix,
  hasError,
  isLarge,
  keepsFocus,
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, hasError });

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={boxStyle}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        blurOnSubmit={!keepsFocus && !props.multiline}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          isLarge && styles.large,
          props.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
        {...props}
      />
      {suffix && (
        <Typography color="textMuted" style={styles.suffix}>
          {suffix}
        </Typography>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { minHeight: 60, fontSize: typography.headline.fontSize },
  multiline: { minHeight: 76, paddingTop: CARD_PADDING, textAlignVertical: 'top' },
  suffix: { paddingRight: CARD_PADDING },
});
