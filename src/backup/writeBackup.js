import { getPhotoFileNames } from '../domain/photoReferences';
import { FORMAT_VERSION } from '../domain/records';

/** Writes `data` and its photos as JSON Lines, holding one photo in memory at a time. */
export async function writeBackup({ data, createdAt, readPhotoBase64, writeBytes, onProgress }) {
  const encoder = new TextEncoder();
  const writeLine = (line) => writeBytes(encoder.encode(`${JSON.stringify(line)}\n`));
  const fileNames = [...getPhotoFileNames(data)];

  await writeLine({ type: 'roadstowBackup', formatVersion: FORMAT_VERSION, createdAt });
  await writeLine({ type: 'records', data });
  for (const [index, fileName] of fileNames.entries()) {
    await writeLine({ type: 'photo', fileName, base64: await readPhotoBase64(fileName) });
    onProgress((index + 1) / fileNames.length);
  }
  await writeLine({ type: 'end' });
}
