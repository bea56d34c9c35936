import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import IconButton from './IconButton';
import Row from './Row';

/** A pressable row with buttons that call `onMove(-1)` and `onMove(1)`. */
export default function ReorderableRow({ index, rowCount, onMove, ...rowProps }) {
  const { t } = useTranslation();
  const name = rowProps.title;
  return (
    <View style={styles.row}>
      <Row style={[layout.fill, styles.main]} {...rowProps} />
      <IconButton
        icon="arrow-up"
        size={20}
        label={t('common.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        size={20}
        label={t('common.moveDown', { name })}
        disabled={index === rowCount - 1}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { paddingRight: 0 },
});
