import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { toCalendarDate } from '../../src/domain/calendarDate';

/** 12 May 2027, 10:00 local time. */
export const NOW = new Date(2027, 4, 12, 10);

/** Long enough for the save and the widget update that follow a change. */
export const SETTLE_MS = 1100;

export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
  });
}

export function getDateFromToday(dayOffset) {
  return toCalendarDate(addDays(NOW, dayOffset));
}

/** Returns 09:00 on the day `dayOffset` days from today. */
export function getReminderTime(dayOffset) {
  return set(addDays(NOW, dayOffset), { hours: 9 });
}
