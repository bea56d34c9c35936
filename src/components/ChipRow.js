import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';

/** One line of chips that scrolls to the screen's edges when it does not fit. */
export default function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
