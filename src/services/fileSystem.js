import { Directory, File, Paths } from 'expo-file-system';

const APP_CACHE_DIRECTORY = 'Roadstow';
const LIBRARY_CACHE_DIRECTORIES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

export function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/** Creates an empty file that `clearCache` deletes. */
export function createCacheFile(fileName) {
  const file = new File(Paths.cache, APP_CACHE_DIRECTORY, fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** Deletes exports and every temporary copy of the user's data. */
export async function clearCache() {
  for (const name of [APP_CACHE_DIRECTORY, ...LIBRARY_CACHE_DIRECTORIES]) {
    deleteIfExists(new Directory(Paths.cache, name));
  }
}
