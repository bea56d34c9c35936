import { useTranslation } from 'react-i18next';

import Typography from '../../components/Typography';
import { isTripCurrent } from '../../domain/trips';
import { useToday } from '../../hooks/useAppStore';
import { describeDeparture } from '../../i18n/phrases';

export default function TripCountdown({ list }) {
  const { t } = useTranslation();
  const today = useToday();
  if (!isTripCurrent(list, today)) return null;
  return (
    <Typography variant="captionStrong" color="success">
      {describeDeparture(list, today, t)}
    </Typography>
  );
}
