import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../domain/calendarDate';
import { getReminderDates } from '../../domain/reminders';
import { useFormatter, useSelector, useToday } from '../../hooks/useAppStore';
import { selectReminderBlocker } from '../../store/selectors';
import Field from '../form/Field';
import LeadDayChips from './LeadDayChips';

/** Edits `reminderLeadDays` and says when the date in the field `dateName` will be reminded of. */
export default function ReminderField({ dateName }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const blocker = useSelector(selectReminderBlocker);
  const expiryDate = useWatch({ name: dateName });
  const { value: reminderLeadDays, onChange } = useController({ name: 'reminderLeadDays' }).field;

  function describeSchedule() {
    if (blocker) return t(`reminders.blockedBy.${blocker}`);
    if (!expiryDate) return null;
    const dates = getReminderDates({ expiryDate, reminderLeadDays }, new Date());
    if (dates.length === 0) return t('reminders.allPast');
    const dateTexts = dates.map((date) => formatter.formatShortDate(toCalendarDate(date), today));
    return t('reminders.schedule', { dates: dateTexts.join(', ') });
  }

  return (
    <Field label={t('reminders.leadLabel')} hint={describeSchedule()}>
      <LeadDayChips leadDays={reminderLeadDays} onChange={onChange} />
    </Field>
  );
}
