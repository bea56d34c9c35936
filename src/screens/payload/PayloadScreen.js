import { useTranslation } from 'react-i18next';

import Caption from '../../components/Caption';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import { estimatePayload, getLoadedLists, hasVehicleWeights } from '../../domain/payload';
import { useToday } from '../../hooks/useAppStore';
import { useFocusedData } from '../../hooks/useFocusedData';
import PayloadBreakdown from './PayloadBreakdown';
import PayloadSummary from './PayloadSummary';
import WeightDistribution from './WeightDistribution';

export default function PayloadScreen({ navigation, route }) {
  const { t } = useTranslation();
  const data = useFocusedData();
  const today = useToday();

  if (!hasVehicleWeights(data.vehicle)) {
    return (
      <Screen title={t('payload.title')} exit="back">
        <ScrollContent>
          <EmptyState
            illustration="scale"
            title={t('payload.emptyTitle')}
            message={t('payload.emptyMessage')}
            action={{
              label: t('payload.enterWeights'),
              onPress: () => navigation.navigate('VehicleEditor'),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const lists = getLoadedLists(data, { preferredListId: route.params?.listId, today });
  const listIds = lists.map((list) => list.id);
  const estimate = estimatePayload(data, lists);
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('payload.editLoad')}
      onPress={() => navigation.navigate('LoadEditor')}
    />
  );

  return (
    <Screen title={t('payload.title')} exit="back" actions={editButton}>
      <ScrollContent>
        <PayloadSummary estimate={estimate} />
        <PayloadBreakdown data={data} lists={lists} estimate={estimate} />
        {estimate.unweighedCount > 0 && (
          <Notice
            tone="warning"
            icon="help-circle"
            title={t('payload.unweighed', { count: estimate.unweighedCount })}
            message={t('payload.unweighedMessage')}
            onPress={() => navigation.navigate('ItemWeights', { listIds })}
          />
        )}
        {estimate.itemGrams > 0 && (
          <WeightDistribution items={listIds.flatMap((listId) => data.itemsByListId[listId])} />
        )}
        <Caption>{t('payload.disclaimer')}</Caption>
      </ScrollContent>
    </Screen>
  );
}
