import { z } from 'zod';

import { toCalendarDate } from '../../domain/calendarDate';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { MINOR_UNITS_PER_UNIT, parseAmount } from '../../domain/money';
import { isBelowEarlierReading, isSourceOfReading } from '../../domain/serviceLog';
import {
  createDistanceSchema,
  createNumberSchema,
  createTextSchema,
  requireValue,
} from '../../forms/fieldSchemas';
import { selectDistanceUnit, selectFormatter, selectLocale } from '../../store/selectors';

const AMOUNT_FORMAT = { divisor: MINOR_UNITS_PER_UNIT, minimumFractionDigits: 2 };
const EXAMPLE_MINOR_UNITS = 123450;

function describeLowReading(state, t) {
  const formatter = selectFormatter(state);
  const { odometerKm, odometerDate } = state.data.vehicle;
  return t('service.readingTooLow', {
    distance: formatter.formatDistance(odometerKm, selectDistanceUnit(state)),
    date: formatter.formatDate(odometerDate),
  });
}

export function createServiceEntrySchema({ state, savedEntry, needsOdometer, t }) {
  const { vehicle } = state.data;
  const example = selectFormatter(state).formatInputNumber(EXAMPLE_MINOR_UNITS, AMOUNT_FORMAT);
  const distanceSchema = createDistanceSchema(t, selectDistanceUnit(state));
  const isPlausible = (entry) =>
    isSourceOfReading(savedEntry, vehicle) || !isBelowEarlierReading(entry, vehicle);
  return z
    .object({
      description: createTextSchema(t, MAX_NOTE_LENGTH),
      date: z
        .string()
        .refine((date) => date <= toCalendarDate(new Date()), t('service.futureDate')),
      odometerKm: needsOdometer ? requireValue(t, distanceSchema) : distanceSchema,
      costMinorUnits: createNumberSchema(
        (text) => parseAmount(text, selectLocale(state)),
        t('form.invalidAmount', { example }),
      ),
      currency: z.string(),
    })
    .refine(isPlausible, { path: ['odometerKm'], error: () => describeLowReading(state, t) });
}

/** `entry` may be partial; the rest starts as today, no numbers and the region's currency. */
export function getServiceEntryValues(state, entry) {
  const formatter = selectFormatter(state);
  return {
    description: entry.description,
    date: entry.date ?? toCalendarDate(state.today),
    odometerKm: formatter.formatInputDistance(entry.odometerKm ?? null, selectDistanceUnit(state)),
    costMinorUnits: formatter.formatInputNumber(entry.costMinorUnits ?? null, AMOUNT_FORMAT),
    currency: entry.currency ?? state.deviceLocale.currencyCode,
  };
}
