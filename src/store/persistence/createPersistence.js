import { DataError } from '../../domain/DataError';
import { createEmptyData } from '../../domain/records';
import { createTaskQueue, ignoreError, yieldToEventLoop } from '../../domain/promises';
import { createDatabase } from './createDatabase';
import { createPhotoCollector } from './createPhotoCollector';
import { readRecoveryCopy, writeRecoveryCopy } from './recoveryCopy';

function toDataError(error, code) {
  return error instanceof DataError ? error : new DataError(code, { cause: error });
}

/**
 * Moves `data` between the store and the device. Every operation goes through one queue.
 * `savedData` is the last `data` that was written completely.
 */
export function createPersistence({ getState, setState }, services) {
  const database = createDatabase(services.storage);
  const enqueueTask = createTaskQueue();
  const photoCollector = createPhotoCollector({
    getState,
    database,
    enqueueTask,
    photos: services.photos,
  });

  function setLoadedData(data) {
    setState({ data, savedData: data, loadStatus: 'ready', loadError: null, recoveryCopy: null });
  }

  async function loadData() {
    let data = null;
    let loadError = null;
    try {
      data = await database.loadData();
    } catch (error) {
      loadError = toDataError(error, 'loadFailed');
    }
    const recoveryCopy = data ? null : await readRecoveryCopy(services);
    if (loadError || recoveryCopy) setState({ loadStatus: 'failed', loadError, recoveryCopy });
    else setLoadedData(data ?? createEmptyData());
  }

  /** Undoes the part of a failed operation that reached the storage. */
  async function rewriteSavedData() {
    const { loadStatus, savedData } = getState();
    if (loadStatus === 'ready') await database.saveData(savedData).catch(ignoreError);
  }

  async function saveChanges() {
    const { data, savedData } = getState();
    if (data === savedData) return;
    try {
      await database.saveData(data);
    } catch (error) {
      setState({ data: savedData, saveError: toDataError(error, 'saveFailed') });
      await rewriteSavedData();
      return;
    }
    setState({ savedData: data });
    await photoCollector.collectRemovedPhotos(savedData);
  }

  async function replaceData(data) {
    const { savedData } = getState();
    try {
      await database.replaceData(data);
    } catch (error) {
      await rewriteSavedData();
      throw toDataError(error, 'saveFailed');
    }
    setLoadedData(data);
    await photoCollector.collectRemovedPhotos(savedData);
  }

  async function deleteAllData() {
    // The recovery copy goes first; otherwise an interruption would offer the deleted data again.
    await services.recoveryFile.deleteFile();
    try {
      await database.deleteData();
    } catch (error) {
      await rewriteSavedData();
      throw error;
    }
    setLoadedData(createEmptyData());
    await Promise.all([services.photos.deleteAllPhotos(), services.files.clearCache()]);
  }

  /** Resolves to true once every change so far is saved, and to false if it was rolled back. */
  async function writeChanges(delay) {
    const { saveError } = getState();
    await delay;
    await enqueueTask(saveChanges);
    return getState().saveError === saveError;
  }

  return {
    loadData: () => enqueueTask(loadData),
    replaceData: (data) => enqueueTask(() => replaceData(data)),
    deleteAllData: () => enqueueTask(deleteAllData),
    saveRecoveryCopy: () => enqueueTask(() => writeRecoveryCopy(services, getState().savedData)),
    retainPhotos: photoCollector.retainPhotos,
    collectOrphanedPhotos: photoCollector.collectOrphanedPhotos,

    flushWrites: () => writeChanges(),

    /** Like `flushWrites`, but lets the current frame be drawn first. */
    flushWritesAfterFrame: () => writeChanges(yieldToEventLoop()),
  };
}
