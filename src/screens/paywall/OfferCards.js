import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Caption from '../../components/Caption';
import Card from '../../components/Card';
import SelectionMark from '../../components/SelectionMark';
import Typography from '../../components/Typography';
import { layout } from '../../theme/layout';

export default function OfferCards({ offers, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  return (
    <View style={layout.tightColumns}>
      {offers.map(({ productId, priceText, period, trialDays }, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Card
            key={productId}
            role="radio"
            aria-checked={isSelected}
            isSelected={isSelected}
            onPress={() => onSelect(index)}
            style={layout.fill}
          >
            <View style={layout.inline}>
              <Typography variant="title" maxFontSizeMultiplier={1.4} style={layout.fill}>
                {priceText}
              </Typography>
              <SelectionMark isSelected={isSelected} size={22} />
            </View>
            <Typography variant="label">{t(`paywall.periods.${period}`)}</Typography>
            <Caption>{trialDays && t('paywall.afterTrial', { count: trialDays })}</Caption>
          </Card>
        );
      })}
    </View>
  );
}
