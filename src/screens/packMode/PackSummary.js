import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button';
import CounterTile from '../../components/CounterTile';
import ItemName from '../../components/items/ItemName';
import StatusBadge from '../../components/items/StatusBadge';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/screen/ScrollContent';
import { hasVehicleWeights } from '../../domain/payload';
import { countStatuses } from '../../domain/progress';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFocusedData } from '../../hooks/useFocusedData';
import { selectItemsWithCategory } from '../../store/selectors';
import { getCategoryIcon } from '../../theme/icons';
import { layout } from '../../theme/layout';
import PayloadRow from '../payload/PayloadRow';
import PackResult from './PackResult';

const MAX_MISSING_ROWS = 3;

/** `runCounts` count this run's answers; the ring and the missing items cover the whole list. */
export default function PackSummary({ listId, runCounts }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const store = useAppStore();
  const navigation = useNavigation();
  const data = useFocusedData();
  const [missingItems] = useState(() =>
    selectItemsWithCategory(store.getState(), listId, (item) => item.status === 'missing'),
  );
  const hasMissingItems = missingItems.length > 0;

  return (
    <>
      <ScrollContent>
        <PackResult counts={countStatuses(data.itemsByListId[listId])} />
        <View style={layout.tightColumns}>
          <CounterTile
            label={t('status.packed')}
            count={runCounts.packed}
            icon="checkmark-circle"
            tone="success"
          />
          <CounterTile
            label={t('status.missing')}
            count={runCounts.missing}
            icon="alert-circle"
            tone="danger"
          />
          <CounterTile
            label={t('pack.skipped')}
            count={runCounts.skipped}
            icon="play-skip-forward"
            tone="neutral"
          />
        </View>
        {hasMissingItems && (
          <RowGroup>
            {missingItems.slice(0, MAX_MISSING_ROWS).map((item) => (
              <Row
                key={item.id}
                icon={getCategoryIcon(item.category)}
                title={<ItemName item={item} />}
                subtitle={item.category?.name}
              >
                <StatusBadge status="missing" />
              </Row>
            ))}
          </RowGroup>
        )}
        {hasVehicleWeights(data.vehicle) && (
          <RowGroup>
            <PayloadRow data={data} listId={listId} />
          </RowGroup>
        )}
      </ScrollContent>
      <View style={layout.footer}>
        {hasMissingItems && (
          <Button
            label={t('pack.showMissing')}
            onPress={() => navigation.popTo('ListDetail', { listId, filter: 'missing' })}
          />
        )}
        <Button
          variant={hasMissingItems ? 'text' : 'filled'}
          label={t('common.done')}
          onPress={closeScreen}
        />
      </View>
    </>
  );
}
