import {
  doubleTapThrough,
  fillField,
  getStatusLabels,
  pickDate,
  press,
  pressInOrder,
  pressTwice,
  renderApp,
  renderListDetail,
  renderTab,
} from '../support/renderApp';
import {
  buildDocument,
  buildList,
  buildNextService,
  buildServiceEntry,
  readStoredData,
} from '../support/seedData';

const SEED = {
  billing: 'premium',
  lists: [
    buildList({ items: [{ name: 'Kettle', status: 'missing', categoryName: 'Kitchen' }, 'Mugs'] }),
  ],
  documents: [buildDocument()],
  serviceEntries: [buildServiceEntry()],
  nextService: buildNextService({ intervalMonths: 12 }),
};

const countLists = (data) => data.lists.length;
const countItems = (data) => data.itemsByListId.trip.length;
const countCategories = (data) => data.categoriesByListId.trip.length;
const countDocuments = (data) => data.documents.length;
const countEntries = (data) => data.serviceEntries.length;
const countSteps = (data) => data.departureCheck.steps.length;

// `path` leads from `tab` to the button, and `field` is filled in before the double tap.
test.each([
  {
    tab: 'Lists',
    path: ['New list'],
    field: 'Name',
    button: 'Create list',
    countRecords: countLists,
    change: 1,
  },
  {
    tab: 'Lists',
    path: [/Trip/, 'List menu'],
    button: 'Duplicate',
    countRecords: countLists,
    change: 1,
  },
  {
    tab: 'Lists',
    path: [/Trip/, 'List menu', 'Delete list'],
    button: 'Delete list',
    countRecords: countLists,
    change: -1,
  },
  {
    tab: 'Lists',
    path: [/Trip/],
    field: 'Add an item',
    button: 'Add item',
    countRecords: countItems,
    change: 1,
  },
  {
    tab: 'Lists',
    path: [/Trip/, 'Add item'],
    field: 'Name',
    button: 'Save',
    countRecords: countItems,
    change: 1,
  },
  {
    tab: 'Lists',
    path: [/Trip/, 'Mugs', 'Delete item'],
    button: 'Delete item',
    countRecords: countItems,
    change: -1,
  },
  {
    tab: 'Lists',
    path: [/Trip/, 'List menu', 'Edit categories', 'New category'],
    field: 'Name',
    button: 'Save',
    countRecords: countCategories,
    change: 1,
  },
  {
    tab: 'Documents',
    path: [/Until/, 'Delete document'],
    button: 'Delete document',
    countRecords: countDocuments,
    change: -1,
  },
  {
    tab: 'Service',
    path: ['New service entry'],
    field: 'What was done?',
    button: 'Save',
    countRecords: countEntries,
    change: 1,
  },
  { tab: 'Service', path: ['Mark as done'], button: 'Save', countRecords: countEntries, change: 1 },
  {
    tab: 'Service',
    path: [/Oil change/, 'Delete entry'],
    button: 'Delete entry',
    countRecords: countEntries,
    change: -1,
  },
  {
    tab: 'Cockpit',
    path: ['Travel mode', 'Departure check', 'Edit steps', 'Add a step'],
    field: 'Step',
    button: 'Save',
    countRecords: countSteps,
    change: 1,
  },
])(
  'a double tap on "$button" after $path acts once',
  async ({ tab, path, field, button, countRecords, change }) => {
    const services = await renderTab(tab, SEED);
    const initialCount = countRecords(await readStoredData(services));
    await pressInOrder(...path);
    if (field) await fillField(field, 'Xyz');

    await pressTwice(button);

    expect(countRecords(await readStoredData(services))).toBe(initialCount + change);
  },
);

test('a double tap on Save adds one document', async () => {
  const services = await renderTab('Documents');
  await press('New document');
  await pickDate(services, 'Expires', '2028-01-01');

  await pressTwice('Save');

  expect(countDocuments(await readStoredData(services))).toBe(1);
});

test('a double tap on Import adds the items once', async () => {
  await renderListDetail([]);
  await press('Import items');
  await fillField('Paste your list', 'Mugs');
  await press('Preview');

  await pressTwice('Import 1 item');

  expect(getStatusLabels()).toEqual(['Mugs: Open']);
});

test.each(['Save', 'Close'])('a double tap on %s closes only the editor', async (buttonName) => {
  await renderListDetail(['Mugs']);
  await press('Mugs');

  await pressTwice(buttonName);

  expect(getStatusLabels()).toEqual(['Mugs: Open']);
});

test('a double tap buys once', async () => {
  const { billing } = await renderTab('Settings');
  jest.spyOn(billing, 'purchase');
  await press(/Free version/);

  await pressTwice('Start 7-day free trial');

  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['Share PDF', 'shareFile', [/Trip/, 'List menu', 'Export']],
  ['Share as text', 'shareText', ['Missing: 1']],
])('a double tap on "%s" shares once', async (buttonName, methodName, path) => {
  const { sharing } = await renderApp(SEED);
  await pressInOrder(...path);

  await pressTwice(buttonName);

  expect(sharing[methodName]).toHaveBeenCalledTimes(1);
});

test('a double tap writes one backup', async () => {
  const { files } = await renderTab('Settings');
  await press(/Back up/);

  await pressTwice('Choose a folder');

  expect(files.writtenFiles).toHaveLength(1);
});

test('a double tap on "Delete all data" opens one dialog', async () => {
  const services = await renderTab('Settings', SEED);

  await pressTwice('Delete all data');
  await press('Cancel');

  expect(countLists(await readStoredData(services))).toBe(1);
});

test('the second tap of a double tap does not confirm the dialog that the first one opened', async () => {
  const services = await renderTab('Settings', SEED);

  await doubleTapThrough('Delete all data', 'Delete all data');

  expect(countLists(await readStoredData(services))).toBe(1);
});

test('the second tap of a double tap does not buy on the paywall that the first one opened', async () => {
  const { billing } = await renderTab('Settings');
  jest.spyOn(billing, 'purchase');

  await doubleTapThrough(/Free version/, 'Start 7-day free trial');

  expect(billing.purchase).not.toHaveBeenCalled();
});
