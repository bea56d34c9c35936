import { screen } from '@testing-library/react-native';

import {
  fillField,
  getTexts,
  pickDate,
  pickOption,
  press,
  pressInOrder,
  renderTab,
} from '../support/renderApp';
import { buildDocument, readStoredData } from '../support/seedData';

const GAS_CHECK = buildDocument({
  title: 'Gas check',
  type: 'gasCheck',
  issueDate: '2025-05-09',
  expiryDate: '2027-05-09',
  photoFileNames: ['old.jpg'],
});

test('sorts by expiry and names each state', async () => {
  await renderTab('Documents', {
    documents: [
      buildDocument({ title: 'Far', expiresInDays: 100 }),
      buildDocument({ title: 'Near', expiresInDays: 20 }),
      GAS_CHECK,
    ],
  });

  expect(getTexts(/^(Expired|Due soon|Valid)$|(left|overdue)$/)).toEqual([
    'Expired',
    '3 days overdue',
    'Due soon',
    '20 days left',
    'Valid',
    '3 months left',
  ]);
});

test('the type fills in the title', async () => {
  await renderTab('Documents');
  await press('New document');

  await pickOption('Type', 'gasCheck');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gas check');
});

test('the type keeps a title that the user typed', async () => {
  await renderTab('Documents');
  await press('New document');
  await fillField('Title', 'G 607');

  await pickOption('Type', 'gasCheck');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('G 607');
});

test('"Other" suggests titles', async () => {
  await renderTab('Documents');
  await press('New document');

  await pickOption('Type', 'other');
  await press('Damp check');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Damp check');
});

test('requires an expiry date', async () => {
  await renderTab('Documents');

  await pressInOrder('New document', 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in.');
});

test('refuses an issue date after the expiry date', async () => {
  const services = await renderTab('Documents', { documents: [GAS_CHECK] });
  await press(/Until/);

  await pickDate(services, 'Issued', '2027-05-10');
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('The issue date is after the expiry date.');
});

test('offers no sixth photo', async () => {
  await renderTab('Documents', {
    documents: [buildDocument({ photoFileNames: ['1.jpg', '2.jpg', '3.jpg', '4.jpg'] })],
  });

  await pressInOrder(/Until/, 'Take photo');

  expect(screen.getByText('Photos, 5 of 5')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Take photo')).toBeNull();
});

test('shows the photos full screen from the card', async () => {
  await renderTab('Documents', {
    documents: [buildDocument({ photoFileNames: ['1.jpg', '2.jpg'] })],
  });

  await pressInOrder('View photos of Insurance', 'Next photo');

  expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

test('renews in three taps, from the old expiry date, and clears the issue date', async () => {
  const services = await renderTab('Documents', { documents: [GAS_CHECK] });

  await pressInOrder('Renew: Gas check', /\+2 years/, 'Save');

  expect((await readStoredData(services)).documents).toMatchObject([
    { expiryDate: '2029-05-09', issueDate: null, photoFileNames: ['old.jpg'] },
  ]);
});

test('a renewal offers to replace the old photos', async () => {
  const { photos } = await renderTab('Documents', { documents: [GAS_CHECK] });

  await pressInOrder(/Until/, 'Renew', /\+1 year/, 'Replace the old photos', 'Save');

  expect(await photos.listFileNames()).toEqual([]);
});

test('deletes a document with its photos', async () => {
  const { photos } = await renderTab('Documents', { documents: [GAS_CHECK] });

  await pressInOrder(/Until/, 'Delete document', 'Delete document');

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  expect(await photos.listFileNames()).toEqual([]);
});
