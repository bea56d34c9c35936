import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../hooks/useAppStore';
import { layout } from '../../theme/layout';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import LinkButton from '../LinkButton';
import Typography from '../Typography';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

// Clears the tab bar with its floating button, and the quick add bar.
const BOTTOM_OFFSET = 144;

export default function Toast({ message, actionLabel, onClose }) {
  const { device } = useServices();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    device.announceText(message);
    const timer = setTimeout(
      () => onClose(false),
      actionLabel ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [device, message, actionLabel, onClose]);

  return (
    <View
      style={[
        layout.readableWidth,
        styles.position,
        { bottom: insets.bottom + BOTTOM_OFFSET },
        !actionLabel && styles.passive,
      ]}
    >
      <Animated.View
        entering={FadeInDown}
        style={[layout.row, styles.toast, { backgroundColor: colors.inverseSurface }]}
      >
        <Typography variant="small" color="onInverseSurface" style={styles.message}>
          {message}
        </Typography>
        {actionLabel && (
          <LinkButton label={actionLabel} color="inversePrimary" onPress={() => onClose(true)} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', paddingHorizontal: spacing.lg },
  passive: { pointerEvents: 'none' },
  toast: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
