import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import Typography from '../Typography';
import Backdrop from './Backdrop';
import OverlayTitle from './OverlayTitle';

/** `children` are the dialog's buttons. */
export default function Dialog({ title, message, onDismiss, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingVertical = spacing.lg + Math.max(insets.top, insets.bottom);
  return (
    <Backdrop onDismiss={onDismiss} style={[styles.backdrop, { paddingVertical }]}>
      <ScrollView
        style={[styles.dialog, { backgroundColor: colors.surface }]}
        contentContainerStyle={styles.content}
      >
        <OverlayTitle variant="title">{title}</OverlayTitle>
        <Typography color="textMuted">{message}</Typography>
        <View style={styles.buttons}>{children}</View>
      </ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 400, borderRadius: radii.sheet },
  content: { gap: spacing.sm, padding: 20 },
  buttons: { gap: spacing.xs, marginTop: spacing.md },
});
