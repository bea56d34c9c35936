import { addCalendarMonths } from '../calendarDate';
import { findById, removeById, upsertById } from '../collections';
import { addDistances } from '../distance';

function isNewerReading(entry, { odometerKm, odometerDate }) {
  return odometerKm === null || (entry.date >= odometerDate && entry.odometerKm > odometerKm);
}

function isSourceOfReading(entry, { odometerKm, odometerDate }) {
  return entry?.odometerKm === odometerKm && entry.date === odometerDate;
}

/** A newer entry raises the odometer, and correcting the entry that set it corrects it. */
export function saveServiceEntry(data, entry) {
  const { vehicle } = data;
  const serviceEntries = upsertById(data.serviceEntries, entry);
  const previousEntry = findById(data.serviceEntries, entry.id);
  const setsOdometer =
    entry.odometerKm !== null &&
    (isNewerReading(entry, vehicle) || isSourceOfReading(previousEntry, vehicle));
  if (!setsOdometer) return { ...data, serviceEntries };
  return {
    ...data,
    serviceEntries,
    vehicle: { ...vehicle, odometerKm: entry.odometerKm, odometerDate: entry.date },
  };
}

export function deleteServiceEntry(data, { entryId }) {
  return { ...data, serviceEntries: removeById(data.serviceEntries, entryId) };
}

export function setNextService(data, nextService) {
  return { ...data, nextService };
}

function planFollowingService(nextService, entry, distanceUnit) {
  const { intervalMonths, intervalKm } = nextService;
  if (intervalMonths === null) return null;
  const hasDistance = intervalKm !== null && entry.odometerKm !== null;
  return {
    ...nextService,
    dueDate: addCalendarMonths(entry.date, intervalMonths),
    dueOdometerKm: hasDistance ? addDistances(entry.odometerKm, intervalKm, distanceUnit) : null,
  };
}

/** Logs `entry` and counts the next service from it. Without an interval there is no next one. */
export function completeService(data, { entry, distanceUnit }) {
  const nextService = planFollowingService(data.nextService, entry, distanceUnit);
  return { ...saveServiceEntry(data, entry), nextService };
}
