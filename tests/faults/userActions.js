import { ITEM_STATUSES } from '../../src/domain/progress';
import { restoreBackupFile, writeBackupFile } from '../support/backupFiles';
import { buildDocument, buildServiceEntry } from '../support/seedData';

function pickValue(values, choice) {
  return values[choice % values.length];
}

function pickItem({ getState }, choice) {
  return pickValue(Object.values(getState().data.itemsByListId).flat(), choice);
}

/** Runs `action(store, listId, choice)` on one of the lists, if there is any. */
function createListAction(action) {
  return (store, choice) => {
    const list = pickValue(store.getState().data.lists, choice);
    return list && action(store, list.id, choice);
  };
}

/** Does what an editor does: it retains a new photo until the save has settled. */
async function saveWithNewPhoto(store, save) {
  const { fileName } = await store.services.photos.pickPhoto('camera');
  const releasePhoto = store.retainPhotos([fileName]);
  save(fileName);
  await store.flushWrites();
  releasePhoto();
}

/** What the screens do to the store. The number `choice` selects the records and values. */
export const USER_ACTIONS = {
  createList({ actions, services }) {
    const drafts = [{ name: 'Kettle', categoryName: 'Kitchen' }, { name: 'Map' }];
    actions.createList({
      listId: services.device.createId(),
      name: 'Trip',
      type: 'packing',
      drafts,
    });
  },

  duplicateList: createListAction(({ actions }, listId) =>
    actions.duplicateList({ sourceListId: listId, name: 'Copy' }),
  ),
  archiveList: createListAction(({ actions }, listId, choice) =>
    actions.updateList({ listId, archived: choice % 2 === 0 }),
  ),
  deleteList: createListAction(({ actions }, listId) => actions.deleteList({ listId })),

  deleteCategory: createListAction(({ actions, getState }, listId) =>
    actions.deleteCategory({
      listId,
      categoryId: getState().data.categoriesByListId[listId][0]?.id,
    }),
  ),

  addItemWithPhoto: createListAction((store, listId, choice) =>
    saveWithNewPhoto(store, (photoFileName) => {
      const draft = { name: 'Chair', categoryName: `Category ${choice % 3}`, photoFileName };
      store.actions.saveItem({ listId, itemId: store.services.device.createId(), draft });
    }),
  ),

  setItemStatus(store, choice) {
    const item = pickItem(store, choice);
    if (item)
      store.actions.setItemStatus({
        listId: item.listId,
        itemId: item.id,
        status: pickValue(ITEM_STATUSES, choice),
      });
  },

  async deleteItemAndMaybeUndo(store, choice) {
    const item = pickItem(store, choice);
    if (!item) return;
    const releasePhoto = store.retainPhotos([item.photoFileName].filter(Boolean));
    store.actions.deleteItem({ listId: item.listId, itemId: item.id });
    if ((await store.flushWrites()) && choice % 2 === 0)
      store.actions.restoreItem({ item, index: 0 });
    releasePhoto();
  },

  saveDocumentWithPhoto: (store, choice) =>
    saveWithNewPhoto(store, (fileName) =>
      store.actions.saveDocument(
        buildDocument({
          id: `document-${choice % 3}`,
          expiresInDays: 20 + choice,
          photoFileNames: [fileName],
        }),
      ),
    ),

  deleteDocument: ({ actions }, choice) =>
    actions.deleteDocument({ documentId: `document-${choice % 3}` }),
  saveServiceEntry: ({ actions }, choice) =>
    actions.saveServiceEntry(buildServiceEntry({ odometerKm: choice })),
  goToBackground: ({ services }) => services.device.events.background.emit(),
  deleteAllData: (store) => store.deleteAllData(),
  writeBackup: (store) => writeBackupFile(store),

  async restoreBackup(store) {
    const file = await store.services.files.pickFile();
    if (file) await restoreBackupFile(store, file);
  },
};
