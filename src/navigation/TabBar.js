import { Platform, StyleSheet, View } from 'react-native';

import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import Typography from '../components/Typography';
import { layout } from '../theme/layout';
import { radii, sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';

// VoiceOver has no trait for the role 'tab'.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function TabBar({ state, descriptors, navigation, insets }) {
  const colors = useColors();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={[layout.readableWidth, styles.tabs]}>
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, { filter: 'all' })}
              style={styles.tab}
            >
              <View
                style={[
                  layout.center,
                  styles.pill,
                  { backgroundColor: isSelected ? colors.successFill : colors.surface },
                ]}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              </View>
              <Typography
                variant="tab"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {title}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', paddingHorizontal: 2 },
  // A tab starts at the width of its label, so a long label takes space from the short ones.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radii.control,
  },
  pill: { width: sizes.touchTarget + spacing.xs, height: 30, borderRadius: radii.pill },
});
