import { parseBillingPeriod, parseDurationDays, selectOffers } from './offers';

// The last pricing phase is the recurring price. Any phase before it is a trial or a discount.
function getIntroductoryPhases({ pricingPhases }) {
  return pricingPhases.slice(0, -1);
}

// The paywall states one price, so it cannot describe an offer with a discounted phase.
function hasSinglePrice(offerDetails) {
  return getIntroductoryPhases(offerDetails).every((phase) => phase.priceAmountMicros === 0);
}

function createOffer(productId, offerDetails) {
  const recurringPhase = offerDetails.pricingPhases.at(-1);
  const trialDays = getIntroductoryPhases(offerDetails).reduce(
    (days, phase) => days + parseDurationDays(phase.billingPeriod) * phase.billingCycleCount,
    0,
  );
  return {
    productId,
    priceText: recurringPhase.formattedPrice,
    period: parseBillingPeriod(recurringPhase.billingPeriod),
    trialDays: trialDays > 0 ? trialDays : null,
    offerToken: offerDetails.offerToken,
  };
}

/**
 * Returns one offer, with its `offerToken`, for each of `productIds`: the longest free trial, or
 * else the base plan. Play lists only the offers for which the user is eligible.
 */
export function selectPlayOffers(productDetailsList, productIds) {
  const candidates = productDetailsList.flatMap(({ productId, subscriptionOfferDetails }) =>
    subscriptionOfferDetails
      .filter(hasSinglePrice)
      .map((offerDetails) => createOffer(productId, offerDetails)),
  );
  candidates.sort((first, second) => (second.trialDays ?? 0) - (first.trialDays ?? 0));
  return selectOffers(candidates, productIds);
}
