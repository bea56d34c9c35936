import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createMemoryFile } from '../../dev/fakes/memoryFiles';
import { parseData } from '../../src/domain/records';
import { toStorageEntries } from '../../src/store/persistence/storageFormat';
import { restoreBackupFile } from '../support/backupFiles';
import { createTestServices } from '../support/createTestServices';
import { readStoredData } from '../support/seedData';
import { startSeededStore, startTestStore } from '../support/startTestStore';

// These files are what released versions wrote. Add new ones; never edit one.
function readFixtures(directoryName) {
  const directory = path.join(__dirname, '../fixtures/formats', directoryName);
  return readdirSync(directory).map((fileName) => [
    fileName,
    readFileSync(path.join(directory, fileName)),
  ]);
}

function parseLines(bytes) {
  return bytes.toString().trim().split('\n').map(JSON.parse);
}

function startOnStorage(bytes) {
  const storage = createFakeStorage(new Map(Object.entries(JSON.parse(bytes))));
  return startTestStore(createTestServices({ storage }));
}

/** Returns `[path, value]` for each leaf, with array indexes and list ids left out of the path. */
function listLeaves(value, fieldPath = '') {
  if (value === null || typeof value !== 'object' || value.length === 0)
    return [[fieldPath, value]];
  const isCollection = Array.isArray(value) || fieldPath.endsWith('ByListId');
  return Object.entries(value).flatMap(([key, child]) =>
    listLeaves(child, `${fieldPath}/${isCollection ? '*' : key}`),
  );
}

function findUnfilledFields(datasets) {
  const leaves = datasets.flatMap((data) => listLeaves(parseData(data)));
  const filledPaths = leaves
    .filter(([, value]) => value !== null && value.length !== 0)
    .map(([fieldPath]) => fieldPath);
  return leaves.filter(
    ([fieldPath]) =>
      !filledPaths.includes(fieldPath) &&
      !filledPaths.some((other) => other.startsWith(`${fieldPath}/`)),
  );
}

test.each(readFixtures('storage'))('opens the stored data %s whole', async (fileName, bytes) => {
  const storedValues = Object.entries(JSON.parse(bytes)).map(([key, json]) => [
    key,
    JSON.parse(json),
  ]);

  const store = await startOnStorage(bytes);

  expect(Object.fromEntries(toStorageEntries(store.getState().data, 1))).toMatchObject(
    Object.fromEntries(storedValues),
  );
});

test.each(readFixtures('backups'))('restores the backup %s whole', async (fileName, bytes) => {
  const [{ createdAt }, { data }, ...photoLines] = parseLines(bytes).slice(0, -1);
  const store = await startSeededStore();

  await restoreBackupFile(store, createMemoryFile(fileName, bytes));

  expect(await readStoredData(store.services)).toMatchObject({
    ...data,
    settings: { ...data.settings, hasSeenAppPauseHint: true, lastBackupAt: createdAt },
  });
  for (const line of photoLines)
    expect(await store.services.photos.readBase64(line.fileName)).toBe(line.base64);
});

test('the storage fixtures together fill every field of every record type', async () => {
  const datasets = [];
  for (const [, bytes] of readFixtures('storage'))
    datasets.push((await startOnStorage(bytes)).getState().data);

  expect(findUnfilledFields(datasets)).toEqual([]);
});

test('the backup fixtures together fill every field of every record type', () => {
  const datasets = readFixtures('backups').map(([, bytes]) => parseLines(bytes)[1].data);

  expect(findUnfilledFields(datasets)).toEqual([]);
});
