import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../theme/layout';
import { sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** Scrolls the focused field into view, and keeps `footer` above the keyboard. */
export default function FormContent({ form, header, footer, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <FormProvider {...form}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + sizes.touchTarget}
        keyboardShouldPersistTaps="handled"
      >
        {header}
        <View style={[layout.content, layout.readableWidth]}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[layout.footer, layout.readableWidth, { backgroundColor: colors.background }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </FormProvider>
  );
}
