import { ignoreError } from '../domain/promises';

const EDITOR_DRAFT_KEY = 'editorDraft';

/** Stores `draft` (`{ routeName, params, values }`) while `task` takes the user out of the app. */
async function runWithStoredDraft(storage, draft, task) {
  await storage.setItem(EDITOR_DRAFT_KEY, JSON.stringify(draft));
  try {
    return await task();
  } finally {
    await storage.multiRemove([EDITOR_DRAFT_KEY]).catch(ignoreError);
  }
}

/**
 * Opens the camera or the photo library, during which Android may destroy the activity. A photo
 * that arrives after `signal` has aborted is deleted.
 */
export async function pickPhotoWithDraft(
  { services: { storage, photos } },
  { source, draft, signal },
) {
  const result = await runWithStoredDraft(storage, draft, () => photos.pickPhoto(source));
  if (!signal.aborted) return result;
  if (result.fileName) await photos.deletePhoto(result.fileName);
  return { status: 'cancelled' };
}

/** Opens the system settings. iOS ends the app when the camera permission changes there. */
export function openSettingsWithDraft({ services: { storage, device } }, draft) {
  return runWithStoredDraft(storage, draft, async () => {
    await device.openSettings();
    await new Promise((resolve) => {
      const unsubscribe = device.subscribeToForeground(() => {
        unsubscribe();
        resolve();
      });
    });
  });
}

/** Sets `editorDraft` if the previous run ended while a draft was stored. */
export async function recoverEditorDraft(store) {
  const { storage, photos } = store.services;
  const draft = JSON.parse(await storage.getItem(EDITOR_DRAFT_KEY));
  if (!draft) return;
  await storage.multiRemove([EDITOR_DRAFT_KEY]);
  const pendingFileName = await photos.recoverPendingPhoto().catch(ignoreError);
  const photoFileNames = [...draft.values.photoFileNames, pendingFileName].filter(Boolean);
  // They stay retained for this run. The next start collects those that were not saved.
  store.retainPhotos(photoFileNames);
  store.setState({
    editorDraft: { ...draft, values: { ...draft.values, photoFileNames } },
  });
}
