import { FlexWidget } from 'react-native-android-widget';

import { radii, spacing } from '../../theme/tokens';
import DeadlineColumn from './DeadlineColumn';
import ItemColumn from './ItemColumn';
import NoItemsColumn from './NoItemsColumn';
import WidgetLink from './WidgetLink';

// react-native-android-widget calls this component and its children as plain functions: they
// cannot use hooks, context or fragments, or return null.
export default function WidgetCard({ content, colors, showsDeadlines }) {
  const SummaryColumn = content.hasItems ? ItemColumn : NoItemsColumn;
  return (
    <WidgetLink
      url={content.urls.cockpit}
      label={content.appName}
      style={{ ...styles.card, backgroundColor: colors.surface }}
    >
      <FlexWidget style={styles.summary}>
        <SummaryColumn content={content} colors={colors} />
      </FlexWidget>
      {showsDeadlines && (
        <FlexWidget style={styles.deadlines}>
          <FlexWidget style={{ ...styles.divider, backgroundColor: colors.border }} />
          <DeadlineColumn content={content} colors={colors} />
        </FlexWidget>
      )}
    </WidgetLink>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
  },
  // A LinearLayout distributes only its remaining width, so weighted columns start from 0.
  summary: { width: 0, flex: 2 },
  deadlines: { width: 0, flex: 3, flexDirection: 'row', alignItems: 'center' },
  divider: { width: 1, height: 116, marginLeft: spacing.xs, marginRight: spacing.md },
};
