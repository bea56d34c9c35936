import { pickPhotoWithDraft } from '../../src/store/editorDraft';
import { selectIsPremium } from '../../src/store/selectors';
import { shareExport } from '../../src/store/shareLists';
import { createDeferred } from '../support/createDeferred';
import { getScheduledDates } from '../support/createTestServices';
import {
  buildDocument,
  buildList,
  createSeededServices,
  readStoredData,
} from '../support/seedData';
import { startSeededStore, startTestStore, waitForSubscribers } from '../support/startTestStore';

const SEED = {
  billing: 'premium',
  lists: [buildList({ items: [{ name: 'Kettle', photoFileName: 'kettle.jpg' }] })],
  documents: [buildDocument()],
};

test('leaves no record, photo, cached file or reminder', async () => {
  const { services, deleteAllData } = await startSeededStore(SEED);
  services.files.clearCache.mockClear();

  await deleteAllData();
  await waitForSubscribers();

  expect(await services.storage.getAllKeys()).toEqual(['entitlement']);
  expect(await services.photos.listFileNames()).toEqual([]);
  expect(services.files.clearCache).toHaveBeenCalledTimes(1);
  expect(getScheduledDates(services)).toEqual([]);
});

test('a subscriber stays a subscriber, also offline', async () => {
  const { services, deleteAllData } = await startSeededStore(SEED);
  services.billing.setMode('offline');

  await deleteAllData();

  expect(selectIsPremium((await startTestStore(services)).getState())).toBe(true);
});

test('a pending write does not bring data back', async () => {
  const { services, actions, deleteAllData } = await startSeededStore(SEED);

  actions.updateVehicle({ name: 'Dolly' });
  await deleteAllData();
  await waitForSubscribers();

  expect((await readStoredData(services)).vehicle).toBeNull();
});

test('an export in flight is not shared', async () => {
  const store = await startSeededStore(SEED);
  const printJob = createDeferred();
  store.services.sharing.printToPdf.mockReturnValue(printJob.promise);
  const exportTask = shareExport(
    store,
    { listIds: ['trip'], format: 'pdf', scope: 'all' },
    { signal: new AbortController().signal },
  );

  await store.deleteAllData();
  printJob.resolve();
  await exportTask;

  expect(store.services.sharing.shareFile).not.toHaveBeenCalled();
});

test('a photo in flight is deleted when it arrives', async () => {
  const store = await startSeededStore(SEED);
  const { photos } = store.services;
  const camera = createDeferred();
  const { pickPhoto } = photos;
  photos.pickPhoto = () => camera.promise.then(pickPhoto);
  const editorController = new AbortController();
  const photoTask = pickPhotoWithDraft(store, {
    source: 'camera',
    draft: {},
    signal: editorController.signal,
  });

  editorController.abort();
  await store.deleteAllData();
  camera.resolve();
  await photoTask;

  expect(await photos.listFileNames()).toEqual([]);
});

test('a reminder update in flight leaves no reminder', async () => {
  const store = await startSeededStore(SEED);
  const { notifications } = store.services;
  const scheduler = createDeferred();
  const { scheduleReminder } = notifications;
  notifications.scheduleReminder = (reminder) =>
    scheduler.promise.then(() => scheduleReminder(reminder));
  store.actions.saveDocument(buildDocument({ title: 'Gas check' }));
  await waitForSubscribers();

  await store.deleteAllData();
  scheduler.resolve();
  await waitForSubscribers();

  expect(getScheduledDates(store.services)).toEqual([]);
});

test('leaves no record after a load that could not list the keys', async () => {
  const services = await createSeededServices(SEED);
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  const store = await startTestStore(services);

  await store.deleteAllData();

  expect(await services.storage.getAllKeys()).toEqual(['entitlement']);
});
