import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const SWIPE_DISTANCE = 100;
const ACTIVATION_DISTANCE = 12;
const EXIT_DIRECTIONS = { packed: 1, missing: -1, skipped: 0 };
const EXIT_TIMING = { duration: 260 };

/** Calls `onSwipe('packed')` to the right and `onSwipe('missing')` to the left. It leaves once it has an `answer`. */
export default function SwipeCard({ answer, onSwipe, children }) {
  const { surface, border, successFill, dangerFill } = useColors();
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const opacity = useSharedValue(1);

  useEffect(() => {
    offsetX.set(answer ? withTiming(EXIT_DIRECTIONS[answer] * width, EXIT_TIMING) : 0);
    opacity.set(answer ? withTiming(0, EXIT_TIMING) : 1);
  }, [answer, width, offsetX, opacity]);

  const pan = Gesture.Pan()
    .enabled(!answer)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < SWIPE_DISTANCE) offsetX.set(withSpring(0));
      else scheduleOnRN(onSwipe, translationX > 0 ? 'packed' : 'missing');
    });

  const swipeStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    backgroundColor: interpolateColor(
      offsetX.get(),
      [-SWIPE_DISTANCE, 0, SWIPE_DISTANCE],
      [dangerFill, surface, successFill],
    ),
    transform: [{ translateX: offsetX.get() }, { rotate: `${offsetX.get() / 25}deg` }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        aria-hidden={Boolean(answer)}
        style={[
          StyleSheet.absoluteFill,
          styles.card,
          { borderColor: border },
          answer && styles.answered,
          swipeStyle,
        ]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.sheet, overflow: 'hidden' },
  answered: { zIndex: 1, pointerEvents: 'none' },
});
