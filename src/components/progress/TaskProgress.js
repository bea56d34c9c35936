import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { layout } from '../../theme/layout';
import { radii } from '../../theme/tokens';
import Caption from '../Caption';

/** `progress` runs from 0 to 1. */
export default function TaskProgress({ label, progress }) {
  return (
    <View style={layout.tightStack}>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          progress={progress}
          indeterminate={progress === 0}
          style={styles.bar}
        />
      </View>
      <Caption align="center">{label}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
});
