import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import Notice from '../../components/Notice';
import { useAppStore, useSelector } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { enableNotifications } from '../../store/notificationPermission';
import { selectReminderBlocker } from '../../store/selectors';
import { usePremiumGate } from '../paywall/usePremiumGate';

function selectShowsPauseHint({ data }) {
  return (
    Platform.OS === 'android' && data.documents.length > 0 && !data.settings.hasSeenAppPauseHint
  );
}

/** Shows at most one reason why reminders might not arrive. */
export default function ReminderNotice() {
  const { t } = useTranslation();
  const store = useAppStore();
  const blocker = useSelector(selectReminderBlocker);
  const showsPauseHint = useSelector(selectShowsPauseHint);
  const { requirePremium } = usePremiumGate();
  const [turnOnNotifications] = useTask(() => enableNotifications(store));

  const dismissPauseHint = () => store.actions.updateSettings({ hasSeenAppPauseHint: true });

  function openPauseSetting() {
    dismissPauseHint();
    store.services.device.openSettings();
  }

  if (blocker === 'premium') {
    return (
      <Notice
        tone="success"
        icon="sparkles"
        title={t('reminders.upsellTitle')}
        message={t('reminders.upsellMessage')}
        onPress={() => requirePremium('reminders')}
      />
    );
  }
  if (blocker === 'permission') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        title={t('reminders.permissionTitle')}
        message={t('reminders.blockedBy.permission')}
        actions={[{ label: t('reminders.allow'), onPress: turnOnNotifications }]}
      />
    );
  }
  if (!showsPauseHint) return null;
  return (
    <Notice
      tone="info"
      icon="information-circle"
      title={t('reminders.pauseTitle')}
      message={t('reminders.pauseMessage')}
      actions={[
        { label: t('common.openSettings'), onPress: openPauseSetting },
        { label: t('common.close'), onPress: dismissPauseHint },
      ]}
    />
  );
}
