import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { layout } from '../../theme/layout';
import Photo from './Photo';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

export default function ZoomablePhoto({ fileName, label }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function setOffset(x, y) {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(x, -width * overflow, width * overflow));
    offsetY.set(clamp(y, -height * overflow, height * overflow));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const factor = clamp(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get();
    scale.set(scale.get() * factor);
    setOffset(
      offsetX.get() * factor + (focalX - width / 2) * (1 - factor),
      offsetY.get() * factor + (focalY - height / 2) * (1 - factor),
    );
  });

  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    setOffset(offsetX.get() + changeX, offsetY.get() + changeY);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((x - width / 2) * (1 - nextScale)));
      offsetY.set(withTiming((y - height / 2) * (1 - nextScale)));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View accessible role="img" aria-label={label} collapsable={false} style={layout.fill}>
        <Animated.View style={[layout.fill, zoomStyle]}>
          <Photo
            fileName={fileName}
            contentFit="contain"
            allowDownscaling={false}
            style={layout.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
