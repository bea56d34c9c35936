import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { spacing } from '../theme/tokens';
import LinkButton from './LinkButton';
import Typography from './Typography';

/** `action` is `{ label, onPress }`. */
export default function SectionHeader({ title, detail, action }) {
  return (
    <View style={[layout.splitRow, styles.header]}>
      <Typography role="heading" variant="section" style={layout.shrink}>
        {title}
      </Typography>
      {Boolean(detail) && (
        <Typography variant="captionStrong" color="textMuted">
          {detail}
        </Typography>
      )}
      {action && <LinkButton style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 2, marginBottom: -spacing.xs },
  action: { marginVertical: -spacing.md },
});
