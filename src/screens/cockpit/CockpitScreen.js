import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CounterTile from '../../components/CounterTile';
import TripConflictNotice from '../../components/deadlines/TripConflictNotice';
import Notice from '../../components/Notice';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import { isBackupDue } from '../../domain/backupAdvice';
import { getDueDocuments } from '../../domain/deadlines';
import { countActiveItems } from '../../domain/progress';
import { getCurrentTrips } from '../../domain/trips';
import { useToday } from '../../hooks/useAppStore';
import { useFocusedData } from '../../hooks/useFocusedData';
import { useTabNavigation } from '../../hooks/useTabNavigation';
import { describeDeparture } from '../../i18n/phrases';
import { layout } from '../../theme/layout';
import { useBackupFlow } from '../backup/useBackupFlow';
import LapseNotice from './LapseNotice';
import ListInProgress from './ListInProgress';
import ModeButtons from './ModeButtons';
import NextDeadlines from './NextDeadlines';
import VehicleBanner from './VehicleBanner';

export default function CockpitScreen() {
  const { t } = useTranslation();
  const data = useFocusedData();
  const today = useToday();
  const openTab = useTabNavigation();
  const startBackup = useBackupFlow();
  const trips = getCurrentTrips(data.lists, today);

  return (
    <Screen isTab>
      <ScrollContent>
        <VehicleBanner
          name={data.vehicle.name}
          subtitle={trips[0] ? describeDeparture(trips[0], today, t) : t('cockpit.ready')}
        />
        <View style={layout.tightColumns}>
          <CounterTile
            label={t('status.open')}
            count={countActiveItems(data, 'open')}
            icon="cube"
            tone="info"
            onPress={() => openTab('Lists', { filter: 'open' })}
          />
          <CounterTile
            label={t('status.missing')}
            count={countActiveItems(data, 'missing')}
            icon="alert-circle"
            tone="danger"
            onPress={() => openTab('Lists', { filter: 'missing' })}
          />
          <CounterTile
            label={t('cockpit.deadlines')}
            count={getDueDocuments(data.documents, today).length}
            icon="time"
            tone="warning"
            onPress={() => openTab('Documents', { filter: 'due' })}
          />
        </View>
        <LapseNotice />
        {trips.map((list) => (
          <TripConflictNotice key={list.id} list={list} showsListName={trips.length > 1} />
        ))}
        <NextDeadlines />
        <ListInProgress data={data} />
        {isBackupDue(data, today) && (
          <Notice
            tone="neutral"
            icon="save-outline"
            title={t('backup.dueTitle')}
            message={t('backup.dueMessage')}
            onPress={startBackup}
          />
        )}
      </ScrollContent>
      <ModeButtons data={data} />
    </Screen>
  );
}
