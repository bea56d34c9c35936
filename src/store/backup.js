import { lightFormat } from 'date-fns/lightFormat';

import { readBackup, validateBackup } from '../backup/readBackup';
import { writeBackup } from '../backup/writeBackup';
import { DataError } from '../domain/DataError';
import { getPhotoFileNames, removeMissingPhotos } from '../domain/photoReferences';

/** Writes a backup into `directory`, from `files.pickDirectory()`, and records its date. */
export async function createBackup(store, directory, onProgress) {
  const { photos } = store.services;
  const now = new Date();
  const createdAt = now.toISOString();
  const fileName = `Roadstow_${lightFormat(now, 'yyyy-MM-dd_HHmmss')}.jsonl`;
  const { data: currentData } = store.getState();
  const releasePhotos = store.retainPhotos(getPhotoFileNames(currentData));
  try {
    // One lost photo file must not make every other record impossible to back up.
    const data = removeMissingPhotos(currentData, new Set(await photos.listFileNames()));
    await directory.writeFile(fileName, (writeBytes) =>
      writeBackup({ data, createdAt, readPhotoBase64: photos.readBase64, writeBytes, onProgress }),
    );
  } catch (cause) {
    throw new DataError('backupFailed', { cause });
  } finally {
    releasePhotos();
  }
  store.actions.updateSettings({ lastBackupAt: createdAt });
}

/** Validates the whole of `file`, from `files.pickFile()`. Returns `{ createdAt, data }`. */
export function inspectBackup(file, onProgress) {
  return file.readChunks((readBytes) => validateBackup({ readBytes, onProgress }));
}

/** Replaces all data with `backup`, the result of `inspectBackup(file)`, or changes nothing. */
export async function restoreBackup(store, { file, backup, onProgress }) {
  const { photos } = store.services;
  const releasePhotos = store.retainPhotos(getPhotoFileNames(backup.data));
  try {
    // Photo files are immutable and uniquely named, so an existing one is never overwritten.
    const existingFileNames = new Set(await photos.listFileNames());
    const onPhoto = async (fileName, base64) => {
      if (!existingFileNames.has(fileName)) await photos.writeBase64(fileName, base64);
    };
    await file.readChunks((readBytes) => readBackup({ readBytes, onPhoto, onProgress }));

    const { freeListLimit, notificationsGranted, hasSeenAppPauseHint } =
      store.getState().data.settings;
    const deviceSettings = { freeListLimit, notificationsGranted, hasSeenAppPauseHint };
    const settings = { ...backup.data.settings, ...deviceSettings, lastBackupAt: backup.createdAt };
    await store.replaceData({ ...backup.data, settings });
  } finally {
    releasePhotos();
  }
}
