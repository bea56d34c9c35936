import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { fileService } from '../../src/services/files';
import { createCacheFile } from '../../src/services/fileSystem';
import { recoveryFileService } from '../../src/services/recoveryFile';

jest.mock('expo-document-picker');

function mockPickedDirectory(name) {
  const directory = new Directory(Paths.document, name);
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return directory;
}

test('reads a picked file in chunks', async () => {
  const cachedCopy = createCacheFile('copy');
  cachedCopy.write(Uint8Array.of(1, 2, 3));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: cachedCopy.uri, name: 'list.csv' }],
  });
  const file = await fileService.pickFile();

  const chunks = await file.readChunks(async (readBytes) => [
    await readBytes(2),
    await readBytes(2),
    await readBytes(2),
  ]);

  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
});

test('writes a file into the picked directory', async () => {
  const pickedDirectory = mockPickedDirectory('complete');
  const directory = await fileService.pickDirectory();

  await directory.writeFile('backup.jsonl', async (writeBytes) => writeBytes(Uint8Array.of(65)));

  expect(await new File(pickedDirectory, 'backup.jsonl').text()).toBe('A');
});

test('leaves no partial file when writing fails', async () => {
  const pickedDirectory = mockPickedDirectory('partial');
  const directory = await fileService.pickDirectory();

  await expect(
    directory.writeFile('backup.jsonl', () => Promise.reject(new Error('ENOSPC'))),
  ).rejects.toThrow('ENOSPC');

  expect(pickedDirectory.list()).toEqual([]);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'treats %s as a cancel',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

    expect(await fileService.pickDirectory()).toBeNull();
  },
);

test('clears the files that the app cached', async () => {
  const file = createCacheFile('Trip.pdf');

  await fileService.clearCache();

  expect(file.exists).toBe(false);
});

test('replaces the recovery file', async () => {
  await recoveryFileService.writeText('first');

  await recoveryFileService.writeText('second');

  expect(await recoveryFileService.readText()).toBe('second');
});
