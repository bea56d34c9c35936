import { screen } from '@testing-library/react-native';

import { failWrites, PHOTO_BASE64 } from '../support/createTestServices';
import {
  advanceTime,
  fillField,
  getButton,
  getStatusLabels,
  pickOption,
  press,
  pressInOrder,
  renderListDetail,
  restartApp,
} from '../support/renderApp';
import { readStoredData } from '../support/seedData';

const UNDO_DURATION_MS = 8000;
const ITEMS = ['Mugs', { name: 'Kettle', photoFileName: 'kettle.jpg', status: 'packed' }, 'Table'];

test('saves every field', async () => {
  const services = await renderListDetail([]);
  await press('Add item');

  await fillField('Name', ' Chairs ');
  await pickOption('Category', 'Outdoor');
  await press('Increase quantity');
  await fillField('Weight each', '3,2');
  await fillField('Stored in', 'Rear garage');
  await fillField('Note', 'Load last');
  await pressInOrder('Choose photo', 'Save');

  const { itemsByListId, categoriesByListId } = await readStoredData(services);
  const [photoFileName] = await services.photos.listFileNames();
  expect(categoriesByListId.trip).toMatchObject([{ name: 'Outdoor', icon: 'bonfire' }]);
  expect(itemsByListId.trip).toMatchObject([
    {
      name: 'Chairs',
      categoryId: categoriesByListId.trip[0].id,
      quantity: 2,
      weightGrams: 3200,
      storageLocation: 'Rear garage',
      note: 'Load last',
      photoFileName,
    },
  ]);
});

test.each([
  ['Name', '', 'Please fill this in.'],
  ['Name', 'a'.repeat(81), 'Use at most 80 characters.'],
  ['Quantity', '0', 'Enter a whole number from 1 to 999.'],
  ['Quantity', '1000', 'Enter a whole number from 1 to 999.'],
  ['Stored in', 'a'.repeat(41), 'Use at most 40 characters.'],
  ['Note', 'a'.repeat(501), 'Use at most 500 characters.'],
])('shows an error for an invalid %s (case %#)', async (label, text, expectedMessage) => {
  await renderListDetail(['Mugs']);
  await press('Mugs');

  await fillField(label, text);
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('creates a category inline and keeps the status', async () => {
  await renderListDetail(ITEMS);

  await pressInOrder('Kettle', 'New category');
  await fillField('New category', 'Galley');
  await press('Save');

  expect(getButton('Galley, 1 of 1 packed')).toBeOnTheScreen();
});

test('suggests the storage locations in use', async () => {
  await renderListDetail([{ name: 'Ramps', storageLocation: 'Rear garage' }, 'Mugs']);

  await pressInOrder('Mugs', 'Rear garage');

  expect(screen.getByLabelText('Stored in')).toHaveDisplayValue('Rear garage');
});

test('asks before it discards changes', async () => {
  await renderListDetail(['Mugs']);
  await press('Mugs');
  await fillField('Name', 'Cups');

  await pressInOrder('Close', 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cups');
});

test('deletes the photo of a discarded draft', async () => {
  const { photos } = await renderListDetail(['Mugs']);

  await pressInOrder('Mugs', 'Take photo', 'Close', 'Discard changes');

  expect(await photos.listFileNames()).toEqual([]);
});

test('saves the draft with its photo on a second try after a failed write', async () => {
  const services = await renderListDetail(['Mugs']);
  await pressInOrder('Mugs', 'Take photo');
  const failure = failWrites(services);
  await pressInOrder('Save', 'Close');
  failure.mockRestore();

  await press('Save');

  const [item] = (await readStoredData(services)).itemsByListId.trip;
  expect(await services.photos.listFileNames()).toEqual([item.photoFileName]);
});

test('shows a photo after the base directory has changed', async () => {
  const services = await renderListDetail(ITEMS);
  services.photos.getUri = (fileName) => `file:///updated-container/${fileName}`;

  await restartApp(services);
  await pressInOrder(/Trip/, 'Kettle', 'View photo 1');

  expect(screen.getByTestId('photo').props.source).toMatchObject([
    { uri: 'file:///updated-container/kettle.jpg' },
  ]);
});

test('Undo returns a deleted item with its position and photo', async () => {
  const { photos } = await renderListDetail(ITEMS);
  await pressInOrder('Kettle', 'Delete item', 'Delete item');

  await press('Undo');
  await advanceTime(UNDO_DURATION_MS);

  expect(getStatusLabels()).toEqual(['Mugs: Open', 'Kettle: Packed', 'Table: Open']);
  expect(await photos.listFileNames()).toEqual(['kettle.jpg']);
});

test('deletes the photo of a deleted item once Undo has expired', async () => {
  const { photos } = await renderListDetail(ITEMS);
  await pressInOrder('Kettle', 'Delete item', 'Delete item');

  await advanceTime(UNDO_DURATION_MS);

  expect(await photos.listFileNames()).toEqual([]);
});

test('reopens the draft with its photo when the app was killed behind the camera', async () => {
  const services = await renderListDetail([]);
  services.photos.pickPhoto = () => new Promise(() => {});
  await press('Add item');
  await fillField('Name', 'Kettle');
  await press('Take photo');
  await services.photos.writeBase64('pending.jpg', PHOTO_BASE64);
  services.photos.recoverPendingPhoto = async () => 'pending.jpg';

  await restartApp(services);
  await press('Save');

  expect((await readStoredData(services)).itemsByListId.trip).toMatchObject([
    { name: 'Kettle', photoFileName: 'pending.jpg' },
  ]);
  expect(await services.photos.listFileNames()).toEqual(['pending.jpg']);
});
