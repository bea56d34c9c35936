import { screen } from '@testing-library/react-native';

import { createDeferred } from '../support/createDeferred';
import { getSharedFile, PHOTO_BASE64 } from '../support/createTestServices';
import {
  advanceTime,
  emitEvent,
  getButton,
  press,
  pressInOrder,
  renderListDetail,
} from '../support/renderApp';
import { buildList } from '../support/seedData';

const PRINT_TIMEOUT_MS = 60_000;
const ITEMS = [
  { name: 'Kettle', photoFileName: 'kettle.jpg' },
  { name: 'Lighter', status: 'missing' },
];

async function renderExportSheet(items, seed) {
  const services = await renderListDetail(items, seed);
  await pressInOrder('List menu', 'Export');
  return services;
}

function getPrintedHtml({ sharing }) {
  return sharing.printToPdf.mock.lastCall[0];
}

test('blocks an empty list with a message', async () => {
  await renderExportSheet([]);

  expect(screen.getByText(/This list is empty/)).toBeOnTheScreen();
  expect(getButton('Share PDF')).toBeDisabled();
});

test('blocks "Only missing" when nothing is missing', async () => {
  await renderExportSheet(['Kettle']);

  await press('Only missing 0', 'radio');

  expect(screen.getByText(/Nothing is missing/)).toBeOnTheScreen();
  expect(getButton('Share PDF')).toBeDisabled();
});

test('exports only the missing items', async () => {
  const services = await renderExportSheet(ITEMS);

  await press('Only missing 1', 'radio');
  await press('Share PDF');

  expect(getPrintedHtml(services).match(/Kettle|Lighter/g)).toEqual(['Lighter']);
});

test('the free PDF has no photos', async () => {
  const services = await renderExportSheet(ITEMS);

  await press('Share PDF');

  expect(getPrintedHtml(services)).not.toContain(PHOTO_BASE64);
});

test('a locked option takes effect after the purchase', async () => {
  const services = await renderExportSheet(ITEMS);

  await pressInOrder(/Include photos/, 'Start 7-day free trial', 'Share PDF');

  expect(getPrintedHtml(services)).toContain(PHOTO_BASE64);
});

test('keeps the choices when the paywall is closed', async () => {
  await renderExportSheet(ITEMS);
  await press('Only missing 1', 'radio');

  await press(/Spreadsheet/, 'radio');
  await press('Close');

  expect(screen.getByRole('radio', { name: 'Only missing 1' })).toBeChecked();
  expect(screen.getByRole('radio', { name: /PDF/ })).toBeChecked();
});

test("several lists go into one file with the vehicle's name", async () => {
  const services = await renderExportSheet(ITEMS, {
    billing: 'premium',
    lists: [buildList({ name: 'Alps', items: ['Skis'] })],
  });

  await press('Add more lists');
  await press('Alps', 'checkbox');
  await press('Share PDF');

  expect(getPrintedHtml(services).match(/Kettle|Skis/g)).toEqual(['Kettle', 'Skis']);
  expect(getSharedFile(services).fileName).toBe('Sunny_2027-05-12.pdf');
});

test('retries after a failure', async () => {
  const { sharing } = await renderExportSheet(ITEMS);
  sharing.printToPdf.mockRejectedValueOnce(new Error('Could not render the PDF'));

  await pressInOrder('Share PDF', 'Try again');

  expect(sharing.shareFile).toHaveBeenCalledTimes(1);
});

test('shows progress, and then an error, when printing never ends', async () => {
  const { sharing } = await renderExportSheet(ITEMS);
  sharing.printToPdf.mockReturnValueOnce(new Promise(() => {}));
  await press('Share PDF');
  expect(screen.getByText('Creating the file')).toBeOnTheScreen();

  await advanceTime(PRINT_TIMEOUT_MS);

  expect(screen.getByText('The file could not be created.')).toBeOnTheScreen();
});

test('shares nothing after the sheet was closed', async () => {
  const { sharing } = await renderExportSheet(ITEMS);
  const printJob = createDeferred();
  sharing.printToPdf.mockReturnValueOnce(printJob.promise);
  await pressInOrder('Share PDF', 'Close');

  await emitEvent(printJob.resolve);

  expect(sharing.shareFile).not.toHaveBeenCalled();
});
