import { addHours } from 'date-fns/addHours';
import { max as getLatestDate } from 'date-fns/max';

import { getActiveLists } from './lists';

const GRACE_HOURS = 3 * 24;

export const FREE_ENTITLEMENT = {
  isPremium: false,
  isTrial: false,
  expiresAt: null,
  lastCheckedAt: null,
  hasUnseenLapse: false,
};

/**
 * A cached entitlement holds until three days after `expiresAt`. A store that confirms premium
 * after that date is retrying a payment, so the three days then count from the confirmation.
 */
export function hasPremium({ isPremium, expiresAt, lastCheckedAt }, now) {
  if (!isPremium) return false;
  return (
    expiresAt === null || now <= addHours(getLatestDate([expiresAt, lastCheckedAt]), GRACE_HOURS)
  );
}

/** Returns whether one more active list needs premium. */
export function isListLimitReached({ lists, settings }) {
  return getActiveLists(lists).length >= settings.freeListLimit;
}

/** Returns whether an export needs premium: everything but a plain PDF of one list does. */
export function isAdvancedExport({ format, includesPhotos, listIds }) {
  return format !== 'pdf' || includesPhotos || listIds.length > 1;
}

/** Returns what keeps reminders off, 'premium' or 'permission', or null if they are on. */
export function getReminderBlocker({ isPremium, notificationsGranted }) {
  if (!isPremium) return 'premium';
  return notificationsGranted ? null : 'permission';
}
