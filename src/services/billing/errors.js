import { BillingError } from '../../domain/BillingError';

/** Creates a BillingError for a failure that has no native error, with `reason` as its cause. */
export function createBillingError(code, reason) {
  return new BillingError(code, { cause: new Error(reason) });
}
