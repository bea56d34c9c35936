import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Columns from '../../components/Columns';
import TextField from '../../components/form/TextField';
import FormScreen from '../../components/screen/FormScreen';
import { parseDimension, parseVehicleWeight } from '../../domain/dimensions';
import { MAX_PLATE_LENGTH, MAX_VEHICLE_NAME_LENGTH } from '../../domain/limits';
import {
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
} from '../../forms/fieldSchemas';
import { useEditor } from '../../forms/useEditor';
import { useActions, useFormatter, useSelector } from '../../hooks/useAppStore';

const METER_FORMAT = { divisor: 100, minimumFractionDigits: 2 };

function createSchema(t) {
  const dimensionSchema = createNumberSchema(parseDimension, t('vehicle.invalidDimension'));
  const weightSchema = createNumberSchema(parseVehicleWeight, t('vehicle.invalidWeight'));
  const hasOrderedWeights = ({ maxWeightKg, readyWeightKg }) =>
    maxWeightKg === null || readyWeightKg <= maxWeightKg;
  return z
    .object({
      name: createTextSchema(t, MAX_VEHICLE_NAME_LENGTH),
      plate: createOptionalTextSchema(t, MAX_PLATE_LENGTH),
      heightCm: dimensionSchema,
      widthCm: dimensionSchema,
      lengthCm: dimensionSchema,
      maxWeightKg: weightSchema,
      readyWeightKg: weightSchema,
    })
    .refine(hasOrderedWeights, { path: ['readyWeightKg'], message: t('vehicle.readyAboveMax') });
}

function VehicleField({ name, ...props }) {
  const { t } = useTranslation();
  return <TextField name={name} label={t(`vehicle.fields.${name}`)} {...props} />;
}

export default function VehicleEditorScreen() {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatter();
  const { updateVehicle } = useActions();
  const vehicle = useSelector((state) => state.data.vehicle);
  const editor = useEditor({
    schema: createSchema(t),
    defaultValues: {
      name: vehicle.name,
      plate: vehicle.plate,
      heightCm: formatInputNumber(vehicle.heightCm, METER_FORMAT),
      widthCm: formatInputNumber(vehicle.widthCm, METER_FORMAT),
      lengthCm: formatInputNumber(vehicle.lengthCm, METER_FORMAT),
      maxWeightKg: formatInputNumber(vehicle.maxWeightKg),
      readyWeightKg: formatInputNumber(vehicle.readyWeightKg),
    },
    onSave: updateVehicle,
  });

  return (
    <FormScreen title={t('vehicle.title')} editor={editor}>
      <VehicleField name="name" nextName="plate" autoCapitalize="words" />
      <VehicleField
        name="plate"
        nextName="heightCm"
        autoCapitalize="characters"
        autoCorrect={false}
        hint={t('vehicle.travelHint')}
      />
      <Columns>
        <VehicleField name="heightCm" nextName="widthCm" inputMode="decimal" suffix="m" />
        <VehicleField name="widthCm" nextName="lengthCm" inputMode="decimal" suffix="m" />
        <VehicleField name="lengthCm" nextName="maxWeightKg" inputMode="decimal" suffix="m" />
      </Columns>
      <VehicleField
        name="maxWeightKg"
        nextName="readyWeightKg"
        inputMode="numeric"
        suffix="kg"
        hint={t('vehicle.maxWeightHint')}
      />
      <VehicleField
        name="readyWeightKg"
        inputMode="numeric"
        suffix="kg"
        hint={t('vehicle.readyWeightHint')}
      />
    </FormScreen>
  );
}
