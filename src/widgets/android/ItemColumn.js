import { FlexWidget } from 'react-native-android-widget';

import { radii, spacing } from '../../theme/tokens';
import WidgetIcon from './WidgetIcon';
import WidgetLink from './WidgetLink';
import WidgetText from './WidgetText';

// A longer count does not fit the narrowest widget at the full font size.
const MAX_SHORT_COUNT_LENGTH = 3;

export default function ItemColumn({ content, colors }) {
  const { appName, openCountText, openLabel, missingLabel, hasMissingItems, urls } = content;
  const countVariant = openCountText.length > MAX_SHORT_COUNT_LENGTH ? 'longCount' : 'count';
  return (
    <FlexWidget style={styles.fullWidth}>
      <WidgetText text={appName} variant="captionStrong" color={colors.primary} />
      <WidgetLink
        url={urls.openItems}
        label={`${openCountText} ${openLabel}`}
        style={styles.fullWidth}
      >
        <WidgetText text={openCountText} variant={countVariant} color={colors.text} />
        <WidgetText text={openLabel} variant="caption" color={colors.textMuted} />
      </WidgetLink>
      {hasMissingItems && (
        <WidgetLink url={urls.missingItems} label={missingLabel} style={styles.chipTarget}>
          <FlexWidget style={{ ...styles.chip, backgroundColor: colors.dangerFill }}>
            <WidgetIcon name="alert" size={13} color={colors.danger} />
            <WidgetText text={missingLabel} variant="status" color={colors.danger} />
          </FlexWidget>
        </WidgetLink>
      )}
    </FlexWidget>
  );
}

const styles = {
  fullWidth: { width: 'match_parent' },
  chipTarget: { width: 'match_parent', paddingTop: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
};
