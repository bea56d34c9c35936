import fc from 'fast-check';

import { getPhotoFileNames } from '../../src/domain/photoReferences';
import { createEmptyData } from '../../src/domain/records';
import { assertProperty } from '../support/assertProperty';
import { NOW } from '../support/clock';
import { createTestServices } from '../support/createTestServices';
import { startTestStore, waitForSubscribers } from '../support/startTestStore';
import { createFaultyDisk, FAULT_TYPES } from './createFaultyDisk';
import { USER_ACTIONS } from './userActions';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 60);
const TIMEOUT_MS_PER_SEQUENCE = 2000;

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(USER_ACTIONS)),
  choice: fc.nat(50),
  fault: fc.option(
    fc.record({
      type: fc.constantFrom(...FAULT_TYPES),
      writeCount: fc.oneof(fc.nat(3), fc.nat(25)),
    }),
    { freq: 2 },
  ),
});

/** The unit of atomicity is one record type, or one list's items or categories. */
function getRecordParts({ itemsByListId, categoriesByListId, settings, ...records }) {
  return new Map([
    ...Object.entries(records),
    ...Object.entries(itemsByListId).map(([listId, items]) => [`items:${listId}`, items]),
    ...Object.entries(categoriesByListId).map(([listId, categories]) => [
      `categories:${listId}`,
      categories,
    ]),
  ]);
}

/** `allowedStates` holds the last saved data and every change attempted after it. */
function expectSavedChanges(data, allowedStates) {
  const allowedParts = allowedStates.map(getRecordParts);
  for (const [name, value] of getRecordParts(data)) {
    expect(allowedParts.map((parts) => parts.get(name))).toContainEqual(value);
  }
}

async function expectDeviceMatchesData({ photos, notifications, widgets }, data) {
  const activeItems = data.lists.flatMap((list) =>
    list.archived ? [] : data.itemsByListId[list.id],
  );
  const expiryDates = data.documents.map((document) => document.expiryDate).sort();
  expect(await photos.listFileNames()).toEqual(
    expect.arrayContaining([...getPhotoFileNames(data)]),
  );
  expect(new Set(notifications.reminders.keys())).toEqual(
    new Set(data.documents.flatMap((document) => document.notificationIds)),
  );
  expect(widgets.snapshots.at(-1)).toMatchObject({
    openCount: activeItems.filter((item) => item.status === 'open').length,
    missingCount: activeItems.filter((item) => item.status === 'missing').length,
    nextDeadlines: expiryDates.map((expiryDate) => ({ expiryDate })),
  });
}

/** A phone on which the app can be killed and started again. Each start checks the invariants. */
function createPhone() {
  const disk = createFaultyDisk();
  const { notifications, widgets, files } = createTestServices();
  let allowedStates = [createEmptyData()];

  function trackStates(store) {
    const { replaceData, deleteAllData } = store;
    store.subscribe(({ data, savedData }, previousState) => {
      allowedStates =
        savedData === previousState.savedData ? [...allowedStates, data] : [savedData, data];
    });
    store.replaceData = (data) => {
      allowedStates.push(data);
      return replaceData(data);
    };
    store.deleteAllData = () => {
      allowedStates.push(createEmptyData());
      return deleteAllData();
    };
  }

  async function startApp() {
    const connection = disk.openConnection();
    const services = {
      ...createTestServices({ billing: 'premium', ...connection }),
      notifications,
      widgets,
      files,
    };
    const store = await startTestStore(services);
    const { loadStatus, data } = store.getState();

    expect(loadStatus).toBe('ready');
    expectSavedChanges(data, allowedStates);
    await expectDeviceMatchesData(services, data);

    allowedStates = [data];
    trackStates(store);
    return { store, connection };
  }

  return { startApp };
}

function isInjectedFault(error) {
  return (error.cause ?? error).message.startsWith('Write failed');
}

async function runUserAction(store, { actionName, choice }) {
  const errors = [];
  const action = store.getState().data.vehicle
    ? USER_ACTIONS[actionName]
    : () => store.actions.completeOnboarding({ name: 'Sunny' });
  // The action is not awaited, because it never settles once the app is killed.
  Promise.resolve(action(store, choice)).catch((error) => errors.push(error));
  await waitForSubscribers();
  expect(errors.filter((error) => !isInjectedFault(error))).toEqual([]);
}

test(
  'saved changes, photos, reminders and widgets survive any sequence of faults and restarts',
  async () => {
    await assertProperty(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), async (steps) => {
        jest.setSystemTime(NOW);
        const phone = createPhone();
        let app = await phone.startApp();
        for (const step of steps) {
          if (step.fault) app.connection.scheduleFault(step.fault);
          await runUserAction(app.store, step);
          if (app.connection.isKilled()) app = await phone.startApp();
        }
        await phone.startApp();
      }),
      { numRuns: SEQUENCE_COUNT },
    );
  },
  SEQUENCE_COUNT * TIMEOUT_MS_PER_SEQUENCE,
);
