import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Caption from '../../components/Caption';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import SelectionMark from '../../components/SelectionMark';
import Typography from '../../components/Typography';
import { layout } from '../../theme/layout';

export default function OfferCards({ offers, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  return (
    <Columns>
      {offers.map(({ productId, priceText, period, trialDays }, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Card
            key={productId}
            role="radio"
            aria-checked={isSelected}
            isSelected={isSelected}
            onPress={() => onSelect(index)}
            style={layout.grow}
          >
            <View style={layout.inline}>
              <Typography variant="title" style={layout.fill}>
                {priceText}
              </Typography>
              <SelectionMark isSelected={isSelected} size={22} />
            </View>
            <Typography variant="label">{t(`paywall.periods.${period}`)}</Typography>
            <Caption>{trialDays && t('paywall.afterTrial', { count: trialDays })}</Caption>
          </Card>
        );
      })}
    </Columns>
  );
}
