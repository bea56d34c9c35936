import { FlexWidget } from 'react-native-android-widget';

import { spacing } from '../../theme/tokens';
import { widgetStyle } from '../widgetStyle';
import WidgetIcon from './WidgetIcon';
import WidgetLink from './WidgetLink';
import WidgetText from './WidgetText';

export default function NoItemsColumn({ content, colors }) {
  return (
    <WidgetLink url={content.urls.cockpit} label={content.noItemsLabel} style={styles.column}>
      <FlexWidget style={{ ...styles.tile, backgroundColor: colors.successFill }}>
        <WidgetIcon name="doubleCheck" size={28} color={colors.success} />
      </FlexWidget>
      <WidgetText
        text={content.noItemsLabel}
        variant="message"
        color={colors.text}
        maxLines={2}
        textAlign="center"
      />
    </WidgetLink>
  );
}

const styles = {
  column: { width: 'match_parent', alignItems: 'center' },
  tile: {
    width: widgetStyle.tile.size,
    height: widgetStyle.tile.size,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: widgetStyle.tile.radius,
  },
};
