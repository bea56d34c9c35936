import { useTranslation } from 'react-i18next';

import { sortBy, toggleValue } from '../../domain/collections';
import { LEAD_DAY_OPTIONS } from '../../domain/reminders';
import ChipGroup from '../ChipGroup';

export default function LeadDayChips({ leadDays, onChange }) {
  const { t } = useTranslation();
  const options = LEAD_DAY_OPTIONS.map((count) => ({
    value: count,
    label: t('time.days', { count }),
  }));
  return (
    <ChipGroup
      options={options}
      value={leadDays}
      onSelect={(count) => onChange(sortBy(toggleValue(leadDays, count), Number))}
    />
  );
}
