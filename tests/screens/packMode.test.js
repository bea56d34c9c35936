import { screen } from '@testing-library/react-native';

import { failWrites } from '../support/createTestServices';
import { getStatusLabels, press, pressInOrder, renderApp } from '../support/renderApp';
import { buildList, readStoredData } from '../support/seedData';

async function renderPackMode(items) {
  const services = await renderApp({ lists: [buildList({ items })] });
  await press('Pack mode');
  return services;
}

async function readStatuses(services) {
  return (await readStoredData(services)).itemsByListId.trip.map((item) => item.status);
}

test('queues the open and missing items only', async () => {
  await renderPackMode([
    'Kettle',
    { name: 'Mugs', status: 'packed' },
    { name: 'Gas', status: 'missing' },
  ]);

  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});

test('saves each answer at once', async () => {
  const services = await renderPackMode(['Kettle', 'Mugs']);

  await press('Packed');

  expect(await readStatuses(services)).toEqual(['packed', 'open']);
});

test('Skip moves on and changes nothing', async () => {
  const services = await renderPackMode(['Kettle', 'Mugs']);

  await press('Skip');

  expect(screen.getByRole('heading', { name: 'Mugs' })).toBeOnTheScreen();
  expect(await readStatuses(services)).toEqual(['open', 'open']);
});

test('Undo steps back to the earlier status', async () => {
  const services = await renderPackMode([{ name: 'Kettle', status: 'missing' }, 'Mugs']);

  await pressInOrder('Packed', 'Undo');

  expect(screen.getByRole('heading', { name: 'Kettle' })).toBeOnTheScreen();
  expect(await readStatuses(services)).toEqual(['missing', 'open']);
});

test('shows the same card again when its answer cannot be saved', async () => {
  failWrites(await renderPackMode(['Kettle', 'Mugs']));

  await pressInOrder('Packed', 'Close');

  expect(screen.getByRole('heading', { name: 'Kettle' })).toBeOnTheScreen();
});

test('keeps the screen awake until it closes', async () => {
  const { device } = await renderPackMode(['Kettle']);
  expect(device.isScreenKeptAwake).toBe(true);

  await press('Close');

  expect(device.isScreenKeptAwake).toBe(false);
});

test('the summary links to the missing items', async () => {
  await renderPackMode(['Kettle', 'Mugs']);

  await pressInOrder('Packed', 'Missing', 'Show missing items');

  expect(getStatusLabels()).toEqual(['Mugs: Missing']);
});

test('celebrates a fully packed list', async () => {
  const { device } = await renderPackMode(['Kettle']);

  await press('Packed');

  expect(screen.getByText('Ready to roll')).toBeOnTheScreen();
  expect(device.playSuccessHaptic).toHaveBeenCalledTimes(1);
});

test('stays on the current card when Undo cannot be saved', async () => {
  const services = await renderPackMode(['Kettle', 'Mugs']);
  await press('Packed');
  failWrites(services);

  await pressInOrder('Undo', 'Close');

  expect(screen.getByRole('heading', { name: 'Mugs' })).toBeOnTheScreen();
});
