import { screen } from '@testing-library/react-native';

import {
  fillField,
  press,
  pressInOrder,
  renderApp,
  renderListDetail,
  renderTab,
  typeAndSubmit,
} from '../support/renderApp';
import { buildList } from '../support/seedData';

const VEHICLE = { maxWeightKg: 3500, readyWeightKg: 3480 };
const HEAVY_LIST = buildList({
  items: [
    { name: 'Chairs', quantity: 2, weightGrams: 6000, status: 'packed' },
    { name: 'Barbecue', weightGrams: 10_000 },
  ],
});

test('the Cockpit warns of 2 kg too much, counting open items as loaded', async () => {
  await renderApp({ vehicle: VEHICLE, lists: [HEAVY_LIST] });

  expect(screen.getByText('About 2 kg over')).toBeOnTheScreen();
});

test('the Pack summary warns too', async () => {
  await renderApp({ vehicle: VEHICLE, lists: [HEAVY_LIST] });

  await pressInOrder('Pack mode', 'Packed');

  expect(screen.getByText('About 2 kg over')).toBeOnTheScreen();
});

test("list detail shows the list's weight", async () => {
  await renderListDetail(HEAVY_LIST.drafts);

  expect(screen.getByText('1 of 2 packed · 22 kg')).toBeOnTheScreen();
});

test('the Cockpit does not mention the payload without vehicle weights', async () => {
  await renderApp({ lists: [HEAVY_LIST] });

  expect(screen.queryByText(/Payload/)).toBeNull();
});

test('takes the vehicle weights as people type them', async () => {
  await renderTab('Settings');
  await pressInOrder('Payload', 'Enter the weights');

  await fillField('Maximum permitted weight', '3.500');
  await fillField('Weight ready to drive', '2,920');
  await press('Save');

  expect(screen.getByText('About 580 kg left')).toBeOnTheScreen();
});

test('adds passengers, water, gas and extras', async () => {
  await renderApp({ vehicle: { maxWeightKg: 3500, readyWeightKg: 3000 } });
  await pressInOrder(/Payload/, 'Passengers and supplies', 'Add an extra');

  await fillField('Passengers', '70');
  await fillField('Water', '100');
  await fillField('Gas', '22');
  await fillField('Name', 'Awning');
  await fillField('Weight', '28');
  await press('Save');

  expect(screen.getByText('About 280 kg left')).toBeOnTheScreen();
});

test('counts every active inventory list and only the chosen packing list', async () => {
  const buildWeighedList = (name, kilograms, fields) =>
    buildList({ name, items: [{ name: 'Box', weightGrams: kilograms * 1000 }], ...fields });
  await renderApp({
    vehicle: VEHICLE,
    lists: [
      buildWeighedList('Cab', 1, { type: 'inventory' }),
      buildWeighedList('Sold', 2, { type: 'inventory', archived: true }),
      buildWeighedList('Alps', 4),
      buildWeighedList('Coast', 8),
    ],
  });

  await pressInOrder(/Payload/, /Packing list on board/);
  await press('Coast', 'radio');

  expect(screen.getByText('About 11 kg left')).toBeOnTheScreen();
});

test('fills in missing weights one after another', async () => {
  await renderApp({
    vehicle: VEHICLE,
    lists: [buildList({ items: ['Anvil', 'Feather', 'Piano'] })],
  });
  await pressInOrder(/3 unweighed/, /3 items have no weight/);

  await typeAndSubmit('Weight each', '5');
  await press('Skip');
  await typeAndSubmit('Weight each', '7');
  await press('Done');

  expect(screen.getByText('About 8 kg left')).toBeOnTheScreen();
  expect(screen.getByText('1 item has no weight')).toBeOnTheScreen();
});
