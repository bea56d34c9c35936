import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  getButton,
  getStatusLabels,
  getTexts,
  press,
  pressInOrder,
  renderListDetail,
  renderTab,
} from '../support/renderApp';
import { buildList } from '../support/seedData';

async function renderFilePreview(fileName, content, seed) {
  const services = await renderTab('Lists', seed);
  services.files.addFile(fileName, content);
  await pressInOrder('Import a list', 'Choose a file');
  return services;
}

const SEED = { lists: [buildList()] };

test('imports a pasted list of 180 lines in three taps and a paste', async () => {
  await renderTab('Lists', SEED);
  const lines = Array.from({ length: 180 }, (_, index) => `- Item ${index}`);

  await press('Import a list');
  await fillField('Paste your list', ['Kitchen:', ...lines].join('\n'));
  await pressInOrder('Preview', 'Import 180 items');

  expect(getButton('Kitchen, 0 of 180 packed')).toBeOnTheScreen();
});

test('names a new list after its file', async () => {
  await renderFilePreview('Packliste Sommer.csv', 'Item;Qty\nPlates;4', SEED);

  await press('Import 1 item');

  expect(screen.getByRole('heading', { name: 'Packliste Sommer' })).toBeOnTheScreen();
});

test('imports into the list that it was opened from', async () => {
  await renderListDetail(['Kettle']);
  await pressInOrder('List menu', 'Import items');

  await fillField('Paste your list', '[x] Mugs');
  await pressInOrder('Preview', 'Import 1 item');

  expect(getStatusLabels()).toEqual(['Kettle: Open', 'Mugs: Packed']);
});

test('leaves out a row that the user unticks', async () => {
  await renderFilePreview('list.txt', 'Kettle\nMugs', SEED);

  await press('Kettle', 'checkbox');
  await press('Import 1 item');

  expect(getStatusLabels()).toEqual(['Mugs: Open']);
});

test('reassigns a column', async () => {
  await renderFilePreview('list.csv', 'Item,Notes\nKettle,Galley', SEED);

  await pressInOrder('Change columns', 'Notes: Note');
  await press('Category', 'radio');
  await pressInOrder('Done', 'Import 1 item');

  expect(getButton('Galley, 0 of 1 packed')).toBeOnTheScreen();
});

test('lists each doubtful row with its reason', async () => {
  await renderFilePreview('list.csv', 'Item,Quantity\nPegs,some\nRope,lots', SEED);

  await press(/2 rows need a look/);

  expect(getTexts(/is not a quantity/)).toEqual([
    expect.stringContaining('“some”'),
    expect.stringContaining('“lots”'),
  ]);
});

test.each([
  ['photo.jpg', [0xff, 0xd8, 0xff, 0xe0, 0, 16], /cannot be imported/],
  ['list.csv', [0x4b, 0xfc, 0x63, 0x68, 0x65], /CSV UTF-8/],
  ['list.txt', new Uint8Array(5_000_001), /larger than 5 MB/],
])('names the cause when it refuses %s', async (fileName, content, expectedMessage) => {
  await renderFilePreview(fileName, content, SEED);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('importing a third list waits for the purchase', async () => {
  await renderFilePreview('list.txt', 'Kettle', {
    lists: [buildList(), buildList({ name: 'Alps' })],
  });

  await pressInOrder('Import 1 item', 'Start 7-day free trial');
  await advanceTime();

  expect(getStatusLabels()).toEqual(['Kettle: Open']);
});

test('names the columns that it leaves out', async () => {
  await renderFilePreview('list.csv', 'Item,Weight,Unit,Who,Price\nChair,3,kg,Driver,20', SEED);

  expect(getButton(/Columns left out/)).toHaveTextContent(/outWho, Price/);
});

test('unticks the rows that the list already holds', async () => {
  await renderListDetail(['Kettle']);
  await pressInOrder('List menu', 'Import items');

  await fillField('Paste your list', 'kettle\nMugs');
  await press('Preview');

  expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(
    /kettleAlready in this list/,
  );
});

test('asks before it discards a preview', async () => {
  await renderFilePreview('list.txt', 'Kettle', SEED);

  await press('Close');

  expect(getButton('Keep editing')).toBeOnTheScreen();
});
