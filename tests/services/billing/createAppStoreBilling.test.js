import { createAppStoreBilling } from '../../../src/services/billing/createAppStoreBilling';
import {
  createFakeNativeModule,
  expectBillingError,
  MONTHLY_ID,
  NOT_PREMIUM,
  NOW,
  PRODUCT_IDS,
  YEARLY_ID,
} from './billingFixtures';

const FREE_WEEK = { isFreeTrial: true, period: 'P1W', periodCount: 1 };
const YEARLY_PRODUCT = {
  productId: YEARLY_ID,
  displayPrice: '€19.99',
  subscriptionPeriod: 'P1Y',
  isEligibleForIntroOffer: true,
  introductoryOffer: FREE_WEEK,
};
const MONTHLY_PRODUCT = {
  productId: MONTHLY_ID,
  displayPrice: '€2.99',
  subscriptionPeriod: 'P1M',
  isEligibleForIntroOffer: true,
};

const PAID_TRANSACTION = {
  productId: YEARLY_ID,
  isVerified: true,
  isFreeTrial: false,
  expirationDate: '2027-06-01T08:00:00Z',
};
const TRIAL_TRANSACTION = {
  ...PAID_TRANSACTION,
  isFreeTrial: true,
  expirationDate: '2027-01-17T12:00:00Z',
};
const EXPIRED_TRANSACTION = { ...PAID_TRANSACTION, expirationDate: '2027-01-05T08:00:00Z' };
const UNVERIFIED_TRANSACTION = { productId: YEARLY_ID, isVerified: false };

const PAID_ENTITLEMENT = { isPremium: true, isTrial: false, expiresAt: '2027-06-01T08:00:00.000Z' };
const TRIAL_ENTITLEMENT = { isPremium: true, isTrial: true, expiresAt: '2027-01-17T12:00:00.000Z' };

function createBilling({
  products = [MONTHLY_PRODUCT, YEARLY_PRODUCT],
  transactions = [],
  purchaseResult,
} = {}) {
  const nativeModule = createFakeNativeModule({
    canMakePayments: jest.fn(() => true),
    getProducts: jest.fn(async () => products),
    getCurrentEntitlements: jest.fn(async () => transactions),
    purchase: jest.fn(async () => purchaseResult),
    sync: jest.fn(async () => {}),
  });
  return {
    nativeModule,
    billing: createAppStoreBilling({ nativeModule, productIds: PRODUCT_IDS }),
  };
}

function getEntitlementFor(...transactions) {
  return createBilling({ transactions }).billing.getEntitlement();
}

function createNativeError(code) {
  return Object.assign(new Error('The StoreKit call failed.'), { code });
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe('getOffers', () => {
  test('returns the offers in the order of productIds', async () => {
    expect(await createBilling().billing.getOffers()).toEqual([
      { productId: YEARLY_ID, priceText: '€19.99', period: 'year', trialDays: 7 },
      { productId: MONTHLY_ID, priceText: '€2.99', period: 'month', trialDays: null },
    ]);
  });

  test.each([
    ['the user is not eligible', { isEligibleForIntroOffer: false }],
    ['the introductory offer is paid', { introductoryOffer: { ...FREE_WEEK, isFreeTrial: false } }],
  ])('returns no trial when %s', async (_condition, overrides) => {
    const { billing } = createBilling({ products: [{ ...YEARLY_PRODUCT, ...overrides }] });

    expect(await billing.getOffers()).toMatchObject([{ trialDays: null }]);
  });

  test('omits a product that is neither yearly nor monthly', async () => {
    const products = [YEARLY_PRODUCT, { ...MONTHLY_PRODUCT, subscriptionPeriod: 'P3M' }];
    const { billing } = createBilling({ products });

    expect(await billing.getOffers()).toMatchObject([{ productId: YEARLY_ID }]);
  });

  test('rejects as unavailable when the store has no products', async () => {
    await expectBillingError(createBilling({ products: [] }).billing.getOffers(), 'unavailable');
  });

  test('rejects as unavailable when the device forbids payments', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.canMakePayments.mockReturnValue(false);

    await expectBillingError(billing.getOffers(), 'unavailable');
  });

  test('rejects as offline after a network error', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.getProducts.mockRejectedValue(createNativeError('networkError'));

    await expectBillingError(billing.getOffers(), 'offline');
  });
});

describe('getEntitlement', () => {
  test('reports a trial with its end', async () => {
    expect(await getEntitlementFor(TRIAL_TRANSACTION)).toEqual(TRIAL_ENTITLEMENT);
  });

  test('reports a paid subscription with its renewal date', async () => {
    expect(await getEntitlementFor(PAID_TRANSACTION)).toEqual(PAID_ENTITLEMENT);
  });

  test('reports the latest expiry of several subscriptions', async () => {
    expect(await getEntitlementFor(TRIAL_TRANSACTION, PAID_TRANSACTION)).toEqual(PAID_ENTITLEMENT);
  });

  test('reports premium in billing grace, when a current transaction has expired', async () => {
    expect(await getEntitlementFor(EXPIRED_TRANSACTION)).toMatchObject({ isPremium: true });
  });

  test('reports no trial in the billing grace that follows a trial', async () => {
    const transaction = { ...EXPIRED_TRANSACTION, isFreeTrial: true };

    expect(await getEntitlementFor(transaction)).toMatchObject({ isTrial: false });
  });

  test('reports no premium after a lapse', async () => {
    expect(await getEntitlementFor()).toEqual(NOT_PREMIUM);
  });

  test('ignores a product that is not in productIds', async () => {
    const transaction = { ...PAID_TRANSACTION, productId: 'other' };

    expect(await getEntitlementFor(transaction)).toEqual(NOT_PREMIUM);
  });

  test('rejects when the only transaction is unverified', async () => {
    await expectBillingError(getEntitlementFor(UNVERIFIED_TRANSACTION), 'refused');
  });

  test('rejects when the native call fails', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.getCurrentEntitlements.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    await expectBillingError(billing.getEntitlement(), 'refused');
  });

  test('does not call sync, which prompts for sign-in', async () => {
    const { billing, nativeModule } = createBilling();

    await billing.getEntitlement();

    expect(nativeModule.sync).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  test('returns the entitlement of the new transaction', async () => {
    const purchaseResult = { status: 'success', transaction: TRIAL_TRANSACTION };
    const { billing, nativeModule } = createBilling({ purchaseResult });

    expect(await billing.purchase(YEARLY_ID)).toEqual(TRIAL_ENTITLEMENT);
    expect(nativeModule.purchase).toHaveBeenCalledWith(YEARLY_ID);
  });

  test('grants premium for an already owned subscription in billing grace', async () => {
    const purchaseResult = { status: 'success', transaction: EXPIRED_TRANSACTION };
    const { billing } = createBilling({ purchaseResult, transactions: [EXPIRED_TRANSACTION] });

    expect(await billing.purchase(YEARLY_ID)).toMatchObject({ isPremium: true });
  });

  test.each([
    ['a cancelled purchase', 'cancelled', { status: 'userCancelled' }],
    ['a purchase that awaits approval', 'pending', { status: 'pending' }],
    ['an unknown status', 'refused', { status: 'unknown' }],
    ['an expired transaction', 'refused', { status: 'success', transaction: EXPIRED_TRANSACTION }],
    [
      'an unverified transaction',
      'refused',
      { status: 'success', transaction: UNVERIFIED_TRANSACTION },
    ],
  ])('rejects %s as %s', async (_description, expectedCode, purchaseResult) => {
    const { billing } = createBilling({ purchaseResult });

    await expectBillingError(billing.purchase(YEARLY_ID), expectedCode);
  });

  test.each([
    ['userCancelled', 'cancelled'],
    ['networkError', 'offline'],
    ['notAvailableInStorefront', 'unavailable'],
    ['productUnavailable', 'unavailable'],
    ['purchaseNotAllowed', 'unavailable'],
    ['unknown', 'refused'],
  ])('rejects the native error %s as %s', async (nativeCode, expectedCode) => {
    const { billing, nativeModule } = createBilling();
    nativeModule.purchase.mockRejectedValue(createNativeError(nativeCode));

    await expectBillingError(billing.purchase(YEARLY_ID), expectedCode);
  });
});

describe('restore', () => {
  test('returns the subscription that sync downloads', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.sync.mockImplementation(async () => {
      nativeModule.getCurrentEntitlements.mockResolvedValue([PAID_TRANSACTION]);
    });

    expect(await billing.restore()).toEqual(PAID_ENTITLEMENT);
  });

  test('returns null without a subscription', async () => {
    expect(await createBilling().billing.restore()).toBeNull();
  });

  test('rejects as cancelled when the user dismisses the sign-in', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.sync.mockRejectedValue(createNativeError('userCancelled'));

    await expectBillingError(billing.restore(), 'cancelled');
  });
});

test('calls a subscriber for each transaction update until it unsubscribes', () => {
  const { billing, nativeModule } = createBilling();
  const listener = jest.fn();

  const unsubscribe = billing.subscribe(listener);
  nativeModule.emit('onTransactionUpdated', {});
  unsubscribe();
  nativeModule.emit('onTransactionUpdated', {});

  expect(listener).toHaveBeenCalledTimes(1);
});
