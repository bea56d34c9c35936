import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Caption from '../../components/Caption';
import Columns from '../../components/Columns';
import DateField from '../../components/form/DateField';
import TextField from '../../components/form/TextField';
import ReminderField from '../../components/reminders/ReminderField';
import FormScreen from '../../components/screen/FormScreen';
import SectionHeader from '../../components/SectionHeader';
import { parseWholeNumber } from '../../domain/numbers';
import {
  createDistanceSchema,
  createNumberSchema,
  optionalDateSchema,
  requireValue,
} from '../../forms/fieldSchemas';
import { useEditor } from '../../forms/useEditor';
import { useAppStore, useFormatter } from '../../hooks/useAppStore';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';

const MAX_INTERVAL_MONTHS = 120;
const NEW_SERVICE = { dueDate: null, dueOdometerKm: null, intervalMonths: 12, intervalKm: null };

function parseIntervalMonths(text) {
  const monthCount = parseWholeNumber(text);
  return monthCount >= 1 && monthCount <= MAX_INTERVAL_MONTHS ? monthCount : null;
}

function createSchema(t, unit) {
  // A service always has a date, so a distance interval needs one in months too.
  const hasTimeInterval = ({ intervalMonths, intervalKm }) =>
    intervalKm === null || intervalMonths !== null;
  return z
    .object({
      dueDate: requireValue(t, optionalDateSchema),
      dueOdometerKm: createDistanceSchema(t, unit),
      intervalMonths: createNumberSchema(
        parseIntervalMonths,
        t('form.outOfRange', { min: 1, max: MAX_INTERVAL_MONTHS }),
      ),
      intervalKm: createDistanceSchema(t, unit),
      reminderLeadDays: z.array(z.number()),
    })
    .refine(hasTimeInterval, {
      path: ['intervalMonths'],
      message: t('service.intervalNeedsMonths'),
    });
}

export default function NextServiceEditorScreen() {
  const { t } = useTranslation();
  const { actions, getState } = useAppStore();
  const formatter = useFormatter();
  const unit = useDistanceUnit();
  const [{ data }] = useState(getState);
  const service = data.nextService ?? {
    ...NEW_SERVICE,
    reminderLeadDays: data.settings.defaultLeadDays,
  };
  const editor = useEditor({
    schema: createSchema(t, unit),
    defaultValues: {
      ...service,
      dueOdometerKm: formatter.formatInputDistance(service.dueOdometerKm, unit),
      intervalMonths: formatter.formatInputNumber(service.intervalMonths),
      intervalKm: formatter.formatInputDistance(service.intervalKm, unit),
    },
    onSave: actions.setNextService,
  });

  function deleteService() {
    const confirmation = {
      title: t('common.deleteTitle', { name: t('service.nextService') }),
      message: t('service.removePlanMessage'),
      confirmLabel: t('service.removePlan'),
    };
    editor.deleteAndClose(confirmation, () => actions.setNextService(null));
  }

  return (
    <FormScreen
      title={t('service.nextService')}
      editor={editor}
      deleteAction={data.nextService && { label: t('service.removePlan'), onPress: deleteService }}
    >
      <Columns>
        <DateField name="dueDate" label={t('service.dueDate')} />
        <TextField
          name="dueOdometerKm"
          nextName="intervalMonths"
          label={t('service.dueOdometer')}
          placeholder={t('form.optional')}
          inputMode="numeric"
          suffix={unit}
        />
      </Columns>
      <Caption>{t('service.dueHint')}</Caption>
      <ReminderField dateName="dueDate" />
      <SectionHeader title={t('service.interval')} />
      <Columns>
        <TextField
          name="intervalMonths"
          nextName="intervalKm"
          label={t('service.intervalMonths')}
          placeholder={t('form.optional')}
          inputMode="numeric"
        />
        <TextField
          name="intervalKm"
          label={t('settings.distance')}
          placeholder={t('form.optional')}
          inputMode="numeric"
          suffix={unit}
        />
      </Columns>
      <Caption>{t('service.intervalHint')}</Caption>
    </FormScreen>
  );
}
