import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../components/Caption';
import { CARD_PADDING } from '../../components/Card';
import Icon from '../../components/Icon';
import ItemName from '../../components/items/ItemName';
import ItemThumbnail from '../../components/items/ItemThumbnail';
import StatusButton from '../../components/items/StatusButton';
import PhotoViewer from '../../components/photos/PhotoViewer';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useItem } from '../../hooks/useItem';
import { useOverlays } from '../../hooks/useOverlays';
import { layout } from '../../theme/layout';

function TravelItemRow({ listId, itemId }) {
  const { t } = useTranslation();
  const { openOverlay } = useOverlays();
  const isNarrow = useIsNarrow();
  const item = useItem(listId, itemId);
  if (!item) return null;
  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <Typography variant={isNarrow ? 'largeStrong' : 'headline'}>
          <ItemName item={item} />
        </Typography>
        {item.storageLocation !== '' && (
          <View style={layout.inline}>
            <Icon name="location" size={18} color="primary" />
            <Caption variant="large" style={layout.fill}>
              {item.storageLocation}
            </Caption>
          </View>
        )}
        <Caption variant="body">{item.note}</Caption>
        {item.photoFileName && (
          <Touchable
            aria-label={t('photos.viewAll', { name: item.name })}
            onPress={() => openOverlay(PhotoViewer, { fileNames: [item.photoFileName] })}
            style={styles.photo}
          >
            <ItemThumbnail item={item} size={56} />
          </Touchable>
        )}
      </View>
      <StatusButton item={item} isLarge={!isNarrow} />
    </View>
  );
}

export default memo(TravelItemRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  details: { flex: 1, gap: 2, paddingLeft: CARD_PADDING, paddingVertical: CARD_PADDING },
  photo: { alignSelf: 'flex-start', marginTop: 6 },
});
