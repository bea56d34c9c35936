import { BillingError } from '../domain/BillingError';
import { FREE_ENTITLEMENT } from '../domain/premium';
import { entitlementSchema } from '../domain/records';
import { ignoreError, waitWithTimeout } from '../domain/promises';

// The key has no generation prefix, so neither a restore nor "Delete all data" touches it.
const ENTITLEMENT_KEY = 'entitlement';
const CHECK_TIMEOUT_MS = 8000;

export async function loadCachedEntitlement(store) {
  try {
    const json = await store.services.storage.getItem(ENTITLEMENT_KEY);
    store.setState({ entitlement: entitlementSchema.parse(JSON.parse(json)) });
  } catch {
    // Without a readable cache the free tier applies until the store answers.
  }
}

function saveEntitlement(store, entitlement) {
  store.setState({ entitlement });
  return store.services.storage
    .setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement))
    .catch(ignoreError);
}

function cacheEntitlement(store, { isPremium, isTrial, expiresAt }) {
  const previous = store.getState().entitlement;
  const hasUnseenLapse = !isPremium && (previous.isPremium || previous.hasUnseenLapse);
  const lastCheckedAt = new Date().toISOString();
  return saveEntitlement(store, { isPremium, isTrial, expiresAt, lastCheckedAt, hasUnseenLapse });
}

export function acknowledgeLapse(store) {
  return saveEntitlement(store, { ...store.getState().entitlement, hasUnseenLapse: false });
}

/** Replaces the cached entitlement with the store's answer. A slow or failed check keeps it. */
export async function checkEntitlement(store) {
  const { entitlement: previousEntitlement } = store.getState();
  const request = store.services.billing.getEntitlement();
  const entitlement = await waitWithTimeout(request, CHECK_TIMEOUT_MS).catch(ignoreError);
  // A purchase that finished during the check is newer than this answer.
  const isCurrent = store.getState().entitlement === previousEntitlement;
  if (entitlement && isCurrent) await cacheEntitlement(store, entitlement);
  store.setState({ isEntitlementChecked: true });
}

export function loadOffers(store) {
  return waitWithTimeout(store.services.billing.getOffers(), CHECK_TIMEOUT_MS);
}

/** Resolves to 'active', 'inactive' or the code of a `BillingError`. There is no timeout. */
async function requestEntitlement(store, sendRequest) {
  try {
    const entitlement = (await sendRequest()) ?? FREE_ENTITLEMENT;
    await cacheEntitlement(store, entitlement);
    return entitlement.isPremium ? 'active' : 'inactive';
  } catch (error) {
    return error instanceof BillingError ? error.code : 'refused';
  }
}

export function purchasePremium(store, productId) {
  return requestEntitlement(store, () => store.services.billing.purchase(productId));
}

export function restorePremium(store) {
  return requestEntitlement(store, () => store.services.billing.restore());
}
