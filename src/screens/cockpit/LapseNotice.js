import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { useAppStore, useSelector } from '../../hooks/useAppStore';
import { acknowledgeLapse } from '../../store/entitlement';
import { usePremiumGate } from '../paywall/usePremiumGate';

/** Says that reminders have stopped, until the user dismisses it or subscribes again. */
export default function LapseNotice() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { requirePremium } = usePremiumGate();
  const hasUnseenLapse = useSelector((state) => state.entitlement.hasUnseenLapse);
  if (!hasUnseenLapse) return null;

  const actions = [
    { label: t('paywall.subscribe'), onPress: () => requirePremium('reminders') },
    { label: t('common.close'), onPress: () => acknowledgeLapse(store) },
  ];
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('subscription.lapsedTitle')}
      message={t('subscription.lapsedMessage')}
      actions={actions}
    />
  );
}
