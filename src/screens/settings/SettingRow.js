import { StyleSheet } from 'react-native';

import Caption from '../../components/Caption';
import Row from '../../components/Row';

export default function SettingRow({ value, ...props }) {
  return (
    <Row
      tone="success"
      hasChevron
      detail={
        value && (
          <Caption variant="small" style={styles.value}>
            {value}
          </Caption>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: 130 },
});
