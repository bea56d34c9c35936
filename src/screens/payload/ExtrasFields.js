import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Caption from '../../components/Caption';
import TextField from '../../components/form/TextField';
import IconButton from '../../components/IconButton';
import SectionHeader from '../../components/SectionHeader';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

export default function ExtrasFields() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: 'extras' });
  return (
    <>
      <SectionHeader title={t('payload.extras')} />
      <Caption>{t('payload.extrasHint')}</Caption>
      {fields.map((field, index) => (
        <View key={field.id} style={layout.tightColumns}>
          <View style={styles.name}>
            <TextField
              name={`extras.${index}.name`}
              nextName={`extras.${index}.weightGrams`}
              label={t('columns.name')}
            />
          </View>
          <View style={styles.weight}>
            <TextField
              name={`extras.${index}.weightGrams`}
              label={t('payload.weight')}
              inputMode="decimal"
              suffix="kg"
              style={styles.weightInput}
            />
          </View>
          <IconButton
            icon="trash-outline"
            size={20}
            color="danger"
            label={t('payload.removeExtra', { number: index + 1 })}
            onPress={() => remove(index)}
            style={styles.removeButton}
          />
        </View>
      ))}
      <Button
        variant="tonal"
        size="compact"
        icon="add"
        label={t('payload.addExtra')}
        onPress={() => append({ name: '', weightGrams: '' })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 3 },
  weight: { flex: 2 },
  weightInput: { paddingRight: 0 },
  removeButton: { marginTop: 30, marginHorizontal: -spacing.sm },
});
