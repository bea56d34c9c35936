import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Caption from '../../components/Caption';
import Sheet from '../../components/overlay/Sheet';
import LeadDayChips from '../../components/reminders/LeadDayChips';
import { useActions, useSelector } from '../../hooks/useAppStore';

export default function DefaultReminderSheet({ onClose }) {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const leadDays = useSelector((state) => state.data.settings.defaultLeadDays);
  return (
    <Sheet
      title={t('settings.defaultReminder')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Caption variant="body">{t('settings.defaultReminderHint')}</Caption>
      <LeadDayChips
        leadDays={leadDays}
        onChange={(defaultLeadDays) => updateSettings({ defaultLeadDays })}
      />
    </Sheet>
  );
}
