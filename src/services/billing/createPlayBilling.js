import { addDays } from 'date-fns/addDays';
import { isFuture } from 'date-fns/isFuture';

import { createPlayClient } from './createPlayClient';
import { createPremiumEntitlement, NON_PREMIUM_ENTITLEMENT } from './entitlements';
import { createBillingError } from './errors';
import { selectPlayOffers } from './playOffers';
import { loadTrialEndDate, saveTrialRecord } from './playTrialRecord';

// Values of Purchase.PurchaseState.
const PURCHASED = 1;
const PENDING = 2;

const MAX_DAYS_BY_PERIOD = { month: 31, year: 366 };

function isActive(purchase) {
  return purchase.purchaseState === PURCHASED && !purchase.isSuspended;
}

function isPending(purchase) {
  return purchase.purchaseState === PENDING;
}

/** Implements the BillingService calls on the BillingClient responses of `nativeModule`. */
export function createPlayBilling({ nativeModule, productIds, storage }) {
  const client = createPlayClient(nativeModule);

  async function queryOffers(queriedProductIds) {
    return selectPlayOffers(await client.queryProductDetails(queriedProductIds), queriedProductIds);
  }

  async function queryBillingPeriod(purchase) {
    try {
      const [offer] = await queryOffers(purchase.products);
      return offer.period;
    } catch {
      // The product details are missing offline and once a product is off sale. The subscription
      // is active all the same, and the longest period keeps expiresAt an upper bound.
      return 'year';
    }
  }

  /** Play reports no expiry, so outside a trial `expiresAt` is the latest possible one. */
  async function createEntitlement(purchase) {
    const trialEndDate = await loadTrialEndDate(storage, purchase);
    if (trialEndDate && isFuture(trialEndDate)) {
      return createPremiumEntitlement({ isTrial: true, expiryDate: trialEndDate });
    }
    const period = await queryBillingPeriod(purchase);
    const expiryDate = addDays(new Date(), MAX_DAYS_BY_PERIOD[period]);
    return createPremiumEntitlement({ isTrial: false, expiryDate });
  }

  // Play refunds a purchase that is not acknowledged within 3 days. A failed acknowledgement does
  // not withhold access, and the next check repeats it.
  async function acknowledgePurchases(purchases) {
    await Promise.allSettled(
      purchases
        .filter((purchase) => !purchase.isAcknowledged)
        .map((purchase) => client.acknowledgePurchase(purchase.purchaseToken)),
    );
  }

  /** Acknowledges the active premium purchases. Returns an active one, or else a pending one. */
  async function processPurchases(purchases) {
    const premiumPurchases = purchases.filter(({ products }) =>
      products.some((productId) => productIds.includes(productId)),
    );
    const activePurchases = premiumPurchases.filter(isActive);
    await acknowledgePurchases(activePurchases);
    return activePurchases[0] ?? premiumPurchases.find(isPending);
  }

  async function findExistingPurchase() {
    return processPurchases(await client.queryPurchases());
  }

  async function createPurchase(productId) {
    const [offer] = await queryOffers([productId]);
    const { purchases, isAlreadyOwned } = await client.runPurchaseFlow(offer);
    // Saved before the acknowledgement: the check on return to the foreground reads the record.
    if (offer.trialDays && !isAlreadyOwned && purchases.length > 0) {
      await saveTrialRecord(storage, purchases[0], offer.trialDays);
    }
    return processPurchases(purchases);
  }

  async function getOffers() {
    const offers = await queryOffers(productIds);
    return offers.map(({ offerToken, ...offer }) => offer);
  }

  async function purchaseProduct(productId) {
    // Play treats the products as unrelated and would sell a second subscription beside the first.
    const purchase = (await findExistingPurchase()) ?? (await createPurchase(productId));
    if (!purchase) throw createBillingError('refused', `No active purchase of ${productId}.`);
    if (isPending(purchase)) throw createBillingError('pending', 'purchaseState is PENDING.');
    return createEntitlement(purchase);
  }

  async function restore() {
    const purchase = await findExistingPurchase();
    return purchase && isActive(purchase) ? createEntitlement(purchase) : null;
  }

  async function getEntitlement() {
    return (await restore()) ?? NON_PREMIUM_ENTITLEMENT;
  }

  return {
    getOffers,
    purchase: purchaseProduct,
    restore,
    getEntitlement,
    subscribe: client.subscribe,
  };
}
