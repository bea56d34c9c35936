import { getPhotoFileNames } from '../../domain/photoReferences';
import { ignoreError } from '../../domain/promises';

/** Deletes a photo file once no record refers to it and nothing retains it. */
export function createPhotoCollector({ getState, database, enqueueTask, photos }) {
  const candidates = new Set();
  const retainedSets = new Set();

  function isRetained(fileName) {
    return [...retainedSets].some((fileNames) => fileNames.has(fileName));
  }

  function isReferenced(fileName) {
    const { data, savedData } = getState();
    return getPhotoFileNames(data).has(fileName) || getPhotoFileNames(savedData).has(fileName);
  }

  async function collectPhotos(fileNames) {
    fileNames.forEach((fileName) => candidates.add(fileName));
    const { loadStatus, savedData } = getState();
    // After a failed read or write the storage may refer to photos that the state does not.
    if (loadStatus !== 'ready' || (savedData.vehicle && !database.isStored(savedData))) return;
    for (const fileName of candidates) {
      if (isReferenced(fileName) || isRetained(fileName)) continue;
      candidates.delete(fileName);
      await photos.deletePhoto(fileName).catch(ignoreError);
    }
  }

  return {
    collectRemovedPhotos: (previousData) => collectPhotos(getPhotoFileNames(previousData)),

    /** Collects the files that an interrupted run left behind. */
    collectOrphanedPhotos: () =>
      enqueueTask(async () => collectPhotos(await photos.listFileNames())),

    /** Keeps `fileNames` for a draft, an Undo or a running export. Returns the release function. */
    retainPhotos(fileNames) {
      const retainedSet = new Set(fileNames);
      retainedSets.add(retainedSet);
      return function releasePhotos() {
        retainedSets.delete(retainedSet);
        enqueueTask(() => collectPhotos(retainedSet));
      };
    },
  };
}
