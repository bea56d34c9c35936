import { createBackup, inspectBackup, restoreBackup } from '../../src/store/backup';

const onProgress = () => {};

/** Writes a backup and returns it as the file picker would. */
export async function writeBackupFile(store) {
  const { files } = store.services;
  await createBackup(store, await files.pickDirectory(), onProgress);
  return files.pickFile();
}

export async function restoreBackupFile(store, file) {
  await restoreBackup(store, { file, backup: await inspectBackup(file, onProgress), onProgress });
}
