import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { radii, sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { CARD_PADDING } from './Card';
import Icon from './Icon';
import LinkButton from './LinkButton';
import Touchable from './Touchable';
import Typography from './Typography';

/** A tinted banner. It takes either `onPress` or `actions`, which are `{ label, onPress }`. */
export default function Notice({
  tone,
  icon = 'alert-circle',
  title,
  message,
  actions,
  isLarge,
  onPress,
}) {
  const backgroundColor = useColors()[`${tone}Fill`];
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[layout.row, styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={24} color={tone} />
      <View style={layout.fill}>
        {title && (
          <Typography variant={isLarge ? 'largeStrong' : 'bodyStrong'} color={tone}>
            {title}
          </Typography>
        )}
        {Boolean(message) && (
          <Typography variant={isLarge ? 'body' : 'small'} color={tone}>
            {message}
          </Typography>
        )}
        {actions && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <LinkButton key={action.label} color={tone} isUnderlined {...action} />
            ))}
          </View>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={tone} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -6,
    marginBottom: -spacing.md,
  },
});
