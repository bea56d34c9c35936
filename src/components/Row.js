import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { layout } from '../theme/layout';
import { sizes, spacing } from '../theme/tokens';
import Caption from './Caption';
import { CARD_PADDING } from './Card';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';
import Typography from './Typography';

/**
 * A line in a `RowGroup`. `detail` stands beside the title, or under it where space is short;
 * `children` always stand at the end.
 */
export default function Row({
  icon,
  tone,
  leading,
  title,
  titleColor,
  subtitle,
  iconSize = subtitle ? 40 : 32,
  detail,
  hasChevron,
  isLarge,
  children,
  style,
  ...props
}) {
  const isNarrow = useIsNarrow();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[layout.row, styles.row, isLarge && styles.largeRow, style]} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} size={iconSize} /> : leading}
      <View style={layout.fill}>
        <Typography variant={isLarge ? 'headline' : 'bodyStrong'} color={titleColor}>
          {title}
        </Typography>
        <Caption>{subtitle}</Caption>
        {isNarrow && detail && <View style={styles.stackedDetail}>{detail}</View>}
      </View>
      {!isNarrow && detail}
      {children}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  largeRow: { paddingVertical: spacing.lg },
  stackedDetail: { alignItems: 'flex-start', marginTop: 2 },
});
