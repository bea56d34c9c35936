import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../components/Caption';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import SelectionMark from '../../components/SelectionMark';
import Typography from '../../components/Typography';
import { useSelector } from '../../hooks/useAppStore';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectIsPremium } from '../../store/selectors';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import PremiumBadge from '../paywall/PremiumBadge';

const FORMAT_ICONS = { pdf: 'document-text', xlsx: 'grid' };

export default function FormatCards({ value, onSelect }) {
  const { t } = useTranslation();
  const isPremium = useSelector(selectIsPremium);
  const isNarrow = useIsNarrow();
  return (
    <View style={layout.tightColumns}>
      {Object.entries(FORMAT_ICONS).map(([format, icon]) => {
        const isSelected = format === value;
        const isLocked = format === 'xlsx' && !isPremium;
        return (
          <Card
            key={format}
            role="radio"
            aria-checked={isSelected}
            isSelected={isSelected}
            onPress={() => onSelect(format)}
            style={layout.fill}
          >
            <View style={styles.marks}>
              {!(isLocked && isNarrow) && (
                <IconTile icon={icon} tone={isSelected ? 'success' : 'neutral'} size={36} />
              )}
              {isLocked ? <PremiumBadge /> : <SelectionMark isSelected={isSelected} size={24} />}
            </View>
            <Typography variant="bodyStrong" maxFontSizeMultiplier={1.4}>
              {t(`export.formats.${format}.title`)}
            </Typography>
            <Caption>{t(`export.formats.${format}.text`)}</Caption>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 36,
    marginBottom: spacing.sm,
  },
});
