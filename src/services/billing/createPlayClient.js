import { BillingError } from '../../domain/BillingError';
import { createBillingError } from './errors';

const PURCHASES_UPDATED_EVENT = 'onPurchasesUpdated';

// Values of BillingClient.BillingResponseCode.
const FEATURE_NOT_SUPPORTED = -2;
const SERVICE_DISCONNECTED = -1;
const OK = 0;
const USER_CANCELED = 1;
const SERVICE_UNAVAILABLE = 2;
const BILLING_UNAVAILABLE = 3;
const ITEM_UNAVAILABLE = 4;
const ITEM_ALREADY_OWNED = 7;
const NETWORK_ERROR = 12;

const ERROR_CODES = {
  [USER_CANCELED]: 'cancelled',
  [FEATURE_NOT_SUPPORTED]: 'unavailable',
  [BILLING_UNAVAILABLE]: 'unavailable',
  [ITEM_UNAVAILABLE]: 'unavailable',
  [SERVICE_DISCONNECTED]: 'offline',
  [SERVICE_UNAVAILABLE]: 'offline',
  [NETWORK_ERROR]: 'offline',
};

// In a purchase flow, Play reports a declined payment as BILLING_UNAVAILABLE.
const PURCHASE_FLOW_ERROR_CODES = { ...ERROR_CODES, [BILLING_UNAVAILABLE]: 'refused' };

function assertResponseOk({ responseCode, debugMessage }, errorCodes) {
  if (responseCode === OK) return;
  const reason = `BillingClient returned responseCode ${responseCode}: ${debugMessage}`;
  throw createBillingError(errorCodes[responseCode] ?? 'refused', reason);
}

function rethrowAsRefused(nativeError) {
  throw new BillingError('refused', { cause: nativeError });
}

async function awaitOkResponse(responsePromise) {
  const response = await responsePromise.catch(rethrowAsRefused);
  assertResponseOk(response, ERROR_CODES);
  return response;
}

/** Turns the response codes and events of `nativeModule` into results and BillingErrors. */
export function createPlayClient(nativeModule) {
  let isPurchaseFlowOpen = false;

  async function queryProductDetails(productIds) {
    const response = await awaitOkResponse(nativeModule.queryProductDetails(productIds));
    return response.productDetailsList;
  }

  async function queryPurchases() {
    const response = await awaitOkResponse(nativeModule.queryPurchases());
    return response.purchases;
  }

  async function acknowledgePurchase(purchaseToken) {
    await awaitOkResponse(nativeModule.acknowledgePurchase(purchaseToken));
  }

  // launchBillingFlow only reports whether the flow opened. Its outcome arrives as an event.
  async function awaitPurchaseFlowResponse({ productId, offerToken }) {
    if (isPurchaseFlowOpen) throw new Error('Another purchase flow is open.');
    isPurchaseFlowOpen = true;
    let subscription;
    const eventPromise = new Promise((resolve) => {
      subscription = nativeModule.addListener(PURCHASES_UPDATED_EVENT, resolve);
    });
    try {
      const launchResponse = await nativeModule.launchBillingFlow(productId, offerToken);
      return launchResponse.responseCode === OK ? await eventPromise : launchResponse;
    } finally {
      isPurchaseFlowOpen = false;
      subscription.remove();
    }
  }

  /** Returns the new purchases, or the existing ones if the user already owns the product. */
  async function runPurchaseFlow(offer) {
    const response = await awaitPurchaseFlowResponse(offer).catch(rethrowAsRefused);
    if (response.responseCode === ITEM_ALREADY_OWNED) {
      return { purchases: await queryPurchases(), isAlreadyOwned: true };
    }
    assertResponseOk(response, PURCHASE_FLOW_ERROR_CODES);
    return { purchases: response.purchases, isAlreadyOwned: false };
  }

  function subscribe(listener) {
    const subscription = nativeModule.addListener(PURCHASES_UPDATED_EVENT, ({ responseCode }) => {
      if (responseCode === OK && !isPurchaseFlowOpen) listener();
    });
    return () => subscription.remove();
  }

  return { queryProductDetails, queryPurchases, acknowledgePurchase, runPurchaseFlow, subscribe };
}
