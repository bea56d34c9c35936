import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

import { createPlayBilling } from '../../../src/services/billing/createPlayBilling';
import { createFakeNativeModule, MONTHLY_ID, NOW, PRODUCT_IDS, YEARLY_ID } from './billingFixtures';

const RESPONSE_CODES = {
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  DEVELOPER_ERROR: 5,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
};

export function buildResponse(codeName, properties) {
  return { responseCode: RESPONSE_CODES[codeName], debugMessage: '', ...properties };
}

export function buildPhase(billingPeriod, euros, billingCycleCount) {
  const priceAmountMicros = euros * 1_000_000;
  return { formattedPrice: `€${euros}`, priceAmountMicros, billingPeriod, billingCycleCount };
}

/** Returns the yearly product with its base plan and an offer that starts with `firstPhase`. */
export function buildYearlyProduct(firstPhase) {
  const recurringPhase = buildPhase('P1Y', 20, 0);
  return {
    productId: YEARLY_ID,
    subscriptionOfferDetails: [
      { offerToken: 'yearly-base-plan', pricingPhases: [recurringPhase] },
      { offerToken: 'yearly-offer', pricingPhases: [firstPhase, recurringPhase] },
    ],
  };
}

const MONTHLY_PRODUCT = {
  productId: MONTHLY_ID,
  subscriptionOfferDetails: [
    { offerToken: 'monthly-base-plan', pricingPhases: [buildPhase('P1M', 3, 0)] },
  ],
};
const PRODUCTS = [MONTHLY_PRODUCT, buildYearlyProduct(buildPhase('P1W', 0, 1))];

export const NEW_PURCHASE = {
  products: [YEARLY_ID],
  purchaseToken: 'purchase-token',
  purchaseState: 1,
  purchaseTime: NOW.getTime(),
  isAcknowledged: false,
  isSuspended: false,
};
export const PAID_PURCHASE = { ...NEW_PURCHASE, isAcknowledged: true };
export const MONTHLY_PURCHASE = { ...PAID_PURCHASE, products: [MONTHLY_ID] };
export const PENDING_PURCHASE = { ...NEW_PURCHASE, purchaseState: 2 };
export const SUSPENDED_PURCHASE = { ...PAID_PURCHASE, isSuspended: true };

/** The fake module answers launchBillingFlow with OK and then emits `flowResponse`. */
export function createBilling({
  products = PRODUCTS,
  purchases = [],
  flowResponse = buildResponse('OK', { purchases: [NEW_PURCHASE] }),
} = {}) {
  const nativeModule = createFakeNativeModule({
    queryProductDetails: jest.fn(async (productIds) =>
      buildResponse('OK', {
        productDetailsList: products.filter(({ productId }) => productIds.includes(productId)),
      }),
    ),
    queryPurchases: jest.fn(async () => buildResponse('OK', { purchases })),
    acknowledgePurchase: jest.fn(async () => buildResponse('OK')),
    launchBillingFlow: jest.fn(async () => {
      setImmediate(() => nativeModule.emit('onPurchasesUpdated', flowResponse));
      return buildResponse('OK');
    }),
  });
  const storage = AsyncStorage;
  const billing = createPlayBilling({ nativeModule, productIds: PRODUCT_IDS, storage });
  return { billing, nativeModule, storage };
}

export async function resetClockAndStorage() {
  jest.useFakeTimers({ now: NOW, doNotFake: ['setImmediate'] });
  await AsyncStorage.clear();
}
