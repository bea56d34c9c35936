import { millisecondsInDay } from 'date-fns/constants';

import { ignoreError } from '../../domain/promises';

// A Play purchase does not report its offer, so the app records which purchase began with a trial.
// The record never decides access: after a storage failure, a trial reads as a paid subscription.
const STORAGE_KEY = 'playTrialRecord';

export async function saveTrialRecord(storage, { purchaseToken }, trialDays) {
  const json = JSON.stringify({ purchaseToken, trialDays });
  await storage.setItem(STORAGE_KEY, json).catch(ignoreError);
}

async function loadTrialRecord(storage) {
  try {
    return JSON.parse(await storage.getItem(STORAGE_KEY));
  } catch {
    return null;
  }
}

/** Returns the end of the trial that was recorded for `purchase`, or null if there is none. */
export async function loadTrialEndDate(storage, purchase) {
  const record = await loadTrialRecord(storage);
  if (record?.purchaseToken !== purchase.purchaseToken) return null;
  return new Date(purchase.purchaseTime + record.trialDays * millisecondsInDay);
}
