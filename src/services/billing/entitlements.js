export const NON_PREMIUM_ENTITLEMENT = { isPremium: false, isTrial: false, expiresAt: null };

/** `expiryDate` is a Date or an ISO 8601 timestamp. */
export function createPremiumEntitlement({ isTrial, expiryDate }) {
  return { isPremium: true, isTrial, expiresAt: new Date(expiryDate).toISOString() };
}
