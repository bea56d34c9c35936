import { screen } from '@testing-library/react-native';

import {
  emitEvent,
  fillField,
  getButton,
  getStatusLabels,
  press,
  pressInOrder,
  renderListDetail,
  restartApp,
} from '../support/renderApp';

const MIXED_ITEMS = [
  { name: 'Kettle', categoryName: 'Kitchen' },
  { name: 'Map' },
  { name: 'Chairs', categoryName: 'Outdoor' },
];

test('cycles a status from open through packed and missing back to open', async () => {
  await renderListDetail(['Kettle']);

  await pressInOrder('Kettle: Open', 'Kettle: Packed', 'Kettle: Missing');

  expect(getStatusLabels()).toEqual(['Kettle: Open']);
});

test('announces a status change with a light haptic', async () => {
  const { device } = await renderListDetail(['Kettle', 'Mugs']);

  await press('Kettle: Open');

  expect(device.announceText).toHaveBeenCalledWith('Kettle: Packed');
  expect(device.playTapHaptic).toHaveBeenCalledTimes(1);
});

test('keeps a status after a restart', async () => {
  const services = await renderListDetail(['Kettle', 'Mugs']);
  await press('Kettle: Open');

  await restartApp(services);
  await press(/Trip/);

  expect(getStatusLabels()).toEqual(['Kettle: Packed', 'Mugs: Open']);
});

test('shows each item once, the uncategorized ones last', async () => {
  await renderListDetail(MIXED_ITEMS);

  expect(getStatusLabels()).toEqual(['Kettle: Open', 'Chairs: Open', 'Map: Open']);
});

test('collapses a category', async () => {
  await renderListDetail(MIXED_ITEMS);

  await press('Kitchen, 0 of 1 packed');

  expect(getStatusLabels()).toEqual(['Chairs: Open', 'Map: Open']);
});

test('counts the packed items of a category', async () => {
  await renderListDetail(MIXED_ITEMS);

  await press('Map: Open');

  expect(getButton('Uncategorised, 1 of 1 packed')).toBeOnTheScreen();
});

test('keeps a tapped row under a filter, so a second tap reaches "missing"', async () => {
  await renderListDetail(['Kettle', { name: 'Mugs', status: 'packed' }]);
  await press('Open 1', 'radio');

  await pressInOrder('Kettle: Open', 'Kettle: Packed');

  expect(getStatusLabels()).toEqual(['Kettle: Missing']);
});

test('drops a tapped row when the filter is chosen again', async () => {
  await renderListDetail(['Kettle', 'Mugs']);
  await press('Open 2', 'radio');
  await press('Kettle: Open');

  await press('Open 1', 'radio');

  expect(getStatusLabels()).toEqual(['Mugs: Open']);
});

test('searches by category name', async () => {
  await renderListDetail(MIXED_ITEMS);

  await press('Search');
  await fillField('Search this list', 'outdoor');

  expect(getStatusLabels()).toEqual(['Chairs: Open']);
});

test('sorts from A to Z', async () => {
  await renderListDetail(['Tent', 'Box 10', 'Box 2']);

  await pressInOrder('List menu', 'Sort A to Z');

  expect(getStatusLabels()).toEqual(['Box 2: Open', 'Box 10: Open', 'Tent: Open']);
});

test.each([
  ['Reset all to open', 'Open'],
  ['Mark all as packed', 'Packed'],
])('"%s" changes every item after a confirmation', async (actionName, expectedStatus) => {
  await renderListDetail([
    { name: 'Kettle', status: 'packed' },
    { name: 'Mugs', status: 'missing' },
  ]);

  await pressInOrder('List menu', actionName, actionName);

  expect(getStatusLabels()).toEqual([`Kettle: ${expectedStatus}`, `Mugs: ${expectedStatus}`]);
});

test('the Android back button closes only the topmost sheet', async () => {
  const { device } = await renderListDetail(['Kettle']);
  await pressInOrder('List menu', 'Export', /Include photos/);

  await emitEvent(device.events.backButton.emitToNewest);

  expect(screen.getByRole('heading')).toHaveTextContent('Export Trip');
});
