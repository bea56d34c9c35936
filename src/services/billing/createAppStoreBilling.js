import { isFuture } from 'date-fns/isFuture';
import { max } from 'date-fns/max';

import { BillingError } from '../../domain/BillingError';
import { createPremiumEntitlement, NON_PREMIUM_ENTITLEMENT } from './entitlements';
import { createBillingError } from './errors';
import { parseBillingPeriod, parseDurationDays, selectOffers } from './offers';

// Keys are case names of StoreKitError, Product.PurchaseError and Product.PurchaseResult.
const ERROR_CODES_BY_CASE_NAME = {
  userCancelled: 'cancelled',
  pending: 'pending',
  networkError: 'offline',
  notAvailableInStorefront: 'unavailable',
  productUnavailable: 'unavailable',
  purchaseNotAllowed: 'unavailable',
};

function getErrorCode(caseName) {
  return ERROR_CODES_BY_CASE_NAME[caseName] ?? 'refused';
}

function rethrowAsBillingError(nativeError) {
  throw new BillingError(getErrorCode(nativeError.code), { cause: nativeError });
}

function getTrialDays({ isEligibleForIntroOffer, introductoryOffer }) {
  if (!isEligibleForIntroOffer || !introductoryOffer?.isFreeTrial) return null;
  return parseDurationDays(introductoryOffer.period) * introductoryOffer.periodCount;
}

function createOffer(product) {
  return {
    productId: product.productId,
    priceText: product.displayPrice,
    period: parseBillingPeriod(product.subscriptionPeriod),
    trialDays: getTrialDays(product),
  };
}

function isRunningTrial(transaction) {
  return transaction.isFreeTrial && isFuture(transaction.expirationDate);
}

/** A current transaction grants premium even after its `expirationDate`: that is billing grace. */
function createEntitlement(currentTransactions) {
  if (currentTransactions.length === 0) return NON_PREMIUM_ENTITLEMENT;
  const verifiedTransactions = currentTransactions.filter(({ isVerified }) => isVerified);
  if (verifiedTransactions.length === 0) {
    throw createBillingError('refused', 'No current transaction passed StoreKit verification.');
  }
  return createPremiumEntitlement({
    isTrial: verifiedTransactions.every(isRunningTrial),
    expiryDate: max(verifiedTransactions.map(({ expirationDate }) => expirationDate)),
  });
}

/** Implements the BillingService calls on the StoreKit 2 responses of `nativeModule`. */
export function createAppStoreBilling({ nativeModule, productIds }) {
  async function getOffers() {
    if (!nativeModule.canMakePayments()) {
      throw createBillingError('unavailable', 'AppStore.canMakePayments is false.');
    }
    const products = await nativeModule.getProducts(productIds).catch(rethrowAsBillingError);
    return selectOffers(products.map(createOffer), productIds);
  }

  async function getEntitlement() {
    const transactions = await nativeModule.getCurrentEntitlements().catch(rethrowAsBillingError);
    return createEntitlement(
      transactions.filter(({ productId }) => productIds.includes(productId)),
    );
  }

  async function purchase(productId) {
    const result = await nativeModule.purchase(productId).catch(rethrowAsBillingError);
    const { status, transaction } = result;
    if (status !== 'success') {
      throw createBillingError(getErrorCode(status), `The purchase has status ${status}.`);
    }
    if (transaction.isVerified && isFuture(transaction.expirationDate)) {
      return createEntitlement([transaction]);
    }
    // A success can carry an earlier, expired transaction. Only currentEntitlements tells whether
    // that one is in billing grace.
    const entitlement = await getEntitlement();
    if (entitlement.isPremium) return entitlement;
    throw createBillingError(
      'refused',
      `The transaction of ${productId} is expired or unverified.`,
    );
  }

  async function restore() {
    await nativeModule.sync().catch(rethrowAsBillingError);
    const entitlement = await getEntitlement();
    return entitlement.isPremium ? entitlement : null;
  }

  function subscribe(listener) {
    const subscription = nativeModule.addListener('onTransactionUpdated', () => listener());
    return () => subscription.remove();
  }

  return { getOffers, purchase, restore, getEntitlement, subscribe };
}
