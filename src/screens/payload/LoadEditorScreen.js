import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Caption from '../../components/Caption';
import Columns from '../../components/Columns';
import TextField from '../../components/form/TextField';
import FormScreen from '../../components/screen/FormScreen';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import { createTextSchema, createWeightSchema, requireValue } from '../../forms/fieldSchemas';
import { useEditor } from '../../forms/useEditor';
import { useActions, useFormatter, useSelector } from '../../hooks/useAppStore';
import ExtrasFields from './ExtrasFields';

function createSchema(t) {
  const weightOrZero = createWeightSchema(t).transform((grams) => grams ?? 0);
  const extraSchema = z.object({
    name: createTextSchema(t, MAX_TITLE_LENGTH),
    weightGrams: requireValue(t, createWeightSchema(t)),
  });
  return z.object({
    passengerGrams: weightOrZero,
    // A liter of water weighs one kilogram.
    waterGrams: weightOrZero,
    gasGrams: weightOrZero,
    extras: z.array(extraSchema),
  });
}

export default function LoadEditorScreen() {
  const { t } = useTranslation();
  const { formatInputWeight } = useFormatter();
  const { updatePayload } = useActions();
  const payload = useSelector((state) => state.data.payload);
  const editor = useEditor({
    schema: createSchema(t),
    defaultValues: {
      passengerGrams: formatInputWeight(payload.passengerGrams || null),
      waterGrams: formatInputWeight(payload.waterGrams || null),
      gasGrams: formatInputWeight(payload.gasGrams || null),
      extras: payload.extras.map(({ name, weightGrams }) => ({
        name,
        weightGrams: formatInputWeight(weightGrams),
      })),
    },
    onSave: updatePayload,
  });

  return (
    <FormScreen title={t('payload.editLoad')} editor={editor}>
      <TextField
        name="passengerGrams"
        nextName="waterGrams"
        label={t('payload.passengers')}
        hint={t('payload.passengersHint')}
        inputMode="decimal"
        suffix="kg"
      />
      <Columns>
        <TextField
          name="waterGrams"
          nextName="gasGrams"
          label={t('payload.water')}
          inputMode="decimal"
          suffix="L"
        />
        <TextField name="gasGrams" label={t('payload.gas')} inputMode="decimal" suffix="kg" />
      </Columns>
      <Caption>{t('payload.suppliesHint')}</Caption>
      <ExtrasFields />
    </FormScreen>
  );
}
