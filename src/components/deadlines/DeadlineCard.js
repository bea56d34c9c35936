import { StyleSheet, View } from 'react-native';

import { DEADLINE_ICONS } from '../../theme/icons';
import { layout } from '../../theme/layout';
import { getStateStyle } from '../../theme/stateStyles';
import { spacing } from '../../theme/tokens';
import Badge from '../Badge';
import Caption from '../Caption';
import { CARD_PADDING } from '../Card';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Typography from '../Typography';

/** `children` stand in the footer, after `timeLeftText` and `footnote`. */
export default function DeadlineCard({
  deadline,
  state,
  stateLabel,
  subtitle,
  timeLeftText,
  footnote,
  onPress,
  children,
}) {
  const { tone, icon } = getStateStyle(state);
  return (
    <RowGroup>
      <Row
        icon={DEADLINE_ICONS[deadline.type]}
        iconSize={44}
        tone={tone}
        title={deadline.title}
        subtitle={subtitle}
        detail={<Badge label={stateLabel} tone={tone} icon={icon} />}
        onPress={onPress}
        style={styles.row}
      />
      <View style={[layout.splitRow, styles.footer]}>
        <View style={styles.timeLeft}>
          <Typography variant="label" color={tone}>
            {timeLeftText}
          </Typography>
          <Caption>{footnote}</Caption>
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: CARD_PADDING },
  footer: { paddingHorizontal: CARD_PADDING, columnGap: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.xl },
  timeLeft: { flexGrow: 1, flexBasis: 120, paddingVertical: 10 },
});
