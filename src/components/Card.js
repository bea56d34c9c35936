import { StyleSheet, View } from 'react-native';

import { radii } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import Touchable from './Touchable';

export const CARD_PADDING = 14;

export default function Card({ isSelected, style, ...props }) {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;
  const borderColor = isSelected ? colors.primary : colors.border;
  return (
    <Container
      style={[
        styles.card,
        isSelected && styles.selected,
        { backgroundColor: colors.surface, borderColor },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, padding: CARD_PADDING, overflow: 'hidden' },
  selected: { borderWidth: 2, padding: CARD_PADDING - 1 },
});
