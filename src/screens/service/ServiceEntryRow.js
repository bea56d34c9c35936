import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';

import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useFormatter } from '../../hooks/useAppStore';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { joinDetails } from '../../i18n/phrases';

export default function ServiceEntryRow({ entry }) {
  const { id, date, description, odometerKm, costMinorUnits, currency } = entry;
  const formatter = useFormatter();
  const unit = useDistanceUnit();
  const navigation = useNavigation();
  // The section heading gives the year.
  const dateText = formatter.formatShortDate(date, parseISO(date));
  return (
    <Row
      title={description}
      subtitle={joinDetails([
        dateText,
        odometerKm !== null && formatter.formatDistance(odometerKm, unit),
      ])}
      onPress={() => navigation.navigate('ServiceEntryEditor', { entryId: id })}
    >
      {costMinorUnits !== null && (
        <Typography variant="bodyStrong">
          {formatter.formatMoney(costMinorUnits, currency)}
        </Typography>
      )}
    </Row>
  );
}
