import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import ItemName from '../../components/items/ItemName';
import ItemThumbnail from '../../components/items/ItemThumbnail';
import StatusButton from '../../components/items/StatusButton';
import Row from '../../components/Row';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useItem } from '../../hooks/useItem';

function ItemRow({ listId, itemId, icon, onBeforeChange }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const item = useItem(listId, itemId);
  if (!item) return null;
  // Where space is short, the name needs it more than the category's icon.
  const hasThumbnail = !isNarrow || item.photoFileName !== null;
  return (
    <View style={styles.row}>
      <Row
        leading={hasThumbnail && <ItemThumbnail item={item} icon={icon} />}
        title={<ItemName item={item} />}
        subtitle={item.storageLocation}
        onPress={() => navigation.navigate('ItemEditor', { listId, itemId })}
        style={styles.details}
      />
      <StatusButton item={item} onBeforeChange={onBeforeChange} />
    </View>
  );
}

export default memo(ItemRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  details: { flex: 1, paddingRight: 0 },
});
