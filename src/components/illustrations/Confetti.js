import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '../../theme/useColors';

const PIECE_COUNT = 22;
const PIECE_COLORS = ['chartGreen', 'chartAmber', 'chartBlue', 'chartRed'];
const BURST_TIMING = { duration: 1400, easing: Easing.out(Easing.cubic) };

function ConfettiPiece({ index, progress }) {
  const backgroundColor = useColors()[PIECE_COLORS[index % PIECE_COLORS.length]];
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const distance = 90 + 30 * (index % 3);
  const flightStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${index * 50 * progress.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, { backgroundColor }, flightStyle]} />;
}

/** One burst from the center of its parent. Under Reduce Motion it ends at once and shows nothing. */
export default function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, BURST_TIMING)), [progress]);
  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
