import fc from 'fast-check';

import { getPhotoFileNames } from '../../src/domain/photoReferences';
import { ignoreError } from '../../src/domain/promises';
import { assertProperty } from '../support/assertProperty';
import { restoreBackupFile, writeBackupFile } from '../support/backupFiles';
import { createTestServices } from '../support/createTestServices';
import { buildDocument, buildList } from '../support/seedData';
import { startSeededStore, startTestStore, waitForSubscribers } from '../support/startTestStore';
import { createFaultyDisk, FAULT_TYPES } from './createFaultyDisk';

// More than the writes and deletions of one restore.
const MAX_WRITE_COUNT = 32;

function buildSeed(name) {
  return {
    lists: [buildList({ name, items: [{ name, photoFileName: `${name}.jpg` }] })],
    documents: [buildDocument({ title: name, photoFileNames: ['shared.jpg'] })],
  };
}

function omitSettings({ settings, ...records }) {
  return records;
}

test('a restore interrupted at any write leaves the old data or the new, whole', async () => {
  const sourceStore = await startSeededStore(buildSeed('new'));
  const file = await writeBackupFile(sourceStore);
  const newData = sourceStore.getState().data;

  await assertProperty(
    fc.asyncProperty(
      fc.constantFrom(...FAULT_TYPES),
      fc.nat(MAX_WRITE_COUNT),
      async (type, writeCount) => {
        const disk = createFaultyDisk();
        const connection = disk.openConnection();
        const store = await startSeededStore({ ...buildSeed('old'), ...connection });
        const oldData = store.getState().data;

        connection.scheduleFault({ type, writeCount });
        restoreBackupFile(store, file).catch(ignoreError);
        await waitForSubscribers();

        const { getState, services } = await startTestStore(
          createTestServices(disk.openConnection()),
        );
        expect([oldData, newData].map(omitSettings)).toContainEqual(omitSettings(getState().data));
        expect(new Set(await services.photos.listFileNames())).toEqual(
          getPhotoFileNames(getState().data),
        );
      },
    ),
    { numRuns: 150 },
  );
});
