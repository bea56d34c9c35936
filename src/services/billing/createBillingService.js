import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getStoreBillingModule } from '../../../modules/store-billing';
import { createAppStoreBilling } from './createAppStoreBilling';
import { createPlayBilling } from './createPlayBilling';
import { createBillingError } from './errors';

const STORES_BY_PLATFORM = {
  ios: {
    createBilling: createAppStoreBilling,
    reportsRenewalDate: true,
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    manageUrl: 'https://apps.apple.com/account/subscriptions',
  },
  android: {
    createBilling: createPlayBilling,
    reportsRenewalDate: false,
    termsUrl: 'https://play.google.com/about/play-terms/',
    manageUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

async function rejectAsUnavailable() {
  throw createBillingError('unavailable', 'This build has no native module StoreBilling.');
}

const UNAVAILABLE_BILLING = {
  getOffers: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  subscribe: () => () => {},
};

/** Creates the BillingService for this platform's store. docs/billing.md describes its calls. */
export function createBillingService({ storage }) {
  const { createBilling, ...storeProperties } = STORES_BY_PLATFORM[Platform.OS];
  const nativeModule = getStoreBillingModule();
  if (!nativeModule) return { ...storeProperties, ...UNAVAILABLE_BILLING };

  const { productIds } = Constants.expoConfig.extra.billing;
  return { ...storeProperties, ...createBilling({ nativeModule, productIds, storage }) };
}
