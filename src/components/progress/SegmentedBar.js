import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

function Segment({ percent, color }) {
  const colors = useColors();
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));
  const gapStyle = {
    borderRightWidth: percent > 1 && percent < 100 ? 2 : 0,
    borderColor: colors.surface,
  };
  return <Animated.View style={[{ backgroundColor: colors[color] }, gapStyle, widthStyle]} />;
}

/** `segments` are `{ value, color }`, as parts of `total`. The text beside the bar gives its values. */
export default function SegmentedBar({ segments, total, height = 8 }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors.neutralFill }]}>
      {segments.map(({ value, color }) => (
        <Segment key={color} color={color} percent={total > 0 ? (100 * value) / total : 0} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, overflow: 'hidden' },
});
