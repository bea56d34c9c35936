import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/useColors';
import { CARD_PADDING } from './Card';

export default function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: CARD_PADDING },
});
