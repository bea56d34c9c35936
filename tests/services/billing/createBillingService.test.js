import { Platform } from 'react-native';

import { getStoreBillingModule } from '../../../modules/store-billing';
import { createBillingService } from '../../../src/services/billing/createBillingService';
import { createFakeNativeModule, expectBillingError } from './billingFixtures';

jest.mock('../../../modules/store-billing');
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { billing: { productIds: ['configured_product'] } } },
}));

const EXPECTED_STORE = Platform.select({
  ios: { productQuery: 'getProducts', domain: 'apple.com', reportsRenewalDate: true },
  android: {
    productQuery: 'queryProductDetails',
    domain: 'play.google.com',
    reportsRenewalDate: false,
  },
});

function createService(nativeModule) {
  getStoreBillingModule.mockReturnValue(nativeModule);
  return createBillingService({ storage: {} });
}

test("queries this platform's store for the productIds of the app config", async () => {
  const queryProducts = jest.fn().mockRejectedValue(new Error('The store call failed.'));
  const nativeModule = createFakeNativeModule({
    canMakePayments: () => true,
    [EXPECTED_STORE.productQuery]: queryProducts,
  });

  await expectBillingError(createService(nativeModule).getOffers(), 'refused');

  expect(queryProducts).toHaveBeenCalledWith(['configured_product']);
});

test.each([
  ['with', createFakeNativeModule({})],
  ['without', null],
])("describes this platform's store %s the native module", (_description, nativeModule) => {
  expect(createService(nativeModule)).toMatchObject({
    reportsRenewalDate: EXPECTED_STORE.reportsRenewalDate,
    termsUrl: expect.stringContaining(EXPECTED_STORE.domain),
    manageUrl: expect.stringContaining(EXPECTED_STORE.domain),
  });
});

describe('without the native module', () => {
  test.each(['getOffers', 'purchase', 'restore', 'getEntitlement'])(
    '%s rejects as unavailable',
    async (method) => {
      await expectBillingError(createService(null)[method](), 'unavailable');
    },
  );

  test('subscribe returns an unsubscribe function', () => {
    const unsubscribe = createService(null).subscribe(jest.fn());

    expect(() => unsubscribe()).not.toThrow();
  });
});
