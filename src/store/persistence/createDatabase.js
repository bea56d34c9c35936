import { DataError } from '../../domain/DataError';
import { MAX_STORED_VALUE_BYTES } from '../../domain/limits';
import { memoizeByReference } from '../../domain/memoizeByReference';
import { ignoreError } from '../../domain/promises';
import {
  ACTIVE_GENERATION_KEY,
  parseGeneration,
  readActiveGeneration,
  toStorageEntries,
} from './storageFormat';

// The value of a key that was not read or whose write failed. It equals no record.
const UNKNOWN_VALUE = Symbol('unknown value');

// Only the record that a tap changed is serialized again, not the rest of its list.
const stringifyRecord = memoizeByReference((record) => JSON.stringify(record));

function serializeValue(value) {
  const json = Array.isArray(value)
    ? `[${value.map(stringifyRecord).join(',')}]`
    : JSON.stringify(value);
  if (new TextEncoder().encode(json).length > MAX_STORED_VALUE_BYTES) {
    throw new DataError('valueTooLarge');
  }
  return json;
}

/** Keeps `data` in the key-value `storage`. Callers must not overlap calls. */
export function createDatabase(storage) {
  const storedValues = new Map();
  let activeGeneration = null;
  let highestGeneration = 0;

  function allocateGeneration() {
    highestGeneration += 1;
    return highestGeneration;
  }

  /** Registers and returns the stored keys, which a failed load may have left unknown. */
  async function scanKeys() {
    const allKeys = await storage.getAllKeys();
    const keys = allKeys.filter((key) => key === ACTIVE_GENERATION_KEY || parseGeneration(key));
    for (const key of keys) {
      if (!storedValues.has(key)) storedValues.set(key, UNKNOWN_VALUE);
    }
    highestGeneration = Math.max(highestGeneration, ...keys.map(parseGeneration));
    return keys;
  }

  function getChangedEntries(entries) {
    return [...entries].filter(([key, value]) => storedValues.get(key) !== value);
  }

  async function removeKeys(keys) {
    if (keys.length === 0) return;
    keys.forEach((key) => storedValues.set(key, UNKNOWN_VALUE));
    await storage.multiRemove(keys);
    keys.forEach((key) => storedValues.delete(key));
  }

  async function writeGeneration(data, generation) {
    const entries = toStorageEntries(data, generation);
    const writes = getChangedEntries(entries).map(([key, value]) => ({
      key,
      value,
      json: serializeValue(value),
    }));
    for (const { key, value, json } of writes) {
      storedValues.set(key, UNKNOWN_VALUE);
      await storage.setItem(key, json);
      storedValues.set(key, value);
    }
    activeGeneration = generation;
    // `data` is saved at this point. Obsolete keys that remain are removed by the next write.
    await removeKeys([...storedValues.keys()].filter((key) => !entries.has(key))).catch(
      ignoreError,
    );
  }

  return {
    /** Returns the stored data, or null if there is none. Writes nothing. */
    async loadData() {
      const keys = await scanKeys();
      if (!keys.includes(ACTIVE_GENERATION_KEY)) return null;

      const { data, generation } = await readActiveGeneration(storage);
      activeGeneration = generation;
      toStorageEntries(data, generation).forEach((value, key) => storedValues.set(key, value));
      return data;
    },

    /** Writes the keys whose values changed. */
    saveData: (data) => writeGeneration(data, activeGeneration ?? allocateGeneration()),

    /** Writes a new generation and activates it last, so the replacement is atomic. */
    async replaceData(data) {
      await scanKeys();
      await writeGeneration(data, allocateGeneration());
    },

    async deleteData() {
      await scanKeys();
      await removeKeys([ACTIVE_GENERATION_KEY]);
      activeGeneration = null;
      await removeKeys([...storedValues.keys()]).catch(ignoreError);
    },

    /** Returns false while a failed write may have left something other than `data` in storage. */
    isStored: (data) => getChangedEntries(toStorageEntries(data, activeGeneration)).length === 0,
  };
}
