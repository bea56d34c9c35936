import { File, Paths } from 'expo-file-system';

import { createCacheFile, deleteIfExists } from './fileSystem';

const FILE_NAME = 'recovery.json';

function getFile() {
  return new File(Paths.document, FILE_NAME);
}

export const recoveryFileService = {
  /** Rejects if the file does not exist. */
  readText: () => getFile().text(),
  deleteFile: async () => deleteIfExists(getFile()),

  // `write` is not atomic, so the previous copy is replaced only by a complete file.
  async writeText(text) {
    const temporaryFile = createCacheFile(FILE_NAME);
    temporaryFile.write(text);
    await temporaryFile.move(getFile(), { overwrite: true });
  },
};
