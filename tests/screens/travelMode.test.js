import { screen } from '@testing-library/react-native';

import {
  fillField,
  getButton,
  getStatusLabels,
  getTexts,
  press,
  renderApp,
} from '../support/renderApp';
import { buildList } from '../support/seedData';

const LISTS = [
  buildList({ name: 'Old', items: ['Tent'], archived: true }),
  buildList({
    name: 'On board',
    type: 'inventory',
    items: [{ name: 'Spare fuses', categoryName: 'tools', storageLocation: 'Glove box' }],
  }),
  buildList({ items: [{ name: 'Pump', categoryName: 'Tools' }] }),
];

async function renderTravelMode(seed) {
  await renderApp(seed);
  await press('Travel mode');
}

test('shows the items of every active list', async () => {
  await renderTravelMode({ lists: LISTS });

  expect(getStatusLabels()).toEqual(['Pump: Open', 'Spare fuses: Open']);
});

test('merges categories of the same name', async () => {
  await renderTravelMode({ lists: LISTS });

  expect(getTexts(/^tools$/i)).toEqual(['Tools']);
});

test('finds an item by its storage location', async () => {
  await renderTravelMode({ lists: LISTS });

  await fillField('Where is…?', 'box glove');

  expect(getStatusLabels()).toEqual(['Spare fuses: Open']);
});

test('says so when nothing matches', async () => {
  await renderTravelMode({ lists: LISTS });

  await fillField('Where is…?', 'piano');

  expect(screen.getByText(/Nothing matches “piano”/)).toBeOnTheScreen();
});

test('cycles a status', async () => {
  await renderTravelMode({ lists: LISTS });

  await press('Pump: Open');

  expect(getButton('Pump: Packed')).toBeOnTheScreen();
});

test('shows the plate and the known dimensions', async () => {
  await renderTravelMode({ vehicle: { plate: 'RS 2027', heightCm: 290 } });

  expect(getTexts(/^(Height|Width|2\.90\sm|RS 2027)$/)).toEqual([
    'Height',
    '2.90\u00a0m',
    'RS 2027',
  ]);
});
