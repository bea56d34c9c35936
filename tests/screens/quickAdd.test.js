import { screen } from '@testing-library/react-native';

import { failWrites } from '../support/createTestServices';
import {
  fillField,
  getButton,
  getStatusLabels,
  press,
  pressInOrder,
  renderListDetail,
  typeAndSubmit,
} from '../support/renderApp';
import { buildList, readStoredData } from '../support/seedData';

const FIELD_LABEL = 'Add an item';

test('reads the quantity from "4x plates"', async () => {
  const services = await renderListDetail([]);

  await typeAndSubmit(FIELD_LABEL, '4x plates');

  expect((await readStoredData(services)).itemsByListId.trip).toMatchObject([
    { name: 'plates', quantity: 4, status: 'open' },
  ]);
});

test('keeps the chosen category for the next item', async () => {
  await renderListDetail([]);
  await press('Category: Uncategorised');
  await press('Kitchen', 'radio');

  await typeAndSubmit(FIELD_LABEL, 'Wok');
  await typeAndSubmit(FIELD_LABEL, 'Jug');

  expect(getButton('Kitchen, 0 of 2 packed')).toBeOnTheScreen();
});

test('adds to a category created on the spot', async () => {
  await renderListDetail([]);
  await pressInOrder('Category: Uncategorised', 'New category');
  await typeAndSubmit('Name', 'Awning');

  await typeAndSubmit(FIELD_LABEL, 'Pump');

  expect(getButton('Awning, 0 of 1 packed')).toBeOnTheScreen();
});

test('shows a new item although the filter would hide it', async () => {
  await renderListDetail(['Kettle']);
  await press('Packed 0', 'radio');

  await typeAndSubmit(FIELD_LABEL, 'Wok');

  expect(getStatusLabels()).toEqual(['Wok: Open']);
});

test('a catalog suggestion brings its category', async () => {
  await renderListDetail([]);

  await fillField(FIELD_LABEL, 'fry');
  await press('Add Frying pan');

  expect(getButton('Kitchen, 0 of 1 packed')).toBeOnTheScreen();
});

test("suggests from the user's other lists", async () => {
  await renderListDetail([], { lists: [buildList({ name: 'Other', items: ['Ukulele'] })] });

  await fillField(FIELD_LABEL, 'uku');

  expect(getButton('Add Ukulele')).toBeOnTheScreen();
});

test('does not suggest what the list already holds', async () => {
  await renderListDetail(['frying pan']);

  await fillField(FIELD_LABEL, 'fry');

  expect(screen.queryByLabelText('Add Frying pan')).toBeNull();
});

test('refuses a name over 80 characters', async () => {
  await renderListDetail([]);

  await fillField(FIELD_LABEL, 'a'.repeat(81));
  await press('Add item');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 80 characters.');
  expect(getStatusLabels()).toEqual([]);
});

test('refuses item 3,001 with a message', async () => {
  await renderListDetail(Array.from({ length: 3000 }, (_, index) => `Item ${index}`));

  await typeAndSubmit(FIELD_LABEL, 'Wok');

  expect(screen.getByText(/A list holds up to 3000 items/)).toBeOnTheScreen();
});

test('gives the typed text back when the write fails', async () => {
  failWrites(await renderListDetail([]));

  await typeAndSubmit(FIELD_LABEL, 'Wok');
  await press('Close');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Wok');
});

test('follows a rename of the chosen category', async () => {
  await renderListDetail([]);
  await press('Category: Uncategorised');
  await press('Kitchen', 'radio');
  await pressInOrder('List menu', 'Edit categories', /^Kitchen/);
  await fillField('Name', 'Galley');
  await pressInOrder('Save', 'Back');

  await typeAndSubmit(FIELD_LABEL, 'Wok');

  expect(getButton('Galley, 0 of 1 packed')).toBeOnTheScreen();
});

test('asks before Back discards half-typed text', async () => {
  await renderListDetail([]);
  await fillField(FIELD_LABEL, 'Wo');

  await press('Back');

  expect(getButton('Keep editing')).toBeOnTheScreen();
});

test('half-typed text does not keep a deleted list open', async () => {
  await renderListDetail([]);
  await fillField(FIELD_LABEL, 'Wo');

  await pressInOrder('List menu', 'Delete list', 'Delete list');

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});

test('keeps half-typed text while the search is open', async () => {
  await renderListDetail([]);
  await fillField(FIELD_LABEL, 'Wo');

  await pressInOrder('Search', 'Close search');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Wo');
});
