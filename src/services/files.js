import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';

import { yieldToEventLoop } from '../domain/promises';
import { clearCache, createCacheFile, deleteIfExists } from './fileSystem';

const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function runWithHandle(file, mode, task) {
  const handle = file.open(mode);
  try {
    return await task(handle);
  } finally {
    handle.close();
  }
}

// FileHandle is synchronous, so each read first lets the screen draw its progress.
async function readChunk(handle, length) {
  await yieldToEventLoop();
  return handle.readBytes(length);
}

/** Resolves to a cached copy of the file that the user picks, or null on cancel. */
async function pickFile() {
  // Providers report unreliable MIME types for .md, .csv and .jsonl, so the parsers judge the file.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return {
    name: assets[0].name,
    size: file.size,
    readAllBytes: () => file.bytes(),
    readChunks: (read) =>
      runWithHandle(file, FileMode.ReadOnly, (handle) =>
        read((length) => readChunk(handle, length)),
      ),
    deleteCopy: () => deleteIfExists(file),
  };
}

// A picked directory is a content:// URI on Android, so the file is built in the cache and copied.
async function writeFile(directory, fileName, write) {
  const file = createCacheFile(fileName);
  try {
    await runWithHandle(file, FileMode.WriteOnly, (handle) =>
      write((bytes) => handle.writeBytes(bytes)),
    );
    await file.copy(directory);
  } finally {
    deleteIfExists(file);
  }
}

/** Resolves to the directory that the user picks, or null on cancel. */
async function pickDirectory() {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { writeFile: (fileName, write) => writeFile(directory, fileName, write) };
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}

export const fileService = { pickFile, pickDirectory, clearCache };
