import { toCalendarDate } from '../domain/calendarDate';
import { filterGroups } from '../domain/grouping';
import { getActiveLists } from '../domain/lists';
import { countStatuses } from '../domain/progress';
import { buildFileName } from '../export/buildFileName';
import { buildPdfHtml } from '../export/buildPdfHtml';
import { buildPlainText } from '../export/buildPlainText';
import { buildSpreadsheet } from '../export/buildSpreadsheet';
import { waitWithTimeout } from '../domain/promises';
import { selectList, selectListGroups, selectLocalization } from './selectors';

// The WebView that prints the page never reports back if it runs out of memory.
const PRINT_TIMEOUT_MS = 60_000;

/** Returns the lists in the shape that the export builders take, without those left empty. */
function selectExportedLists(state, { listIds, scope }) {
  const selectItems = (items) =>
    scope === 'missing' ? items.filter((item) => item.status === 'missing') : items;
  const exportedLists = listIds.map((listId) => ({
    name: selectList(state, listId).name,
    counts: countStatuses(state.data.itemsByListId[listId]),
    groups: filterGroups(selectListGroups(state, listId), selectItems),
  }));
  return exportedLists.filter(({ groups }) => groups.length > 0);
}

export function selectExportFileName(state, { listIds, format }) {
  const { name } = listIds.length === 1 ? selectList(state, listIds[0]) : state.data.vehicle;
  return buildFileName({ name, date: toCalendarDate(state.today), extension: format });
}

async function createThumbnails(photos, exportedLists, onProgress) {
  const items = exportedLists.flatMap((list) => list.groups).flatMap((group) => group.items);
  const usedFileNames = new Set(items.map((item) => item.photoFileName));
  const fileNames = (await photos.listFileNames()).filter((fileName) =>
    usedFileNames.has(fileName),
  );
  const thumbnails = new Map();
  for (const fileName of fileNames) {
    thumbnails.set(fileName, await photos.createThumbnailBase64(fileName));
    onProgress(thumbnails.size / fileNames.length);
  }
  return thumbnails;
}

async function createFileBytes({ state, services, options, onProgress }) {
  const exportedLists = selectExportedLists(state, options);
  const localization = selectLocalization(state);
  if (options.format === 'xlsx') return buildSpreadsheet({ exportedLists, ...localization });
  const html = buildPdfHtml({
    exportedLists,
    scope: options.scope,
    vehicleName: state.data.vehicle.name,
    date: toCalendarDate(state.today),
    thumbnails: options.includesPhotos
      ? await createThumbnails(services.photos, exportedLists, onProgress)
      : new Map(),
    ...localization,
  });
  return waitWithTimeout(services.sharing.printToPdf(html), PRINT_TIMEOUT_MS);
}

/**
 * Builds the file that `options` (`{ listIds, format, scope, includesPhotos }`) describe and opens
 * the share sheet. Nothing is written or shared once `signal` is aborted or the data is deleted.
 */
export async function shareExport(store, options, { onProgress, signal }) {
  const { services } = store;
  const state = store.getState();
  const bytes = await createFileBytes({ state, services, options, onProgress });
  if (signal.aborted || store.getState().data.vehicle?.id !== state.data.vehicle.id) return;
  const fileName = selectExportFileName(state, options);
  await services.sharing.shareFile({ fileName, bytes, format: options.format });
}

export function shareMissingItems(store) {
  const state = store.getState();
  const listIds = getActiveLists(state.data.lists).map((list) => list.id);
  const exportedLists = selectExportedLists(state, { listIds, scope: 'missing' });
  return store.services.sharing.shareText(
    buildPlainText({ exportedLists, ...selectLocalization(state) }),
  );
}
