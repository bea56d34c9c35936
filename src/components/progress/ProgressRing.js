import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { layout } from '../../theme/layout';
import { useColors } from '../../theme/useColors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export default function ProgressRing({ percent, size, strokeWidth, children }) {
  const colors = useColors();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * (1 - percent / 100)),
  }));
  return (
    <View style={[layout.center, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={styles.ring}>
        <Circle {...circleProps} stroke={colors.border} />
        {percent > 0 && (
          <AnimatedCircle
            {...circleProps}
            stroke={colors.chartGreen}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
