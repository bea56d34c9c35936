import { PHOTO_BASE64 } from '../support/createTestServices';
import { buildList, createSeededServices, readStoredData } from '../support/seedData';
import { startSeededStore, startTestStore, waitForSubscribers } from '../support/startTestStore';

const SEED = { lists: [buildList({ items: [{ name: 'Kettle', photoFileName: 'kettle.jpg' }] })] };

test('saves a pending change on going to the background, where timers stop', async () => {
  const { actions, services } = await startSeededStore(SEED);
  actions.updateVehicle({ name: 'Dolly' });
  jest.clearAllTimers();

  services.device.events.background.emit();
  await waitForSubscribers();

  expect((await readStoredData(services)).vehicle.name).toBe('Dolly');
});

test('refuses a value over 1.8 MB, counted in bytes, before it writes anything', async () => {
  const store = await startSeededStore(SEED);
  const storedValues = new Map(store.services.storage.values);
  const drafts = Array.from({ length: 1200 }, () => ({
    name: 'Coin',
    note: '€'.repeat(500),
    categoryName: 'Money',
  }));

  store.actions.addItems({ listId: 'trip', drafts });
  await store.flushWrites();

  expect(store.getState().saveError.code).toBe('valueTooLarge');
  expect(store.services.storage.values).toEqual(storedValues);
});

test('removes the keys of a deleted list', async () => {
  const store = await startSeededStore(SEED);

  store.actions.deleteList({ listId: 'trip' });
  await store.flushWrites();

  expect(await store.services.storage.getAllKeys()).not.toContain('1:items:trip');
});

test.each([
  ['1:items:trip', '{}', 'loadFailed'],
  ['1:items:trip', '[null]', 'loadFailed'],
  ['1:documents', null, 'loadFailed'],
  ['activeGeneration', '7', 'loadFailed'],
  ['1:formatVersion', '2', 'newerFormat'],
])('the stored value %s = %s fails the load with "%s"', async (key, value, expectedCode) => {
  const services = await createSeededServices(SEED);
  services.storage.values.set(key, value);

  const store = await startTestStore(services);

  expect(store.getState().loadError.code).toBe(expectedCode);
});

test('deletes an orphaned photo on start', async () => {
  const services = await createSeededServices(SEED);
  await services.photos.writeBase64('orphan.jpg', PHOTO_BASE64);

  await startTestStore(services);

  expect(await services.photos.listFileNames()).toEqual(['kettle.jpg']);
});

test('deletes no photo after an empty load', async () => {
  const services = await createSeededServices(SEED);
  services.storage.values.clear();

  await startTestStore(services);

  expect(await services.photos.listFileNames()).toEqual(['kettle.jpg']);
});
