import { addDays } from 'date-fns/addDays';

import { BillingError } from '../src/domain/BillingError';
import { createEmitter } from './fakes/createEmitter';

export const BILLING_MODES = [
  'free',
  'premium',
  'trial',
  'lapsed',
  'slow',
  'offline',
  'refusing',
  'pending',
  'cancelling',
];

const TRIAL_DAYS = 7;
const SLOW_RESPONSE_MS = 12_000;
const ACTIVE_DAYS_BY_MODE = { premium: 365, trial: TRIAL_DAYS };
const PURCHASE_ERROR_CODES_BY_MODE = { pending: 'pending', cancelling: 'cancelled' };
const PRODUCTS = [
  { productId: 'roadstow_premium_yearly', priceText: '€14.99', period: 'year' },
  { productId: 'roadstow_premium_monthly', priceText: '€2.49', period: 'month' },
];

/** An in-memory `BillingService`. `setMode` takes one of `BILLING_MODES`. */
export function createFakeBilling(initialMode = 'free') {
  const changes = createEmitter();
  let mode = initialMode;

  async function connectToStore() {
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    if (mode === 'offline') throw new BillingError('offline');
  }

  async function getEntitlement() {
    await connectToStore();
    if (mode === 'refusing') throw new BillingError('refused');
    const activeDays = ACTIVE_DAYS_BY_MODE[mode];
    if (!activeDays) return { isPremium: false, isTrial: false, expiresAt: null };
    return {
      isPremium: true,
      isTrial: mode === 'trial',
      expiresAt: addDays(new Date(), activeDays).toISOString(),
    };
  }

  return {
    getEntitlement,
    subscribe: changes.subscribe,
    reportsRenewalDate: true,
    termsUrl: 'about:blank#terms',
    manageUrl: 'about:blank#subscriptions',

    async getOffers() {
      await connectToStore();
      return PRODUCTS.map((product) => ({
        ...product,
        trialDays: mode === 'lapsed' ? null : TRIAL_DAYS,
      }));
    },

    async purchase() {
      await getEntitlement();
      if (mode in PURCHASE_ERROR_CODES_BY_MODE)
        throw new BillingError(PURCHASE_ERROR_CODES_BY_MODE[mode]);
      mode = mode === 'lapsed' ? 'premium' : 'trial';
      return getEntitlement();
    },

    async restore() {
      const entitlement = await getEntitlement();
      return entitlement.isPremium ? entitlement : null;
    },

    setMode(nextMode) {
      mode = nextMode;
      changes.emit();
    },
  };
}
