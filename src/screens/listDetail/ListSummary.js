import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button';
import Caption from '../../components/Caption';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import TripConflictNotice from '../../components/deadlines/TripConflictNotice';
import IconTile from '../../components/IconTile';
import PackingBar from '../../components/progress/PackingBar';
import Typography from '../../components/Typography';
import { findById } from '../../domain/collections';
import { getBaseItems } from '../../domain/itemLookup';
import { weighItems } from '../../domain/payload';
import { countStatuses, ITEM_STATUSES } from '../../domain/progress';
import { useFormatter } from '../../hooks/useAppStore';
import { useFocusedData } from '../../hooks/useFocusedData';
import { describeProgress, joinDetails } from '../../i18n/phrases';
import { layout } from '../../theme/layout';
import TripCountdown from '../lists/TripCountdown';

function ProgressCard({ list, items }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const counts = countStatuses(items);
  const { grams } = weighItems(getBaseItems(items));
  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Typography variant="display">{describeProgress(counts, { t, formatter })}</Typography>
          <Caption>
            {joinDetails([
              t('lists.packedOfTotal', counts),
              grams > 0 && formatter.formatWeight(grams),
            ])}
          </Caption>
          <TripCountdown list={list} />
        </View>
        {counts.packed < counts.total ? (
          <Button
            size="compact"
            icon="bag-check"
            label={t('list.pack')}
            onPress={() => navigation.navigate('PackMode', { listId: list.id })}
          />
        ) : (
          <IconTile icon="checkmark-done" tone="success" size={48} />
        )}
      </View>
      <PackingBar counts={counts} />
    </Card>
  );
}

export default function ListSummary({ listId, showsOnlyFilters, status, onSelectStatus }) {
  const { t } = useTranslation();
  const { lists, itemsByListId } = useFocusedData();
  const list = findById(lists, listId);
  const items = itemsByListId[listId];
  if (items.length === 0) return null;

  const counts = countStatuses(items);
  const options = [
    { value: 'all', label: `${t('lists.filters.all')} ${counts.total}` },
    ...ITEM_STATUSES.map((value) => ({ value, label: `${t(`status.${value}`)} ${counts[value]}` })),
  ];
  return (
    <View style={layout.stack}>
      {!showsOnlyFilters && <ProgressCard list={list} items={items} />}
      {!showsOnlyFilters && <TripConflictNotice list={list} />}
      <ChipGroup isScrollable options={options} value={status} onSelect={onSelectStatus} />
    </View>
  );
}
