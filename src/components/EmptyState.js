import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import Button from './Button';
import Vignette from './illustrations/Vignette';
import LinkButton from './LinkButton';
import Typography from './Typography';

/** `illustration` names a `Vignette`, and `action` holds the props of a `Button`. */
export default function EmptyState({ illustration, title, message, action, secondaryAction }) {
  return (
    <View style={styles.container}>
      <Vignette name={illustration} />
      <Typography role="heading" variant="headline" align="center" style={styles.text}>
        {title}
      </Typography>
      <Typography color="textMuted" align="center" style={styles.text}>
        {message}
      </Typography>
      {action && <Button variant="tonal" size="compact" style={styles.action} {...action} />}
      {secondaryAction && <LinkButton {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  text: { width: '100%', maxWidth: 360 },
  action: { marginTop: spacing.sm, minWidth: 160, maxWidth: '100%' },
});
