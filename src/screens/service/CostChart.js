import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../components/Caption';
import Card from '../../components/Card';
import Typography from '../../components/Typography';
import { sumCosts, summarizeCosts } from '../../domain/serviceLog';
import { useFormatter } from '../../hooks/useAppStore';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 56;

export default function CostChart({ entries }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const summary = summarizeCosts(entries);
  if (!summary) return null;
  const maxMinorUnits = Math.max(1, ...summary.bars.map((bar) => bar.minorUnits));

  return (
    <Card style={[layout.splitRow, styles.card]}>
      <View accessible>
        <Caption>{t('service.spentIn', { year: summary.year })}</Caption>
        {summary.totals.map(({ minorUnits, currency }) => (
          <Typography key={currency} variant={summary.totals.length > 1 ? 'headline' : 'display'}>
            {formatter.formatMoney(minorUnits, currency)}
          </Typography>
        ))}
      </View>
      <View style={styles.bars}>
        {sumCosts(entries).length > 1 && (
          <Caption variant="tab" style={styles.currency}>
            {summary.chartCurrency}
          </Caption>
        )}
        {summary.bars.map(({ year, minorUnits }) => {
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * minorUnits) / maxMinorUnits);
          const backgroundColor =
            year === summary.year ? colors.chartGreen : colors.chartGreenMuted;
          return (
            <View
              key={year}
              accessible
              role="img"
              aria-label={`${year}: ${formatter.formatMoney(minorUnits, summary.chartCurrency)}`}
              style={styles.column}
            >
              <View style={[styles.bar, { height, backgroundColor }]} />
              <Caption maxFontSizeMultiplier={1.4}>{year}</Caption>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', rowGap: spacing.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  currency: { alignSelf: 'flex-start' },
  column: { alignItems: 'center', gap: 2 },
  bar: { width: 28, borderRadius: 7 },
});
