import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useBackButton } from '../../hooks/useBackButton';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { layout } from '../../theme/layout';
import { useColors } from '../../theme/useColors';

/** Dims the screen behind `children`. A tap on it, Android's back and VoiceOver's escape dismiss. */
export default function Backdrop({ onDismiss, style, children }) {
  const colors = useColors();
  const handlePress = useDoubleTapGuard(onDismiss);
  useBackButton(onDismiss);
  return (
    <View onAccessibilityEscape={onDismiss} style={[layout.fill, style]}>
      <Animated.View
        entering={FadeIn.duration(150)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={handlePress} style={layout.fill} />
      </Animated.View>
      {children}
    </View>
  );
}
