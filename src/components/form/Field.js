import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../theme/layout';
import Caption from '../Caption';
import LinkButton from '../LinkButton';
import Typography from '../Typography';

/** The label above a control and the error or hint under it. `action` is `{ label, onPress }`. */
export default function Field({ label, action, error, hint, children }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <View style={layout.splitRow}>
        <Typography variant="label" style={layout.shrink}>
          {label}
        </Typography>
        {action && <LinkButton style={styles.action} {...action} />}
      </View>
      {children}
      {error ? (
        <Typography role="alert" variant="captionStrong" color="danger">
          {error}
        </Typography>
      ) : (
        <Caption>{hint}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  action: { marginVertical: -14 },
});
