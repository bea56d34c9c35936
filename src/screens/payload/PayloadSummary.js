import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Caption from '../../components/Caption';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import SegmentedBar from '../../components/progress/SegmentedBar';
import Typography from '../../components/Typography';
import { useFormatter } from '../../hooks/useAppStore';
import { describePayload } from '../../i18n/phrases';
import { layout } from '../../theme/layout';

export default function PayloadSummary({ estimate }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatWeight } = formatter;
  const { vehicleGrams, loadGrams, maxGrams, remainingGrams } = estimate;
  const capacityGrams = maxGrams - vehicleGrams;
  const isOverweight = remainingGrams < 0;
  const segments = [
    { value: estimate.passengerGrams, color: 'chartBlue' },
    { value: estimate.supplyGrams, color: 'chartAmber' },
    { value: estimate.itemGrams, color: 'chartGreen' },
  ];

  return (
    <Card style={layout.tightStack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Typography role="heading" variant="display" color={isOverweight ? 'danger' : 'text'}>
            {describePayload(estimate, { t, formatter })}
          </Typography>
          <Caption>
            {t('payload.estimate', {
              total: formatWeight(vehicleGrams + loadGrams),
              max: formatWeight(maxGrams),
            })}
          </Caption>
        </View>
        <IconTile
          icon={isOverweight ? 'warning' : 'scale'}
          tone={isOverweight ? 'danger' : 'success'}
          size={48}
        />
      </View>
      <SegmentedBar segments={segments} total={Math.max(capacityGrams, loadGrams)} height={16} />
      <Caption>
        {t('payload.used', {
          load: formatWeight(loadGrams),
          capacity: formatWeight(capacityGrams),
        })}
      </Caption>
    </Card>
  );
}
