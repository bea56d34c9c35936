import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Caption from '../../components/Caption';
import Confetti from '../../components/illustrations/Confetti';
import Vignette from '../../components/illustrations/Vignette';
import ProgressRing from '../../components/progress/ProgressRing';
import Typography from '../../components/Typography';
import { getProgressPercent } from '../../domain/progress';
import { useFormatter } from '../../hooks/useAppStore';
import { spacing } from '../../theme/tokens';

const ALMOST_READY_PERCENT = 75;
const MAX_RING_SIZE = 170;

export default function PackResult({ counts }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().height * 0.24);
  const percent = getProgressPercent(counts);

  if (percent === 100) {
    return (
      <View style={styles.result}>
        <Vignette name="checkmark" />
        <Typography role="heading" variant="display" align="center">
          {t('pack.readyTitle')}
        </Typography>
        <Caption variant="body" align="center">
          {t('lists.packedOfTotal', counts)}
        </Caption>
        <Confetti />
      </View>
    );
  }

  return (
    <View style={styles.result}>
      <ProgressRing percent={percent} size={ringSize} strokeWidth={13}>
        <Typography variant="hero" allowFontScaling={false}>
          {formatter.formatPercent(percent)}
        </Typography>
        <Caption allowFontScaling={false}>{`${counts.packed} / ${counts.total}`}</Caption>
      </ProgressRing>
      <Typography role="heading" variant="display" align="center">
        {percent >= ALMOST_READY_PERCENT ? t('pack.almostTitle') : t('pack.startedTitle')}
      </Typography>
      <Caption variant="body" align="center">
        {counts.missing > 0
          ? t('pack.stillMissing', { count: counts.missing })
          : t('pack.stillOpen', { count: counts.open })}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
