import { useTranslation } from 'react-i18next';

import { getTripConflicts } from '../../domain/trips';
import { useFormatter, useToday } from '../../hooks/useAppStore';
import { useDeadlines } from '../../hooks/useDeadlines';
import { useTabNavigation } from '../../hooks/useTabNavigation';
import { joinDetails } from '../../i18n/phrases';
import Notice from '../Notice';

/** Warns about each deadline that falls due before the trip of `list` ends. */
export default function TripConflictNotice({ list, showsListName }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const openTab = useTabNavigation();
  const conflicts = getTripConflicts(list, useDeadlines(), today);
  if (conflicts.length === 0) return null;

  const descriptions = conflicts.map(
    ({ title, expiryDate }) => `${title} (${formatter.formatShortDate(expiryDate, today)})`,
  );
  const isServiceOnly = conflicts.every((deadline) => deadline.type === 'service');
  return (
    <Notice
      tone="warning"
      title={t('trip.conflictTitle')}
      message={joinDetails([showsListName && list.name, ...descriptions])}
      onPress={() => openTab(isServiceOnly ? 'Service' : 'Documents', { filter: 'all' })}
    />
  );
}
