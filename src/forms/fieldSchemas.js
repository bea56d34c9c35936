import { z } from 'zod';

import { parseDistance } from '../domain/distance';
import { parseItemWeight } from '../domain/weight';

export function createOptionalTextSchema(t, maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, t('form.tooLong', { max: maxLength }));
}

export function createTextSchema(t, maxLength) {
  return createOptionalTextSchema(t, maxLength).min(1, t('form.required'));
}

/** Converts typed text with `parse`, which returns null for invalid text. Empty text gives null. */
export function createNumberSchema(parse, message) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') return null;
      const number = parse(text);
      if (number === null) context.addIssue(message);
      return number;
    });
}

/** Rejects the null that an empty number or date field gives. */
export function requireValue(t, schema) {
  return schema.refine((value) => value !== null, t('form.required'));
}

export const optionalDateSchema = z.string().nullable();

export function createDistanceSchema(t, unit) {
  return createNumberSchema((text) => parseDistance(text, unit), t('form.invalidDistance'));
}

/** Takes kilograms and gives grams. */
export function createWeightSchema(t) {
  return createNumberSchema(parseItemWeight, t('form.invalidWeight'));
}
