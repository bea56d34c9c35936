import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { sumBy } from './collections';

const BACKUP_INTERVAL_DAYS = 90;
const MIN_ITEM_COUNT = 20;

export function countAllItems({ itemsByListId }) {
  return sumBy(Object.values(itemsByListId), (items) => items.length);
}

/** Returns whether there is data worth keeping and no backup for 90 days, counted from setup. */
export function isBackupDue(data, today) {
  const { documents, serviceEntries, settings, vehicle } = data;
  const hasData =
    documents.length + serviceEntries.length > 0 || countAllItems(data) >= MIN_ITEM_COUNT;
  const startDate = parseISO(settings.lastBackupAt ?? vehicle.createdAt);
  return hasData && differenceInCalendarDays(today, startDate) >= BACKUP_INTERVAL_DAYS;
}
