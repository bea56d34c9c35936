import { toCalendarDate } from './calendarDate';
import { sortBy } from './collections';

function getEndDate({ departureDate, returnDate }) {
  return returnDate ?? departureDate;
}

/** Returns whether `list` has a trip that lies ahead or is under way. */
export function isTripCurrent(list, today) {
  const hasTrip = !list.archived && list.type === 'packing' && list.departureDate !== null;
  return hasTrip && getEndDate(list) >= toCalendarDate(today);
}

/** Returns the lists with a current trip, nearest departure first. */
export function getCurrentTrips(lists, today) {
  return sortBy(
    lists.filter((list) => isTripCurrent(list, today)),
    (list) => list.departureDate,
  );
}

/** Returns the deadlines that fall due before the trip of `list` ends. */
export function getTripConflicts(list, deadlines, today) {
  if (!isTripCurrent(list, today)) return [];
  return deadlines.filter((deadline) => deadline.expiryDate < getEndDate(list));
}
