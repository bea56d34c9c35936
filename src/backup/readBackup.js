import { z } from 'zod';

import { DataError } from '../domain/DataError';
import { getPhotoFileNames } from '../domain/photoReferences';
import { FORMAT_VERSION, parseData } from '../domain/records';
import { createLineReader } from './createLineReader';

const MAX_HEADER_LENGTH = 1000;
const MAX_LINE_LENGTH = 100_000_000;
const NON_BASE64_PATTERN = /[^A-Za-z0-9+/=]/;

const headerSchema = z.object({
  type: z.literal('roadstowBackup'),
  formatVersion: z.int(),
  createdAt: z.iso.datetime(),
});

const photoLineSchema = z.object({
  type: z.literal('photo'),
  fileName: z.string(),
  base64: z.string(),
});

const endLineSchema = z.object({ type: z.literal('end') });

/**
 * Reads a whole backup and returns `{ createdAt, data }`. `onPhoto(fileName, base64)` receives
 * only names that the validated records refer to, so a name is never a path.
 */
export async function readBackup({ readBytes, onPhoto, onProgress }) {
  const readLine = createLineReader(readBytes);

  async function parseNextLine(
    parse,
    { maxLength = MAX_LINE_LENGTH, errorCode = 'backupDamaged' } = {},
  ) {
    try {
      return parse(JSON.parse(await readLine(maxLength)));
    } catch (cause) {
      throw new DataError(errorCode, { cause });
    }
  }

  const { formatVersion, createdAt } = await parseNextLine(headerSchema.parse, {
    maxLength: MAX_HEADER_LENGTH,
    errorCode: 'notABackup',
  });
  if (formatVersion > FORMAT_VERSION) throw new DataError('newerFormat', { formatVersion });

  const data = await parseNextLine((line) => parseData(line.data));
  const pendingFileNames = new Set(getPhotoFileNames(data));
  const photoCount = pendingFileNames.size;
  while (pendingFileNames.size > 0) {
    const { fileName, base64 } = await parseNextLine(photoLineSchema.parse);
    if (!pendingFileNames.delete(fileName)) throw new DataError('backupDamaged');
    await onPhoto(fileName, base64);
    onProgress(1 - pendingFileNames.size / photoCount);
  }
  await parseNextLine(endLineSchema.parse);
  return { createdAt, data };
}

function assertBase64(fileName, base64) {
  if (base64.length % 4 !== 0 || NON_BASE64_PATTERN.test(base64))
    throw new DataError('backupDamaged');
}

/** Like `readBackup`, but checks the photos instead of passing them on. */
export function validateBackup({ readBytes, onProgress }) {
  return readBackup({ readBytes, onPhoto: assertBase64, onProgress });
}
