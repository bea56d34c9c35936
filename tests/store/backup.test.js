import fc from 'fast-check';

import { createMemoryFile } from '../../dev/fakes/memoryFiles';
import { selectIsPremium } from '../../src/store/selectors';
import { assertProperty } from '../support/assertProperty';
import { restoreBackupFile, writeBackupFile } from '../support/backupFiles';
import {
  buildDocument,
  buildList,
  buildNextService,
  buildServiceEntry,
  readStoredData,
} from '../support/seedData';
import { startSeededStore } from '../support/startTestStore';

const DOCUMENT_PHOTOS = ['1.jpg', '2.jpg', '3.jpg', '4.jpg', '5.jpg'];
const SEED = {
  lists: [
    buildList({ items: [{ name: 'Étagère 🚐', note: 'Two\nlines', photoFileName: 'item.jpg' }] }),
  ],
  documents: [buildDocument({ photoFileNames: DOCUMENT_PHOTOS })],
  serviceEntries: [buildServiceEntry()],
  nextService: buildNextService(),
};

async function readPhotos({ photos }) {
  const fileNames = await photos.listFileNames();
  return new Map(
    await Promise.all(fileNames.map(async (name) => [name, await photos.readBase64(name)])),
  );
}

async function writeEditedBackup(store, editText) {
  const bytes = await (await writeBackupFile(store)).readAllBytes();
  return createMemoryFile('edited.jsonl', Buffer.from(editText(Buffer.from(bytes).toString())));
}

test('restores equal records and byte-equal photos after everything was deleted', async () => {
  const store = await startSeededStore(SEED);
  // Each photo differs and is larger than one read chunk.
  for (const name of DOCUMENT_PHOTOS)
    await store.services.photos.writeBase64(name, Buffer.alloc(500_000, name).toString('base64'));
  const file = await writeBackupFile(store);
  const { data } = store.getState();
  const photos = await readPhotos(store.services);
  await store.deleteAllData();

  await restoreBackupFile(store, file);

  expect(await readStoredData(store.services)).toEqual({ ...data, settings: expect.anything() });
  expect(await readPhotos(store.services)).toEqual(photos);
});

test('deletes the photos of the data that it replaces', async () => {
  const file = await writeBackupFile(await startSeededStore());
  const store = await startSeededStore(SEED);

  await restoreBackupFile(store, file);

  expect(await store.services.photos.listFileNames()).toEqual([]);
});

test('restores neither an entitlement nor a raised list limit', async () => {
  const premiumStore = await startSeededStore({
    billing: 'premium',
    settings: { freeListLimit: 99 },
  });
  const file = await writeBackupFile(premiumStore);
  const store = await startSeededStore();

  await restoreBackupFile(store, file);

  expect(selectIsPremium(store.getState())).toBe(false);
  expect(store.getState().data.settings.freeListLimit).toBe(2);
});

test('restores more lists than the free limit', async () => {
  const file = await writeBackupFile(
    await startSeededStore({ lists: ['A', 'B', 'C'].map((name) => buildList({ name })) }),
  );
  const store = await startSeededStore();

  await restoreBackupFile(store, file);

  expect(store.getState().data.lists).toHaveLength(3);
});

test('backs up the other records when a photo file is lost', async () => {
  const store = await startSeededStore(SEED);
  await store.services.photos.deletePhoto('item.jpg');

  await restoreBackupFile(store, await writeBackupFile(store));

  expect(store.getState().data.itemsByListId.trip).toMatchObject([
    { name: 'Étagère 🚐', photoFileName: null },
  ]);
});

test('reads a backup that Windows saved with a byte order mark and CRLF', async () => {
  const file = await writeEditedBackup(
    await startSeededStore(SEED),
    (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
  );
  const store = await startSeededStore();

  await restoreBackupFile(store, file);

  expect(await store.services.photos.listFileNames()).toHaveLength(6);
});

test.each([
  [
    'a newer format',
    (text) => text.replace('"formatVersion":1', '"formatVersion":2'),
    'newerFormat',
  ],
  [
    'a photo name that is a path',
    (text) => text.replaceAll('item.jpg', '../item.jpg'),
    'backupDamaged',
  ],
  [
    'a photo that no record names',
    (text) => text.replace('"fileName":"item.jpg"', '"fileName":"../x.jpg"'),
    'backupDamaged',
  ],
  [
    'a list without items',
    (text) => text.replace('"itemsByListId":{"trip"', '"itemsByListId":{"other"'),
    'backupDamaged',
  ],
  ['an impossible date', (text) => text.replace('2027-08-20', '2027-02-30'), 'backupDamaged'],
])('refuses %s before it writes a photo', async (description, editText, expectedCode) => {
  const file = await writeEditedBackup(await startSeededStore(SEED), editText);
  const store = await startSeededStore();

  await expect(restoreBackupFile(store, file)).rejects.toMatchObject({ code: expectedCode });
  expect(await store.services.photos.listFileNames()).toEqual([]);
});

test('refuses a backup cut off at any byte', async () => {
  const store = await startSeededStore(SEED);
  const bytes = await (await writeBackupFile(store)).readAllBytes();

  await assertProperty(
    fc.asyncProperty(fc.nat(bytes.length - 2), async (length) => {
      const file = createMemoryFile('cut.jsonl', bytes.subarray(0, length));
      await expect(restoreBackupFile(store, file)).rejects.toMatchObject({ name: 'DataError' });
    }),
  );
});

test('refuses arbitrary bytes as not a backup', async () => {
  const store = await startSeededStore();

  await assertProperty(
    fc.asyncProperty(fc.uint8Array(), async (bytes) => {
      await expect(restoreBackupFile(store, createMemoryFile('any', bytes))).rejects.toMatchObject({
        code: 'notABackup',
      });
    }),
  );
});
