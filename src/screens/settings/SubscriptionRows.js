import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { isBillingFailure } from '../../domain/BillingError';
import { toCalendarDate } from '../../domain/calendarDate';
import { useAppStore, useFormatter, useSelector } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useTask } from '../../hooks/useTask';
import { restorePremium } from '../../store/entitlement';
import { selectIsPremium } from '../../store/selectors';
import { useColors } from '../../theme/useColors';
import { usePremiumGate } from '../paywall/usePremiumGate';
import SettingRow from './SettingRow';

export default function SubscriptionRows() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { billing, device } = store.services;
  const colors = useColors();
  const formatter = useFormatter();
  const { showToast, confirmAction } = useOverlays();
  const { requirePremium } = usePremiumGate();
  const isPremium = useSelector(selectIsPremium);
  const now = useSelector((state) => state.now);
  const { isTrial, expiresAt } = useSelector((state) => state.entitlement);

  async function restoreWithRetry() {
    const outcome = await restorePremium(store);
    if (outcome === 'cancelled') return;
    const message = t(`paywall.outcomes.${outcome}`);
    if (!isBillingFailure(outcome)) {
      showToast({ message });
    } else if (
      await confirmAction({
        title: t('errors.title'),
        message,
        confirmLabel: t('common.retry'),
        isDestructive: false,
      })
    ) {
      await restoreWithRetry();
    }
  }

  const [restorePurchase, isRestoring] = useTask(restoreWithRetry);
  const [manageSubscription] = useTask(() => device.openUrl(billing.manageUrl));

  // Outside a trial, Play's `expiresAt` is only an upper bound and is never shown.
  function describeTerm() {
    const isDateKnown = (isTrial || billing.reportsRenewalDate) && new Date(expiresAt) > now;
    return isDateKnown
      ? t('subscription.activeUntil', {
          date: formatter.formatDate(toCalendarDate(new Date(expiresAt))),
        })
      : t('subscription.active');
  }

  const statusProps = isPremium
    ? { title: isTrial ? t('subscription.trial') : t('paywall.title'), subtitle: describeTerm() }
    : {
        title: t('subscription.free'),
        subtitle: t('subscription.upgrade'),
        hasChevron: true,
        onPress: () => requirePremium('lists'),
      };

  return (
    <RowGroup>
      <Row
        icon="sparkles"
        iconSize={32}
        tone="success"
        titleColor="success"
        style={{ backgroundColor: colors.successFill }}
        {...statusProps}
      />
      {isPremium && (
        <SettingRow icon="card" title={t('subscription.manage')} onPress={manageSubscription} />
      )}
      <SettingRow icon="refresh" title={t('paywall.restore')} onPress={restorePurchase}>
        {isRestoring && <ActivityIndicator color={colors.primary} />}
      </SettingRow>
    </RowGroup>
  );
}
