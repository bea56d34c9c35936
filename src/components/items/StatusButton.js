import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getNextStatus } from '../../domain/progress';
import { useItemStatusChange } from '../../hooks/useItemStatusChange';
import { spacing } from '../../theme/tokens';
import { CARD_PADDING } from '../Card';
import Touchable from '../Touchable';
import StatusBadge from './StatusBadge';

/** Cycles the status of `item`. It fills the end of its row, so the target is larger than the chip. */
export default function StatusButton({ item, isLarge, onBeforeChange }) {
  const { t } = useTranslation();
  const changeStatus = useItemStatusChange();
  const nextStatus = getNextStatus(item.status);

  function cycleStatus() {
    onBeforeChange?.(item.id);
    changeStatus(item, nextStatus);
  }

  return (
    <Touchable
      aria-label={`${item.name}: ${t(`status.${item.status}`)}`}
      accessibilityHint={t('items.statusHint', { status: t(`status.${nextStatus}`) })}
      isRepeatable
      onPress={cycleStatus}
      style={[styles.button, isLarge && styles.largeButton]}
    >
      <StatusBadge status={item.status} isLarge={isLarge} />
    </Touchable>
  );
}

// The minimum widths keep a name from wrapping differently, and rows from moving, after a tap.
const styles = StyleSheet.create({
  button: {
    minWidth: 112,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: CARD_PADDING,
  },
  largeButton: { minWidth: 132 },
});
