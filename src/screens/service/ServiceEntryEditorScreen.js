import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Caption from '../../components/Caption';
import Columns from '../../components/Columns';
import DateField from '../../components/form/DateField';
import OptionField from '../../components/form/OptionField';
import TextField from '../../components/form/TextField';
import FormScreen from '../../components/screen/FormScreen';
import { findById } from '../../domain/collections';
import { CURRENCIES } from '../../domain/money';
import { useEditor } from '../../forms/useEditor';
import { useAppStore } from '../../hooks/useAppStore';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useRecordId } from '../../hooks/useRecordId';
import { createServiceEntrySchema, getServiceEntryValues } from './serviceEntryForm';

/** With the route parameter `completesService`, saving also sets the following service. */
export default function ServiceEntryEditorScreen({ route }) {
  const completesService = route.params?.completesService;
  const { t } = useTranslation();
  const { actions, getState } = useAppStore();
  const distanceUnit = useDistanceUnit();
  const entryId = useRecordId(route.params?.entryId);
  const [state] = useState(getState);
  const savedEntry = findById(state.data.serviceEntries, entryId);
  const defaultValues = getServiceEntryValues(
    state,
    savedEntry ?? { description: completesService ? t('service.defaultDescription') : '' },
  );
  const currencyOptions = [...new Set([defaultValues.currency, ...CURRENCIES])].map((code) => ({
    value: code,
    label: code,
  }));
  // A distance interval counts from this reading.
  const needsOdometer = completesService && state.data.nextService.intervalKm !== null;

  function saveEntry(values) {
    const entry = { id: entryId, ...values };
    if (completesService) actions.completeService({ entry, distanceUnit });
    else actions.saveServiceEntry(entry);
  }

  const editor = useEditor({
    schema: createServiceEntrySchema({ state, savedEntry, needsOdometer, t }),
    defaultValues,
    onSave: saveEntry,
  });

  function deleteEntry() {
    const confirmation = {
      title: t('common.deleteTitle', { name: savedEntry.description }),
      message: t('service.deleteMessage'),
      confirmLabel: t('service.deleteEntry'),
    };
    editor.deleteAndClose(confirmation, () => actions.deleteServiceEntry({ entryId }));
  }

  return (
    <FormScreen
      title={savedEntry ? t('service.editEntry') : t('service.newEntry')}
      editor={editor}
      deleteAction={savedEntry && { label: t('service.deleteEntry'), onPress: deleteEntry }}
    >
      <TextField
        name="description"
        nextName="odometerKm"
        label={t('service.description')}
        placeholder={t('service.descriptionExample')}
      />
      <Columns>
        <DateField name="date" label={t('service.date')} />
        <TextField
          name="odometerKm"
          nextName="costMinorUnits"
          label={t('service.odometer')}
          inputMode="numeric"
          suffix={distanceUnit}
        />
      </Columns>
      <Columns>
        <TextField name="costMinorUnits" label={t('service.cost')} inputMode="decimal" />
        <Controller
          name="currency"
          render={({ field }) => (
            <OptionField
              label={t('service.currency')}
              options={currencyOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Columns>
      <Caption>{completesService && t('service.intervalHint')}</Caption>
    </FormScreen>
  );
}
