import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import ItemName from '../../components/items/ItemName';
import SegmentedBar from '../../components/progress/SegmentedBar';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import Typography from '../../components/Typography';
import { getHeaviestItems, getTotalGrams, weighStorageLocations } from '../../domain/payload';
import { useFormatter } from '../../hooks/useAppStore';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import WeightRow from './WeightRow';

export default function WeightDistribution({ items }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const locationWeights = weighStorageLocations(items);
  return (
    <>
      <SectionHeader title={t('payload.byLocation')} />
      <Card style={layout.stack}>
        {locationWeights.map(({ storageLocation, grams }) => (
          <View key={storageLocation} accessible style={styles.location}>
            <View style={layout.row}>
              <Typography style={layout.fill}>
                {storageLocation || t('payload.noLocation')}
              </Typography>
              <Typography variant="bodyStrong">{formatter.formatWeight(grams)}</Typography>
            </View>
            <SegmentedBar
              segments={[{ value: grams, color: 'chartGreen' }]}
              total={locationWeights[0].grams}
            />
          </View>
        ))}
      </Card>
      <SectionHeader title={t('payload.heaviest')} />
      <RowGroup>
        {getHeaviestItems(items).map((item) => (
          <WeightRow
            key={item.id}
            title={<ItemName item={item} />}
            subtitle={item.storageLocation}
            grams={getTotalGrams(item)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  location: { gap: spacing.xs },
});
