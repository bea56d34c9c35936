import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sortBy, toggleValue } from '../../domain/collections';
import { LEAD_DAY_OPTIONS } from '../../domain/reminders';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import ChipGroup from '../ChipGroup';

export default function LeadDayChips({ leadDays, onChange }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const options = LEAD_DAY_OPTIONS.map((count) => ({
    value: count,
    label: t('time.days', { count }),
  }));
  return (
    <ChipGroup
      options={options}
      value={leadDays}
      chipStyle={isNarrow && styles.halfWidth}
      onSelect={(count) => onChange(sortBy(toggleValue(leadDays, count), Number))}
    />
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexBasis: '40%' },
});
