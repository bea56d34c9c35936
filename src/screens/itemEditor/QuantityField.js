import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import TextField from '../../components/form/TextField';
import IconButton from '../../components/IconButton';
import { MAX_QUANTITY } from '../../domain/limits';
import { parseWholeNumber } from '../../domain/numbers';

export default function QuantityField() {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();

  function stepQuantity(step) {
    const quantity = (parseWholeNumber(getValues('quantity')) ?? 0) + step;
    setValue('quantity', String(Math.min(MAX_QUANTITY, Math.max(1, quantity))), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <TextField
      name="quantity"
      nextName="weightGrams"
      label={t('columns.quantity')}
      inputMode="numeric"
      selectTextOnFocus
      style={styles.input}
      leading={
        <IconButton
          icon="remove"
          color="primary"
          label={t('items.decrease')}
          isRepeatable
          onPress={() => stepQuantity(-1)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          color="primary"
          label={t('items.increase')}
          isRepeatable
          onPress={() => stepQuantity(1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
