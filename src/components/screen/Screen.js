import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import ScreenHeader from './ScreenHeader';

/**
 * Keeps its content clear of the system bars and the keyboard, at a readable width. On a tab, the
 * tab bar covers the bottom inset. A `FormScreen` handles the keyboard itself.
 */
export default function Screen({ title, exit, actions, isTab, avoidsKeyboard = !isTab, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      keyboardVerticalOffset={-insets.bottom}
      style={[layout.fill, { backgroundColor: colors.background }]}
    >
      <View style={[layout.fill, layout.readableWidth, insetStyle]}>
        {title !== undefined && <ScreenHeader title={title} exit={exit} actions={actions} />}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
