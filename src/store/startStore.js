import { recoverEditorDraft } from './editorDraft';
import { loadCachedEntitlement } from './entitlement';
import { ignoreError } from '../domain/promises';
import { startAutosave } from './subscribers/startAutosave';
import { startClock } from './subscribers/startClock';
import { startEntitlementChecks } from './subscribers/startEntitlementChecks';
import { startLanguageSync } from './subscribers/startLanguageSync';
import { startReminderSync } from './subscribers/startReminderSync';
import { startWidgetSync } from './subscribers/startWidgetSync';

const SUBSCRIBERS = [
  startLanguageSync,
  startClock,
  startAutosave,
  startEntitlementChecks,
  startReminderSync,
  startWidgetSync,
];

async function loadStore(store) {
  await loadCachedEntitlement(store);
  await store.loadData();
  // After an empty or failed load, unreferenced photos may belong to records that can be recovered.
  if (!store.getState().data.vehicle) return;
  await recoverEditorDraft(store).catch(ignoreError);
  await Promise.allSettled([store.collectOrphanedPhotos(), store.services.files.clearCache()]);
}

/** Loads the stored data and starts every subscriber. Returns the function that stops them. */
export function startStore(store) {
  const cleanups = SUBSCRIBERS.flatMap((startSubscriber) => startSubscriber(store));
  loadStore(store);
  return () => cleanups.forEach((cleanup) => cleanup());
}
