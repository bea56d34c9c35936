import { z } from 'zod';

import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MAX_STORAGE_LOCATION_LENGTH,
} from '../../domain/limits';
import { parseWholeNumber } from '../../domain/numbers';
import {
  createOptionalTextSchema,
  createTextSchema,
  createWeightSchema,
} from '../../forms/fieldSchemas';

export function createItemSchema(t) {
  const isValidQuantity = (quantity) => quantity >= 1 && quantity <= MAX_QUANTITY;
  return z.looseObject({
    name: createTextSchema(t, MAX_ITEM_NAME_LENGTH),
    categoryName: createOptionalTextSchema(t, MAX_CATEGORY_NAME_LENGTH),
    quantity: z
      .string()
      .transform(parseWholeNumber)
      .refine(isValidQuantity, t('form.outOfRange', { min: 1, max: MAX_QUANTITY })),
    weightGrams: createWeightSchema(t),
    storageLocation: createOptionalTextSchema(t, MAX_STORAGE_LOCATION_LENGTH),
    note: createOptionalTextSchema(t, MAX_NOTE_LENGTH),
  });
}

export function getItemFormValues({ item, categoryName, formatter }) {
  return {
    name: item?.name ?? '',
    categoryName: categoryName ?? '',
    quantity: String(item?.quantity ?? 1),
    weightGrams: formatter.formatInputWeight(item?.weightGrams ?? null),
    storageLocation: item?.storageLocation ?? '',
    note: item?.note ?? '',
    photoFileNames: item?.photoFileName ? [item.photoFileName] : [],
  };
}
