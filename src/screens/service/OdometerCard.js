import { useTranslation } from 'react-i18next';

import TextPromptSheet from '../../components/overlay/TextPromptSheet';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Typography from '../../components/Typography';
import { toCalendarDate } from '../../domain/calendarDate';
import { createDistanceSchema, requireValue } from '../../forms/fieldSchemas';
import { useActions, useFormatter, useSelector, useToday } from '../../hooks/useAppStore';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useOverlays } from '../../hooks/useOverlays';

export default function OdometerCard() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const unit = useDistanceUnit();
  const { updateVehicle } = useActions();
  const { openOverlay } = useOverlays();
  const { odometerKm, odometerDate } = useSelector((state) => state.data.vehicle);
  const hasReading = odometerKm !== null;

  function editReading() {
    openOverlay(TextPromptSheet, {
      title: t('service.odometer'),
      schema: requireValue(t, createDistanceSchema(t, unit)),
      fieldProps: {
        label: t('service.readingToday'),
        placeholder: formatter.formatInputDistance(odometerKm, unit),
        inputMode: 'numeric',
        suffix: unit,
      },
      onSave: (kilometers) =>
        updateVehicle({ odometerKm: kilometers, odometerDate: toCalendarDate(today) }),
    });
  }

  return (
    <RowGroup>
      <Row
        icon="speedometer"
        title={hasReading ? formatter.formatDistance(odometerKm, unit) : t('service.odometer')}
        subtitle={
          hasReading
            ? t('service.odometerOn', { date: formatter.formatShortDate(odometerDate, today) })
            : t('service.noReading')
        }
        detail={
          <Typography variant="label" color="primary">
            {t('service.update')}
          </Typography>
        }
        onPress={editReading}
      />
    </RowGroup>
  );
}
