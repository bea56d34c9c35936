import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../components/Caption';
import Card from '../../components/Card';
import Typography from '../../components/Typography';
import { DIMENSION_FIELDS } from '../../domain/dimensions';
import { useFormatter, useSelector } from '../../hooks/useAppStore';
import { spacing } from '../../theme/tokens';

/** The plate and dimensions that are known, for low bridges and ferry desks. */
export default function VehicleFacts() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const vehicle = useSelector((state) => state.data.vehicle);
  const fields = [...DIMENSION_FIELDS, 'plate'].filter((field) => vehicle[field]);
  if (fields.length === 0) return null;
  return (
    <Card style={styles.card}>
      {fields.map((field) => (
        <View key={field} accessible style={styles.fact}>
          <Caption>{t(`vehicle.fields.${field}`)}</Caption>
          <Typography variant="headline">
            {field === 'plate' ? vehicle.plate : formatter.formatDimension(vehicle[field])}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  fact: { flexGrow: 1, maxWidth: '100%' },
});
