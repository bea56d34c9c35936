import { screen } from '@testing-library/react-native';

import { createTestServices } from '../support/createTestServices';
import {
  getButton,
  getTexts,
  press,
  pressInOrder,
  renderTab,
  restartApp,
} from '../support/renderApp';
import { buildDocument, buildList } from '../support/seedData';

const SEED = {
  lists: [buildList({ items: [{ name: 'Kettle', photoFileName: 'kettle.jpg' }] })],
  documents: [buildDocument()],
};

async function renderWithBackup() {
  const services = await renderTab('Settings', SEED);
  await pressInOrder(/Back up/, 'Choose a folder');
  return services;
}

test('shows the date of a backup that was written', async () => {
  await renderWithBackup();

  expect(getButton(/Back up/)).toHaveTextContent(/12 May/);
});

test('records no backup when the directory picker is cancelled', async () => {
  const { files } = await renderTab('Settings', SEED);
  files.pickDirectory = async () => null;

  await pressInOrder(/Back up/, 'Choose a folder');

  expect(getButton(/Back up/)).toHaveTextContent(/Never/);
});

test('reports a failed backup and records none', async () => {
  const { files } = await renderTab('Settings', SEED);
  files.pickDirectory = async () => ({
    writeFile: jest.fn().mockRejectedValue(new Error('ENOSPC')),
  });

  await pressInOrder(/Back up/, 'Choose a folder');

  expect(screen.getByText(/The backup could not be written/)).toBeOnTheScreen();
  await press('Close');
  expect(getButton(/Back up/)).toHaveTextContent(/Never/);
});

test('shows what a backup holds before it replaces anything', async () => {
  await renderWithBackup();

  await press('Restore a backup');

  expect(getTexts(/^\d/)).toEqual([
    '1 list · 1 item',
    '1 document',
    '0 service entries',
    '1 photo',
  ]);
  expect(getButton('Replace my data')).toBeOnTheScreen();
});

test('restores on the onboarding screen of a new phone', async () => {
  const { files } = await renderWithBackup();
  const newServices = { ...createTestServices(), files };
  await restartApp(newServices);

  await pressInOrder('Restore a backup', 'Restore');

  expect(getButton('Open: 1')).toBeOnTheScreen();
  expect(await newServices.photos.listFileNames()).toEqual(['kettle.jpg']);
});

test('refuses a file that is no backup', async () => {
  const { files } = await renderTab('Settings', SEED);
  files.addFile('list.txt', 'Kettle');

  await press('Restore a backup');

  expect(screen.getByText(/not a Roadstow backup/)).toBeOnTheScreen();
});
