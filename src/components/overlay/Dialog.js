import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import Typography from '../Typography';
import Backdrop from './Backdrop';

/** `children` are the dialog's buttons. */
export default function Dialog({ title, message, onDismiss, children }) {
  const colors = useColors();
  return (
    <Backdrop onDismiss={onDismiss} style={styles.backdrop}>
      <ScrollView
        style={[styles.dialog, { backgroundColor: colors.surface }]}
        contentContainerStyle={styles.content}
      >
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        <Typography color="textMuted">{message}</Typography>
        <View style={styles.buttons}>{children}</View>
      </ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 400, borderRadius: radii.sheet },
  content: { gap: spacing.sm, padding: 20 },
  buttons: { gap: spacing.xs, marginTop: spacing.md },
});
