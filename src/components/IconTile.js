import { View } from 'react-native';

import { layout } from '../theme/layout';
import { useColors } from '../theme/useColors';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'neutral', size = 44 }) {
  const backgroundColor = useColors()[`${tone}Fill`];
  return (
    <View
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={`${icon}-outline`} size={Math.round(size * 0.53)} color={tone} />
    </View>
  );
}
