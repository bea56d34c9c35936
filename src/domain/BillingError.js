/** `code` is 'cancelled', 'pending', 'unavailable', 'offline' or 'refused'. */
export class BillingError extends Error {
  constructor(code, options) {
    super(`Billing request failed with code "${code}"`, options);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** A cancelled or pending purchase is not a failure. */
export function isBillingFailure(code) {
  return ['unavailable', 'offline', 'refused'].includes(code);
}
