import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import OptionField from '../../components/form/OptionField';
import RowGroup from '../../components/RowGroup';
import { getPackingLists, weighItems } from '../../domain/payload';
import { useActions } from '../../hooks/useAppStore';
import { LIST_TYPE_TILES } from '../../theme/icons';
import WeightRow from './WeightRow';

export default function PayloadBreakdown({ data, lists, estimate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updatePayload } = useActions();
  const packingLists = getPackingLists(data.lists);
  const editLoad = () => navigation.navigate('LoadEditor');

  function choosePackingList(listId) {
    updatePayload({ packingListId: listId });
    navigation.setParams({ listId });
  }

  return (
    <>
      {packingLists.length > 1 && (
        <OptionField
          label={t('payload.packingList')}
          options={packingLists.map(({ id, name }) => ({ value: id, label: name }))}
          value={getPackingLists(lists)[0].id}
          onChange={choosePackingList}
        />
      )}
      <RowGroup>
        <WeightRow
          icon="bus"
          title={t('payload.vehicle')}
          grams={estimate.vehicleGrams}
          onPress={() => navigation.navigate('VehicleEditor')}
        />
        <WeightRow
          icon="people"
          tone="info"
          title={t('payload.passengers')}
          grams={estimate.passengerGrams}
          onPress={editLoad}
        />
        <WeightRow
          icon="water"
          tone="warning"
          title={t('payload.supplies')}
          grams={estimate.supplyGrams}
          onPress={editLoad}
        />
        {lists.map(({ id, name, type }) => (
          <WeightRow
            key={id}
            icon={LIST_TYPE_TILES[type].icon}
            tone="success"
            title={name}
            grams={weighItems(data.itemsByListId[id]).grams}
          />
        ))}
      </RowGroup>
    </>
  );
}
