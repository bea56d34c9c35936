import { screen } from '@testing-library/react-native';

import { failWrites } from '../support/createTestServices';
import {
  emitEvent,
  getButton,
  getStatusLabels,
  launchApp,
  openTab,
  press,
  pressInOrder,
  renderApp,
  renderListDetail,
  restartApp,
} from '../support/renderApp';
import { buildList, createSeededServices, readStoredData } from '../support/seedData';

const SEED = { lists: [buildList({ items: [{ name: 'Kettle', photoFileName: 'kettle.jpg' }] })] };

async function renderWithRecoveryCopy() {
  const services = await renderApp(SEED);
  await emitEvent(services.device.events.background.emit);
  return services;
}

test('a failed write shows an error and returns to the last saved state', async () => {
  failWrites(await renderListDetail(['Kettle']));

  await press('Kettle: Open');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  await press('Close');
  expect(getStatusLabels()).toEqual(['Kettle: Open']);
});

test('a value that does not parse shows the recovery screen and changes nothing', async () => {
  const services = await createSeededServices(SEED);
  services.storage.values.set('1:items:trip', '[{"name":');
  const storedValues = Object.fromEntries(services.storage.values);

  await launchApp(services);

  expect(screen.getByText('Your data did not load')).toBeOnTheScreen();
  expect(Object.fromEntries(services.storage.values)).toMatchObject(storedValues);
  expect(await services.photos.listFileNames()).toEqual(['kettle.jpg']);
});

test('loads on a second try after a passing read error', async () => {
  const services = await createSeededServices(SEED);
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  await launchApp(services);

  await press('Try again');

  expect(getButton('Open: 1')).toBeOnTheScreen();
});

test.each([
  ['unreadable', (values) => values.set('1:lists', '{')],
  ['unexpectedly empty', (values) => values.clear()],
])('offers the recovery copy when the storage is %s', async (description, damageStorage) => {
  const services = await renderWithRecoveryCopy();
  damageStorage(services.storage.values);
  await restartApp(services);

  await press('Use this recovery copy');

  expect((await readStoredData(services)).itemsByListId.trip).toMatchObject([
    { name: 'Kettle', photoFileName: 'kettle.jpg' },
  ]);
});

test('does not offer data that the user deleted', async () => {
  const services = await renderWithRecoveryCopy();
  await openTab('Settings');
  await pressInOrder('Delete all data', 'Delete all data');

  await restartApp(services);

  expect(screen.getByText('Welcome to Roadstow')).toBeOnTheScreen();
});

test('a render error shows a screen that leads back to the Cockpit', async () => {
  const { photos } = await renderApp(SEED);
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  photos.getUri = () => {
    throw new Error('Render failure');
  };

  await pressInOrder(/Trip/, 'Try again');

  expect(getButton('Open: 1')).toBeOnTheScreen();
});
