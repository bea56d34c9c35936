import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Caption from '../../components/Caption';
import Sheet from '../../components/overlay/Sheet';
import StatusMessage from '../../components/StatusMessage';
import { isBillingFailure } from '../../domain/BillingError';
import { useAppStore, useSelector } from '../../hooks/useAppStore';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTask } from '../../hooks/useTask';
import { purchasePremium, restorePremium } from '../../store/entitlement';
import { selectIsPremium } from '../../store/selectors';
import OfferCards from './OfferCards';
import PaywallLinks from './PaywallLinks';
import PremiumBenefits from './PremiumBenefits';
import { useOffers } from './useOffers';

/** Closes with true as soon as the user has premium, also when a pending purchase is approved. */
export default function PaywallSheet({ benefit, onClose }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const isNarrow = useIsNarrow();
  const isPremium = useSelector(selectIsPremium);
  const { status, offers, reloadOffers } = useOffers();
  const [offerIndex, setOfferIndex] = useState(0);
  const [attempt, setAttempt] = useState(null);
  const offer = offers[offerIndex];

  useEffect(() => {
    if (isPremium) onClose(true);
  }, [isPremium, onClose]);

  const [runRequest, isBusy] = useTask(async (sendRequest) => {
    setAttempt(null);
    const outcome = await sendRequest();
    if (outcome !== 'cancelled') setAttempt({ outcome, sendRequest });
  });

  const retryAction = { label: t('common.retry'), onPress: () => runRequest(attempt.sendRequest) };
  const hasFailed = isBillingFailure(attempt?.outcome);

  const links = <PaywallLinks onRestore={() => runRequest(() => restorePremium(store))} />;
  const offerCards = offer && (
    <OfferCards offers={offers} selectedIndex={offerIndex} onSelect={setOfferIndex} />
  );

  const footer = (
    <>
      {attempt && (
        <StatusMessage
          tone={hasFailed ? 'danger' : 'info'}
          message={t(`paywall.outcomes.${attempt.outcome}`)}
          actions={hasFailed && [retryAction]}
        />
      )}
      {status === 'loading' && <Button isBusy label={t('paywall.loading')} />}
      {status === 'unavailable' && (
        <StatusMessage
          tone="warning"
          message={t('paywall.outcomes.unavailable')}
          actions={[{ label: t('paywall.reload'), onPress: reloadOffers }]}
        />
      )}
      {offer && (
        <>
          <Button
            isBusy={isBusy}
            label={
              offer.trialDays
                ? t('paywall.startTrial', { count: offer.trialDays })
                : t('paywall.subscribe')
            }
            onPress={() => runRequest(() => purchasePremium(store, offer.productId))}
          />
          <Caption align="center">
            {t(`paywall.renewal.${offer.period}`, { price: offer.priceText })}
          </Caption>
        </>
      )}
      {!isNarrow && links}
    </>
  );

  return (
    <Sheet title={t('paywall.title')} footer={footer} onClose={onClose}>
      {/* Where the content must scroll, the prices come first. */}
      {isNarrow && offerCards}
      <PremiumBenefits leadingBenefit={benefit} />
      {isNarrow ? links : offerCards}
    </Sheet>
  );
}
