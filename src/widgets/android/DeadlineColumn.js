import { FlexWidget } from 'react-native-android-widget';

import WidgetLink from './WidgetLink';
import WidgetText from './WidgetText';

export default function DeadlineColumn({ content, colors }) {
  const { deadlines, noDeadlinesLabel, urls } = content;
  return (
    <WidgetLink url={urls.documents} label={getAccessibilityLabel(content)} style={styles.column}>
      {deadlines.length === 0 && (
        <WidgetText text={noDeadlinesLabel} variant="caption" color={colors.textMuted} />
      )}
      {deadlines.map(({ title, label, colorName }, index) => (
        <FlexWidget key={index}>
          <WidgetText text={title} variant="title" color={colors.text} />
          <WidgetText text={label} variant="status" color={colors[colorName]} />
        </FlexWidget>
      ))}
    </WidgetLink>
  );
}

function getAccessibilityLabel({ deadlines, noDeadlinesLabel }) {
  if (deadlines.length === 0) return noDeadlinesLabel;
  return deadlines.map(({ title, label }) => `${title}: ${label}`).join(', ');
}

const styles = {
  column: { width: 'match_parent', flexGap: 6 },
};
