import { z } from 'zod';

import { DataError } from '../../domain/DataError';
import { FORMAT_VERSION, RECORD_SCHEMAS } from '../../domain/records';

export const ACTIVE_GENERATION_KEY = 'activeGeneration';

// The full item and category schemas would cost several times the JSON parse on every start.
const listRecordsSchema = z.custom(
  (records) =>
    Array.isArray(records) && records.every((record) => typeof record?.name === 'string'),
);

/** Returns the generation in the prefix of `key`, or null for a key outside the generations. */
export function parseGeneration(key) {
  const match = /^(\d+):/.exec(key);
  return match && Number(match[1]);
}

/**
 * Returns a Map of storage keys to values. Writing any prefix of it leaves a readable state: a
 * list's contents come before `lists`, and `activeGeneration` comes last.
 */
export function toStorageEntries(data, generation) {
  const entries = [
    ['formatVersion', FORMAT_VERSION],
    ...data.lists.flatMap(({ id }) => [
      [`categories:${id}`, data.categoriesByListId[id]],
      [`items:${id}`, data.itemsByListId[id]],
    ]),
    ...Object.keys(RECORD_SCHEMAS).map((name) => [name, data[name]]),
  ];
  const prefixedEntries = entries.map(([name, value]) => [`${generation}:${name}`, value]);
  return new Map([...prefixedEntries, [ACTIVE_GENERATION_KEY, generation]]);
}

/** Reads the active generation. Throws if a required value is absent or invalid. */
export async function readActiveGeneration(storage) {
  async function readValue(key, schema) {
    const json = await storage.getItem(key);
    return schema.parse(json === null ? undefined : JSON.parse(json));
  }

  async function readValues(names, keyPrefix, getSchema) {
    const readEntry = async (name) => [name, await readValue(keyPrefix + name, getSchema(name))];
    return Object.fromEntries(await Promise.all(names.map(readEntry)));
  }

  const generation = await readValue(ACTIVE_GENERATION_KEY, z.int());
  const formatVersion = await readValue(`${generation}:formatVersion`, z.int());
  if (formatVersion > FORMAT_VERSION) throw new DataError('newerFormat', { formatVersion });

  const records = await readValues(
    Object.keys(RECORD_SCHEMAS),
    `${generation}:`,
    (name) => RECORD_SCHEMAS[name],
  );
  const listIds = records.lists.map((list) => list.id);
  const [categoriesByListId, itemsByListId] = await Promise.all([
    readValues(listIds, `${generation}:categories:`, () => listRecordsSchema),
    readValues(listIds, `${generation}:items:`, () => listRecordsSchema),
  ]);
  return { generation, data: { ...records, categoriesByListId, itemsByListId } };
}
