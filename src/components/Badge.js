import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { radii } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import Icon from './Icon';
import Typography from './Typography';

const MAX_FONT_SCALE = 1.4;

export default function Badge({ label, icon, tone, isLarge }) {
  const backgroundColor = useColors()[`${tone}Fill`];
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor }]}>
      <Icon name={icon} size={isLarge ? 20 : 16} color={tone} />
      <Typography
        variant={isLarge ? 'bodyStrong' : 'captionStrong'}
        color={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={layout.shrink}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingVertical: 6,
    paddingLeft: 8,
    paddingRight: 11,
    borderRadius: radii.pill,
  },
  large: { paddingVertical: 7, paddingLeft: 10, paddingRight: 13 },
});
