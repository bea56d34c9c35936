import { z } from 'zod';

import { DOCUMENT_TYPES } from './deadlines';
import { DEFAULT_DEPARTURE_STEPS } from './departureCheck';
import { DISTANCE_UNITS } from './distance';
import { LIST_TYPES } from './lists';
import { ITEM_STATUSES } from './progress';

/** The version of the records, in storage and in backups. A field with a default needs no new one. */
export const FORMAT_VERSION = 1;

export const APPEARANCES = ['system', 'light', 'dark'];

// Ids become parts of storage keys and links, and photo file names become paths.
const id = z.string().regex(/^[a-z\d][\w-]*$/i);
const photoFileNameSchema = z.string().regex(/^[\w-]{1,80}\.jpg$/);

const timestamp = z.iso.datetime();
const calendarDate = z.iso.date();
const count = z.number().int().nonnegative();
const allowNull = (schema) => schema.nullable().default(null);

const vehicleSchema = z.object({
  id,
  name: z.string(),
  createdAt: timestamp,
  odometerKm: allowNull(count),
  odometerDate: allowNull(calendarDate),
  plate: z.string().default(''),
  heightCm: allowNull(count),
  widthCm: allowNull(count),
  lengthCm: allowNull(count),
  maxWeightKg: allowNull(count),
  readyWeightKg: allowNull(count),
});

// A null `language` or `distanceUnit` follows the device.
const settingsSchema = z.object({
  language: allowNull(z.string()),
  appearance: z.enum(APPEARANCES).default('system'),
  defaultLeadDays: z.array(count).default([30]),
  distanceUnit: allowNull(z.enum(DISTANCE_UNITS)),
  freeListLimit: count.default(2),
  notificationsGranted: z.boolean().default(false),
  hasSeenAppPauseHint: z.boolean().default(false),
  lastBackupAt: allowNull(timestamp),
});

const listSchema = z.object({
  id,
  name: z.string(),
  type: z.enum(LIST_TYPES),
  createdAt: timestamp,
  updatedAt: timestamp,
  archived: z.boolean(),
  itemOrder: z.enum(['added', 'name']).default('added'),
  departureDate: allowNull(calendarDate),
  returnDate: allowNull(calendarDate),
});

const categorySchema = z.object({
  id,
  listId: id,
  name: z.string(),
  sortOrder: count,
  icon: allowNull(z.string()),
});

const itemSchema = z.object({
  id,
  listId: id,
  categoryId: id.nullable(),
  name: z.string(),
  quantity: count,
  note: z.string(),
  storageLocation: z.string(),
  weightGrams: count.nullable(),
  photoFileName: photoFileNameSchema.nullable(),
  status: z.enum(ITEM_STATUSES),
  updatedAt: timestamp,
});

const documentSchema = z.object({
  id,
  type: z.enum(DOCUMENT_TYPES),
  title: z.string(),
  issueDate: calendarDate.nullable(),
  expiryDate: calendarDate,
  reminderLeadDays: z.array(count),
  photoFileNames: z.array(photoFileNameSchema),
  note: z.string(),
  notificationIds: z.array(z.string()),
});

const serviceEntrySchema = z.object({
  id,
  date: calendarDate,
  odometerKm: count.nullable(),
  description: z.string(),
  costMinorUnits: count.nullable(),
  currency: z.string().regex(/^[A-Z]{3}$/),
});

const nextServiceSchema = z.object({
  dueDate: calendarDate,
  dueOdometerKm: count.nullable(),
  intervalMonths: count.nullable(),
  intervalKm: count.nullable(),
  reminderLeadDays: z.array(count),
});

const payloadSchema = z.object({
  passengerGrams: count.default(0),
  waterGrams: count.default(0),
  gasGrams: count.default(0),
  extras: z.array(z.object({ name: z.string(), weightGrams: count })).default([]),
  packingListId: allowNull(id),
});

const departureCheckSchema = z.object({
  steps: z.array(z.object({ id, title: z.string().nullable() })).default(DEFAULT_DEPARTURE_STEPS),
  checkedStepIds: z.array(id).default([]),
  checkDate: allowNull(calendarDate),
});

/** The schema of each property of `data`, apart from `categoriesByListId` and `itemsByListId`. */
export const RECORD_SCHEMAS = {
  settings: settingsSchema,
  lists: z.array(listSchema),
  documents: z.array(documentSchema),
  serviceEntries: z.array(serviceEntrySchema),
  vehicle: vehicleSchema.nullable(),
  nextService: nextServiceSchema.nullable(),
  payload: payloadSchema.prefault({}),
  departureCheck: departureCheckSchema.prefault({}),
};

export const entitlementSchema = z.object({
  isPremium: z.boolean(),
  isTrial: z.boolean(),
  expiresAt: timestamp.nullable(),
  lastCheckedAt: timestamp,
  hasUnseenLapse: z.boolean().default(false),
});

export function createVehicle(fields) {
  return vehicleSchema.parse(fields);
}

export function createEmptyData() {
  return {
    settings: settingsSchema.parse({}),
    lists: [],
    documents: [],
    serviceEntries: [],
    vehicle: null,
    nextService: null,
    payload: payloadSchema.parse({}),
    departureCheck: departureCheckSchema.parse({}),
    categoriesByListId: {},
    itemsByListId: {},
  };
}

function hasUniqueIds(records) {
  return new Set(records.map((record) => record.id)).size === records.length;
}

function hasConsistentIds({ lists, documents, serviceEntries, categoriesByListId, itemsByListId }) {
  const matchesLists = (recordsByListId) =>
    Object.keys(recordsByListId).length === lists.length &&
    lists.every(
      (list) =>
        Object.hasOwn(recordsByListId, list.id) &&
        recordsByListId[list.id].every((record) => record.listId === list.id),
    ) &&
    hasUniqueIds(Object.values(recordsByListId).flat());
  return (
    [lists, documents, serviceEntries].every(hasUniqueIds) &&
    [categoriesByListId, itemsByListId].every(matchesLists)
  );
}

/** Validates every record of `data` from a file, and fills in defaults. Throws if invalid. */
export function parseData(data) {
  const schema = z.object({
    ...RECORD_SCHEMAS,
    vehicle: vehicleSchema,
    categoriesByListId: z.record(id, z.array(categorySchema)),
    itemsByListId: z.record(id, z.array(itemSchema)),
  });
  return schema.refine(hasConsistentIds).parse(data);
}
