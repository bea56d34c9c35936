import { createBillingError } from './errors';

const PERIODS_BY_DURATION = { P1Y: 'year', P12M: 'year', P1M: 'month' };
const DAYS_BY_DURATION_UNIT = { Y: 365, M: 30, W: 7, D: 1 };
const DURATION_COMPONENT_PATTERN = /(\d+)([YMWD])/g;

/** Returns 'year' or 'month' for an ISO 8601 `duration`, or null for any other length. */
export function parseBillingPeriod(duration) {
  return PERIODS_BY_DURATION[duration] ?? null;
}

/** Returns the number of days in an ISO 8601 `duration` such as P7D, P1W or P1W3D. */
export function parseDurationDays(duration) {
  return [...duration.matchAll(DURATION_COMPONENT_PATTERN)].reduce(
    (days, [, count, unit]) => days + Number(count) * DAYS_BY_DURATION_UNIT[unit],
    0,
  );
}

/**
 * Returns the first yearly or monthly entry of `candidates` for each of `productIds`, in that
 * order. Throws 'unavailable' if there is none at all.
 */
export function selectOffers(candidates, productIds) {
  const offers = productIds
    .map((productId) => candidates.find((offer) => offer.productId === productId && offer.period))
    .filter(Boolean);
  if (offers.length === 0) {
    throw createBillingError('unavailable', `No offer for productIds ${productIds.join(', ')}.`);
  }
  return offers;
}
