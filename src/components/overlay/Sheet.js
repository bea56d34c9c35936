import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Surface } from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useOverlayLock } from '../../hooks/useOverlays';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import IconButton from '../IconButton';
import ScrollContent from '../screen/ScrollContent';
import Backdrop from './Backdrop';
import OverlayTitle from './OverlayTitle';

const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/** A bottom sheet whose content scrolls above `footer`. While `isLocked` it cannot be dismissed. */
export default function Sheet({ title, footer, isLocked = false, onClose, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useOverlayLock(isLocked);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dismissSheet = () => {
    if (!isLocked) onClose();
  };

  const drag = Gesture.Pan()
    .enabled(!isLocked)
    .activeOffsetY(spacing.sm)
    .onChange(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      // It slides back in any case, because a sheet with unsaved input may stay open.
      offsetY.set(withTiming(0));
      if (isCompleted && translationY > DISMISS_DISTANCE) scheduleOnRN(dismissSheet);
    });

  return (
    <Backdrop
      onDismiss={dismissSheet}
      style={[styles.backdrop, { paddingTop: insets.top + spacing.sm }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.keyboardArea}
      >
        <Animated.View
          style={[
            layout.shrink,
            layout.readableWidth,
            { paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          {/* On iOS the content of a Surface cannot shrink, so it is only the background. */}
          <Surface
            mode="flat"
            style={[StyleSheet.absoluteFill, styles.surface, { backgroundColor: colors.surface }]}
          />
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />
              <OverlayTitle
                variant="headline"
                maxFontSizeMultiplier={1.4}
                numberOfLines={3}
                style={layout.fill}
              >
                {title}
              </OverlayTitle>
              <IconButton
                icon="close"
                size={26}
                label={t('common.close')}
                disabled={isLocked}
                onPress={dismissSheet}
              />
            </View>
          </GestureDetector>
          <ScrollContent>{children}</ScrollContent>
          {footer && <View style={layout.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden' },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  surface: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingLeft: 18,
    paddingRight: 6,
  },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    left: '50%',
    marginLeft: -20,
    width: 40,
    height: 4,
    borderRadius: radii.pill,
  },
});
