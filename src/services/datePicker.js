import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

import { toCalendarDate } from '../domain/calendarDate';

// Noon keeps the day stable if the native and the JavaScript time zone rules differ by an hour.
function toPickerDate(calendarDate) {
  return parseISO(`${calendarDate}T12:00`);
}

/** Resolves to the chosen calendar date, or undefined on cancel. */
function openDialog(calendarDate) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(calendarDate),
      onValueChange: (event, date) => resolve(toCalendarDate(date)),
      onDismiss: () => resolve(),
      onError: () => resolve(),
    });
  });
}

function InlineCalendar({ value, onChange, locale, accentColor }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale={locale}
      accentColor={accentColor}
      value={toPickerDate(value)}
      onValueChange={(event, date) => onChange(toCalendarDate(date))}
    />
  );
}

/** Android has a dialog of its own; iOS has a calendar view, which the app shows in a sheet. */
export const datePickerService = Platform.OS === 'android' ? { openDialog } : { InlineCalendar };
