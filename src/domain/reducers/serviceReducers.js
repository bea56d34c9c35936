import { addCalendarMonths } from '../calendarDate';
import { findById, removeById, sortBy, upsertById } from '../collections';
import { addDistances } from '../distance';
import { isSourceOfReading } from '../serviceLog';

const MILE_ROUNDING_KM = 1;

function isNewerReading(entry, { odometerKm, odometerDate }) {
  if (entry.odometerKm === null) return false;
  return odometerKm === null || (entry.date >= odometerDate && entry.odometerKm > odometerKm);
}

function setReading(vehicle, entry) {
  return { ...vehicle, odometerKm: entry?.odometerKm ?? null, odometerDate: entry?.date ?? null };
}

/** If the odometer came from the deleted entry, it falls back to the newest remaining reading. */
export function deleteServiceEntry(data, { entryId }) {
  const serviceEntries = removeById(data.serviceEntries, entryId);
  if (!isSourceOfReading(findById(data.serviceEntries, entryId), data.vehicle))
    return { ...data, serviceEntries };
  const readings = serviceEntries.filter((entry) => entry.odometerKm !== null);
  const newestEntry = sortBy(readings, (entry) => entry.date).at(-1);
  return { ...data, serviceEntries, vehicle: setReading(data.vehicle, newestEntry) };
}

/** Moves a due distance that was counted from `previousEntry` along with its corrected reading. */
function correctDueDistance(nextService, previousEntry, { odometerKm }) {
  if (!nextService?.intervalKm || !previousEntry?.odometerKm || odometerKm === null)
    return nextService;
  const countedFromKm = nextService.dueOdometerKm - nextService.intervalKm;
  if (Math.abs(countedFromKm - previousEntry.odometerKm) > MILE_ROUNDING_KM) return nextService;
  return {
    ...nextService,
    dueOdometerKm: nextService.dueOdometerKm + odometerKm - previousEntry.odometerKm,
  };
}

/** A newer entry raises the odometer, and correcting the entry that set it corrects it. */
export function saveServiceEntry(data, entry) {
  const { vehicle } = deleteServiceEntry(data, { entryId: entry.id });
  return {
    ...data,
    serviceEntries: upsertById(data.serviceEntries, entry),
    vehicle: isNewerReading(entry, vehicle) ? setReading(vehicle, entry) : vehicle,
    nextService: correctDueDistance(
      data.nextService,
      findById(data.serviceEntries, entry.id),
      entry,
    ),
  };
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
