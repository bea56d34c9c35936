import { expectBillingError, MONTHLY_ID, NOT_PREMIUM, YEARLY_ID } from './billingFixtures';
import {
  buildPhase,
  buildResponse,
  buildYearlyProduct,
  createBilling,
  MONTHLY_PURCHASE,
  NEW_PURCHASE,
  PAID_PURCHASE,
  PENDING_PURCHASE,
  resetClockAndStorage,
  SUSPENDED_PURCHASE,
} from './playFixtures';

const TRIAL_ENTITLEMENT = { isPremium: true, isTrial: true, expiresAt: '2027-01-17T12:00:00.000Z' };
const YEARLY_ENTITLEMENT = {
  isPremium: true,
  isTrial: false,
  expiresAt: '2028-01-11T12:00:00.000Z',
};
const MONTHLY_ENTITLEMENT = { ...YEARLY_ENTITLEMENT, expiresAt: '2027-02-10T12:00:00.000Z' };

function getEntitlementFor(...purchases) {
  return createBilling({ purchases }).billing.getEntitlement();
}

function getOffersFor(...products) {
  return createBilling({ products }).billing.getOffers();
}

beforeEach(resetClockAndStorage);

describe('getOffers', () => {
  test('returns the recurring prices in the order of productIds', async () => {
    expect(await createBilling().billing.getOffers()).toEqual([
      { productId: YEARLY_ID, priceText: '€20', period: 'year', trialDays: 7 },
      { productId: MONTHLY_ID, priceText: '€3', period: 'month', trialDays: null },
    ]);
  });

  test.each([
    ['P7D', 1, 7],
    ['P1W', 1, 7],
    ['P1W3D', 1, 10],
    ['P1W', 2, 14],
  ])('reads a free phase of %s and %i cycles as %i days', async (period, cycleCount, trialDays) => {
    const product = buildYearlyProduct(buildPhase(period, 0, cycleCount));

    expect(await getOffersFor(product)).toMatchObject([{ trialDays }]);
  });

  test('does not report a discounted phase as a trial', async () => {
    const product = buildYearlyProduct(buildPhase('P1M', 1, 1));

    expect(await getOffersFor(product)).toMatchObject([{ priceText: '€20', trialDays: null }]);
  });

  test('rejects as unavailable when the store has no products', async () => {
    await expectBillingError(getOffersFor(), 'unavailable');
  });

  test('rejects as offline after a network error', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.queryProductDetails.mockResolvedValue(buildResponse('NETWORK_ERROR'));

    await expectBillingError(billing.getOffers(), 'offline');
  });
});

describe('getEntitlement', () => {
  test('sets expiresAt of a yearly subscription 366 days ahead', async () => {
    expect(await getEntitlementFor(PAID_PURCHASE)).toEqual(YEARLY_ENTITLEMENT);
  });

  test('sets expiresAt of a monthly subscription 31 days ahead', async () => {
    expect(await getEntitlementFor(MONTHLY_PURCHASE)).toEqual(MONTHLY_ENTITLEMENT);
  });

  test('assumes the longest period when the product details are unreachable', async () => {
    const { billing, nativeModule } = createBilling({ purchases: [MONTHLY_PURCHASE] });
    nativeModule.queryProductDetails.mockResolvedValue(buildResponse('NETWORK_ERROR'));

    expect(await billing.getEntitlement()).toEqual(YEARLY_ENTITLEMENT);
  });

  test('reports premium in billing grace, when Play lists a purchase past its period', async () => {
    const purchase = { ...MONTHLY_PURCHASE, purchaseTime: Date.parse('2026-12-05T12:00:00Z') };

    expect(await getEntitlementFor(purchase)).toEqual(MONTHLY_ENTITLEMENT);
  });

  test.each([
    ['a lapsed subscription', []],
    ['a pending purchase', [PENDING_PURCHASE]],
    ['a suspended subscription', [SUSPENDED_PURCHASE]],
    ['a product that is not in productIds', [{ ...PAID_PURCHASE, products: ['other'] }]],
  ])('reports no premium for %s', async (_description, purchases) => {
    expect(await getEntitlementFor(...purchases)).toEqual(NOT_PREMIUM);
  });

  test('finds the active purchase among inactive ones', async () => {
    const purchases = [PENDING_PURCHASE, SUSPENDED_PURCHASE, MONTHLY_PURCHASE];

    expect(await getEntitlementFor(...purchases)).toEqual(MONTHLY_ENTITLEMENT);
  });

  test.each([
    ['NETWORK_ERROR', 'offline'],
    ['SERVICE_UNAVAILABLE', 'offline'],
    ['SERVICE_DISCONNECTED', 'offline'],
    ['BILLING_UNAVAILABLE', 'unavailable'],
    ['FEATURE_NOT_SUPPORTED', 'unavailable'],
    ['DEVELOPER_ERROR', 'refused'],
    ['ERROR', 'refused'],
  ])('rejects the response %s as %s', async (codeName, expectedCode) => {
    const { billing, nativeModule } = createBilling();
    nativeModule.queryPurchases.mockResolvedValue(buildResponse(codeName, { purchases: [] }));

    await expectBillingError(billing.getEntitlement(), expectedCode);
  });

  test('rejects when the native call fails', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.queryPurchases.mockRejectedValue(new Error('The React context is lost.'));

    await expectBillingError(billing.getEntitlement(), 'refused');
  });
});

describe('purchase', () => {
  test('launches the flow with the token of the trial offer', async () => {
    const { billing, nativeModule } = createBilling();

    await billing.purchase(YEARLY_ID);

    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith(YEARLY_ID, 'yearly-offer');
  });

  test('returns a trial entitlement for an offer with a free phase', async () => {
    expect(await createBilling().billing.purchase(YEARLY_ID)).toEqual(TRIAL_ENTITLEMENT);
  });

  test('returns a paid entitlement for a base plan', async () => {
    const flowResponse = buildResponse('OK', { purchases: [MONTHLY_PURCHASE] });
    const { billing } = createBilling({ flowResponse });

    expect(await billing.purchase(MONTHLY_ID)).toEqual(MONTHLY_ENTITLEMENT);
  });

  test('returns an active subscription instead of buying a second one', async () => {
    const { billing, nativeModule } = createBilling({ purchases: [MONTHLY_PURCHASE] });

    expect(await billing.purchase(YEARLY_ID)).toEqual(MONTHLY_ENTITLEMENT);
    expect(nativeModule.launchBillingFlow).not.toHaveBeenCalled();
  });

  test('restores an already owned subscription without starting a trial', async () => {
    const flowResponse = buildResponse('ITEM_ALREADY_OWNED', { purchases: [] });
    const { billing, nativeModule } = createBilling({ flowResponse, purchases: [PAID_PURCHASE] });
    nativeModule.queryPurchases.mockResolvedValueOnce(buildResponse('OK', { purchases: [] }));

    expect(await billing.purchase(YEARLY_ID)).toEqual(YEARLY_ENTITLEMENT);
  });

  test('rejects an already owned subscription that is suspended', async () => {
    const flowResponse = buildResponse('ITEM_ALREADY_OWNED', { purchases: [] });
    const { billing } = createBilling({ flowResponse, purchases: [SUSPENDED_PURCHASE] });

    await expectBillingError(billing.purchase(YEARLY_ID), 'refused');
  });

  test('rejects a pending purchase as pending', async () => {
    const flowResponse = buildResponse('OK', { purchases: [PENDING_PURCHASE] });
    const { billing } = createBilling({ flowResponse });

    await expectBillingError(billing.purchase(YEARLY_ID), 'pending');
  });

  test.each([
    ['USER_CANCELED', 'cancelled'],
    ['BILLING_UNAVAILABLE', 'refused'],
    ['ITEM_UNAVAILABLE', 'unavailable'],
    ['NETWORK_ERROR', 'offline'],
  ])('rejects the flow response %s as %s', async (codeName, expectedCode) => {
    const { billing } = createBilling({ flowResponse: buildResponse(codeName, { purchases: [] }) });

    await expectBillingError(billing.purchase(YEARLY_ID), expectedCode);
  });

  test('rejects without waiting for an event when the flow does not open', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.launchBillingFlow.mockResolvedValue(buildResponse('SERVICE_DISCONNECTED'));

    await expectBillingError(billing.purchase(YEARLY_ID), 'offline');
  });

  test('succeeds on a retry after a failed flow', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.launchBillingFlow.mockRejectedValueOnce(new Error('The activity is missing.'));
    await expectBillingError(billing.purchase(YEARLY_ID), 'refused');

    expect(await billing.purchase(YEARLY_ID)).toEqual(TRIAL_ENTITLEMENT);
  });

  test('opens one flow for concurrent calls', async () => {
    const { billing, nativeModule } = createBilling();

    await Promise.allSettled([billing.purchase(YEARLY_ID), billing.purchase(YEARLY_ID)]);

    expect(nativeModule.launchBillingFlow).toHaveBeenCalledTimes(1);
  });
});

describe('acknowledgement', () => {
  test('is sent after a purchase', async () => {
    const { billing, nativeModule } = createBilling();

    await billing.purchase(YEARLY_ID);

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith(NEW_PURCHASE.purchaseToken);
  });

  test('is sent by a check that finds an unacknowledged purchase', async () => {
    const { billing, nativeModule } = createBilling({ purchases: [NEW_PURCHASE] });

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith(NEW_PURCHASE.purchaseToken);
  });

  test.each([
    ['a pending purchase', PENDING_PURCHASE],
    ['an acknowledged purchase', PAID_PURCHASE],
  ])('is not sent for %s', async (_description, purchase) => {
    const { billing, nativeModule } = createBilling({ purchases: [purchase] });

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('does not withhold premium when it fails', async () => {
    const { billing, nativeModule } = createBilling({ purchases: [NEW_PURCHASE] });
    nativeModule.acknowledgePurchase.mockResolvedValue(buildResponse('NETWORK_ERROR'));

    expect(await billing.getEntitlement()).toEqual(YEARLY_ENTITLEMENT);
  });
});

describe('trial record', () => {
  test('keeps the trial after a restart', async () => {
    await createBilling().billing.purchase(YEARLY_ID);
    jest.setSystemTime(new Date('2027-01-17T11:59:59Z'));

    expect(await getEntitlementFor(PAID_PURCHASE)).toEqual(TRIAL_ENTITLEMENT);
  });

  test('ends the trial after its last day', async () => {
    await createBilling().billing.purchase(YEARLY_ID);
    jest.setSystemTime(new Date(TRIAL_ENTITLEMENT.expiresAt));

    expect(await getEntitlementFor(PAID_PURCHASE)).toMatchObject({
      isPremium: true,
      isTrial: false,
    });
  });

  test('does not apply to another purchase', async () => {
    await createBilling().billing.purchase(YEARLY_ID);
    const otherPurchase = { ...PAID_PURCHASE, purchaseToken: 'other-token' };

    expect(await getEntitlementFor(otherPurchase)).toEqual(YEARLY_ENTITLEMENT);
  });

  test('applies to a pending purchase once it is approved', async () => {
    const flowResponse = buildResponse('OK', { purchases: [PENDING_PURCHASE] });
    const { billing } = createBilling({ flowResponse });
    await expectBillingError(billing.purchase(YEARLY_ID), 'pending');

    expect(await getEntitlementFor(NEW_PURCHASE)).toEqual(TRIAL_ENTITLEMENT);
  });

  test.each(['setItem', 'getItem'])('does not withhold premium when %s fails', async (method) => {
    const { billing, storage } = createBilling();
    storage[method].mockRejectedValueOnce(new Error('The database is unavailable.'));

    expect(await billing.purchase(YEARLY_ID)).toEqual(YEARLY_ENTITLEMENT);
  });
});

describe('restore', () => {
  test('returns the entitlement of an active subscription', async () => {
    const { billing } = createBilling({ purchases: [PAID_PURCHASE] });

    expect(await billing.restore()).toEqual(YEARLY_ENTITLEMENT);
  });

  test('returns null without a subscription', async () => {
    expect(await createBilling().billing.restore()).toBeNull();
  });
});

describe('subscribe', () => {
  test('reports each purchase update until the listener unsubscribes', () => {
    const { billing, nativeModule } = createBilling();
    const update = buildResponse('OK', { purchases: [NEW_PURCHASE] });
    const listener = jest.fn();

    const unsubscribe = billing.subscribe(listener);
    nativeModule.emit('onPurchasesUpdated', update);
    unsubscribe();
    nativeModule.emit('onPurchasesUpdated', update);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not report the outcome of a purchase call', async () => {
    const { billing } = createBilling();
    const listener = jest.fn();
    billing.subscribe(listener);

    await billing.purchase(YEARLY_ID);

    expect(listener).not.toHaveBeenCalled();
  });
});
