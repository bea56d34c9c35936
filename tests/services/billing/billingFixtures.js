import { EventEmitter } from 'expo';

export const YEARLY_ID = 'premium_yearly';
export const MONTHLY_ID = 'premium_monthly';
export const PRODUCT_IDS = [YEARLY_ID, MONTHLY_ID];
export const NOW = new Date('2027-01-10T12:00:00Z');
export const NOT_PREMIUM = { isPremium: false, isTrial: false, expiresAt: null };

/** Returns a native module with `functions`. A test sends its events with `emit`. */
export function createFakeNativeModule(functions) {
  return Object.assign(new EventEmitter(), functions);
}

export function expectBillingError(promise, code) {
  return expect(promise).rejects.toMatchObject({ name: 'BillingError', code });
}
