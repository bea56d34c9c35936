import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Caption from '../../components/Caption';
import Columns from '../../components/Columns';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/screen/FormScreen';
import { optionalDateSchema } from '../../forms/fieldSchemas';
import { useEditor } from '../../forms/useEditor';
import { useActions, useSelector } from '../../hooks/useAppStore';
import { selectList } from '../../store/selectors';

function createSchema(t) {
  return z
    .object({ departureDate: optionalDateSchema, returnDate: optionalDateSchema })
    .refine(({ departureDate, returnDate }) => departureDate || !returnDate, {
      path: ['departureDate'],
      message: t('form.required'),
    })
    .refine(
      ({ departureDate, returnDate }) =>
        !departureDate || !returnDate || departureDate <= returnDate,
      { path: ['returnDate'], message: t('trip.returnBeforeDeparture') },
    );
}

export default function TripDatesScreen({ route }) {
  const { listId } = route.params;
  const { t } = useTranslation();
  const { updateList } = useActions();
  const list = useSelector((state) => selectList(state, listId));
  const editor = useEditor({
    schema: createSchema(t),
    defaultValues: { departureDate: list.departureDate, returnDate: list.returnDate },
    onSave: (dates) => updateList({ listId, ...dates }),
  });
  const departureDate = useWatch({ control: editor.form.control, name: 'departureDate' });

  return (
    <FormScreen title={t('trip.dates')} editor={editor}>
      <Caption variant="body">{t('trip.hint')}</Caption>
      <Columns>
        <DateField name="departureDate" label={t('trip.departure')} isOptional />
        <DateField
          name="returnDate"
          label={t('trip.return')}
          initialDate={departureDate}
          isOptional
        />
      </Columns>
    </FormScreen>
  );
}
