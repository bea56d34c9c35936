import { ignoreError } from '../domain/promises';

const EDITOR_DRAFT_KEY = 'editorDraft';

/**
 * Opens the camera or the photo library. Android may destroy the activity meanwhile, so `draft`
 * (`{ routeName, params, values }`) is stored until the picker returns. A photo that arrives after
 * `signal` has aborted is deleted.
 */
export async function pickPhotoWithDraft({ services }, { source, draft, signal }) {
  await services.storage.setItem(EDITOR_DRAFT_KEY, JSON.stringify(draft));
  try {
    const result = await services.photos.pickPhoto(source);
    if (!signal.aborted) return result;
    if (result.fileName) await services.photos.deletePhoto(result.fileName);
    return { status: 'cancelled' };
  } finally {
    await services.storage.multiRemove([EDITOR_DRAFT_KEY]).catch(ignoreError);
  }
}

/** Sets `editorDraft` if the previous run ended while the picker was open. */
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
