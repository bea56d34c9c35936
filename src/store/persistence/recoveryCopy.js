import { removeMissingPhotos } from '../../domain/photoReferences';
import { FORMAT_VERSION, parseData } from '../../domain/records';

export async function writeRecoveryCopy({ recoveryFile }, data) {
  if (!data.vehicle) return;
  const createdAt = new Date().toISOString();
  await recoveryFile.writeText(JSON.stringify({ formatVersion: FORMAT_VERSION, createdAt, data }));
}

/** Returns `{ createdAt, data }`, or null if there is no readable copy. */
export async function readRecoveryCopy({ recoveryFile, photos }) {
  try {
    const { formatVersion, createdAt, data } = JSON.parse(await recoveryFile.readText());
    if (formatVersion > FORMAT_VERSION) return null;
    // The copy may be older than the deletion of a photo.
    const fileNames = new Set(await photos.listFileNames());
    return { createdAt, data: removeMissingPhotos(parseData(data), fileNames) };
  } catch {
    return null;
  }
}
