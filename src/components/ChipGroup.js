import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import Chip from './Chip';
import ChipRow from './ChipRow';

/**
 * `options` are `{ value, label }`. An array as `value` makes the chips checkboxes. They wrap,
 * unless `isScrollable`, which keeps the height constant while their labels change.
 */
export default function ChipGroup({ options, value, isScrollable, chipStyle, onSelect }) {
  const isMultiple = Array.isArray(value);
  const chips = options.map((option) => {
    const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
    return (
      <Chip
        key={option.value}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        label={option.label}
        isSelected={isSelected}
        onPress={() => onSelect(option.value)}
        style={[styles.chip, chipStyle]}
      />
    );
  });
  return isScrollable ? <ChipRow>{chips}</ChipRow> : <View style={styles.group}>{chips}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: spacing.sm },
  chip: { flexGrow: 1, paddingHorizontal: 6 },
});
