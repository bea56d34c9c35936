import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../domain/calendarDate';
import { useFormatter, useServices, useToday } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import CalendarSheet from './CalendarSheet';
import Field from './Field';
import SelectBox from './SelectBox';

/** Edits the calendar date `name`. While it is null, the picker opens on `initialDate` or today. */
export default function DateField({ name, label, initialDate, isOptional }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { datePicker } = useServices();
  const { openOverlay } = useOverlays();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name });

  async function pickDate() {
    const startDate = value ?? initialDate ?? toCalendarDate(today);
    const date = datePicker.openDialog
      ? await datePicker.openDialog(startDate)
      : await openOverlay(CalendarSheet, { title: label, initialDate: startDate });
    if (date) onChange(date);
  }

  const clearAction = {
    label: t('form.clear'),
    'aria-label': `${t('form.clear')}: ${label}`,
    onPress: () => onChange(null),
  };

  return (
    <Field label={label} action={isOptional && value && clearAction} error={error?.message}>
      <SelectBox
        label={label}
        text={value && formatter.formatDate(value)}
        placeholder={isOptional ? t('form.optional') : t('form.chooseDate')}
        icon="calendar-outline"
        iconColor="primary"
        hasError={Boolean(error)}
        onPress={pickDate}
      />
    </Field>
  );
}
