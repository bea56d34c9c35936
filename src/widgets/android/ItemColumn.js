import { FlexWidget } from 'react-native-android-widget';

import { radii, spacing } from '../../theme/tokens';
import WidgetIcon from './WidgetIcon';
import WidgetLink from './WidgetLink';
import WidgetText from './WidgetText';

export default function ItemColumn({ content, colors }) {
  const { appName, openCountText, openLabel, missingLabel, hasMissingItems, urls } = content;
  return (
    <FlexWidget style={styles.fullWidth}>
      <WidgetText text={appName} variant="captionStrong" color={colors.primary} />
      <WidgetLink
        url={urls.openItems}
        label={`${openCountText} ${openLabel}`}
        style={styles.fullWidth}
      >
        <WidgetText text={openCountText} variant="count" color={colors.text} />
        <WidgetText text={openLabel} variant="caption" color={colors.textMuted} />
      </WidgetLink>
      {hasMissingItems && (
        <WidgetLink url={urls.missingItems} label={missingLabel} style={styles.chipTarget}>
          <FlexWidget style={{ ...styles.chip, backgroundColor: colors.dangerFill }}>
            <WidgetIcon name="alert" size={14} color={colors.danger} />
            <WidgetText text={missingLabel} variant="captionStrong" color={colors.danger} />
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
