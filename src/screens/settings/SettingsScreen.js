import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import { toCalendarDate } from '../../domain/calendarDate';
import { useFormatter, useSelector, useToday } from '../../hooks/useAppStore';
import { useBackupFlow } from '../backup/useBackupFlow';
import { useRestoreFlow } from '../backup/useRestoreFlow';
import PreferenceRows from './PreferenceRows';
import SettingRow from './SettingRow';
import SubscriptionRows from './SubscriptionRows';
import { useDeleteAllData } from './useDeleteAllData';
import VehicleRows from './VehicleRows';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const lastBackupAt = useSelector((state) => state.data.settings.lastBackupAt);
  const startBackup = useBackupFlow();
  const startRestore = useRestoreFlow();
  const deleteAllData = useDeleteAllData();
  const lastBackupText = lastBackupAt
    ? formatter.formatShortDate(toCalendarDate(new Date(lastBackupAt)), today)
    : t('backup.never');

  return (
    <Screen isTab title={t('tabs.settings')}>
      <ScrollContent>
        <VehicleRows />
        <SubscriptionRows />
        <PreferenceRows />
        <RowGroup>
          <SettingRow
            icon="save"
            title={t('backup.create')}
            value={lastBackupText}
            onPress={startBackup}
          />
          <SettingRow icon="folder-open" title={t('backup.restore')} onPress={startRestore} />
          <SettingRow
            icon="lock-closed"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        <Button
          variant="dangerOutlined"
          icon="trash-outline"
          label={t('settings.deleteAll')}
          onPress={deleteAllData}
        />
      </ScrollContent>
    </Screen>
  );
}
