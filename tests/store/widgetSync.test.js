import { buildDocument, buildList } from '../support/seedData';
import { startSeededStore, waitForSubscribers } from '../support/startTestStore';

const SEED = {
  lists: [buildList({ items: ['Kettle', 'Mugs', { name: 'Gas', status: 'missing' }] })],
  documents: [buildDocument()],
};

function packItem(store, index) {
  const { id } = store.getState().data.itemsByListId.trip[index];
  store.actions.setItemStatus({ listId: 'trip', itemId: id, status: 'packed' });
}

test('publishes on start', async () => {
  const { services } = await startSeededStore(SEED);

  expect(services.widgets.snapshots).toMatchObject([
    {
      openCount: 2,
      missingCount: 1,
      nextDeadlines: [{ title: 'Insurance', expiryDate: '2027-08-20' }],
    },
  ]);
});

test('publishes once after a burst of taps', async () => {
  const store = await startSeededStore(SEED);

  for (const index of [0, 1, 2]) {
    packItem(store, index);
    await jest.advanceTimersByTimeAsync(300);
  }
  await waitForSubscribers();

  expect(store.services.widgets.snapshots.map(({ openCount }) => openCount)).toEqual([2, 0]);
});

test('publishes the last change on going to the background', async () => {
  const store = await startSeededStore(SEED);
  packItem(store, 0);

  store.services.device.events.background.emit();
  await jest.advanceTimersByTimeAsync(0);

  expect(store.services.widgets.snapshots.at(-1).openCount).toBe(1);
});

test('a widget failure does not block a save', async () => {
  const store = await startSeededStore(SEED);
  jest.spyOn(store.services.widgets, 'publish').mockRejectedValue(new Error('No app group'));
  packItem(store, 0);
  await waitForSubscribers();

  packItem(store, 1);

  expect(await store.flushWrites()).toBe(true);
});
