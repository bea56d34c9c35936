import { screen } from '@testing-library/react-native';
import { read, utils } from 'xlsx';

import { getSharedFile } from '../support/createTestServices';
import { press, pressInOrder, renderListDetail, renderTab } from '../support/renderApp';
import { buildList, readStoredData } from '../support/seedData';

test('check 2: a free user with two lists gets the paywall and no third list', async () => {
  const services = await renderTab('Lists', {
    lists: [buildList({ name: 'Alps' }), buildList({ name: 'Coast' })],
  });

  await press('New list');

  expect(screen.getByRole('heading', { name: 'Roadstow Premium' })).toBeOnTheScreen();
  expect((await readStoredData(services)).lists).toHaveLength(2);
});

test('check 8: a free user finds the spreadsheet locked and shares a plain PDF', async () => {
  const services = await renderListDetail(['Kettle']);
  await pressInOrder('List menu', 'Export');
  expect(screen.getByRole('radio', { name: /Spreadsheet/ })).toHaveTextContent(/Premium/);

  await press('Share PDF');

  expect(services.sharing.printToPdf).toHaveBeenCalledWith(expect.stringContaining('Kettle'));
  expect(getSharedFile(services).fileName).toBe('Trip_2027-05-12.pdf');
});

test('check 9: a premium user shares a spreadsheet with the five columns', async () => {
  const item = { name: 'Plates', categoryName: 'Kitchen', quantity: 4, note: 'Melamine' };
  const services = await renderListDetail([item], { billing: 'premium' });
  await pressInOrder('List menu', 'Export');

  await press(/Spreadsheet/, 'radio');
  await press('Share spreadsheet');

  const sheet = read(getSharedFile(services).bytes).Sheets.Trip;
  expect(utils.sheet_to_json(sheet, { header: 1 })).toEqual([
    ['Category', 'Name', 'Quantity', 'Status', 'Note'],
    ['Kitchen', 'Plates', 4, 'Open', 'Melamine'],
  ]);
});
