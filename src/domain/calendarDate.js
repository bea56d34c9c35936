import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date) {
  return formatISO(date, { representation: 'date' });
}

/** Returns the calendar days from `today` to `calendarDate`; negative for a past date. */
export function countDaysUntil(calendarDate, today) {
  return differenceInCalendarDays(parseISO(calendarDate), today);
}

export function addCalendarMonths(calendarDate, monthCount) {
  return toCalendarDate(addMonths(parseISO(calendarDate), monthCount));
}
