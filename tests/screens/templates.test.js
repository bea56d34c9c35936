import { screen } from '@testing-library/react-native';

import { fillField, press, pressInOrder, renderListDetail, renderTab } from '../support/renderApp';
import { readStoredData } from '../support/seedData';

test('a template suggests its name and type', async () => {
  await renderTab('Lists');
  await press('New list');

  await press(/Always on board/, 'checkbox');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Always on board');
  expect(screen.getByRole('radio', { name: 'Inventory' })).toBeChecked();
});

test('a template keeps a name that the user typed', async () => {
  await renderTab('Lists');
  await press('New list');
  await fillField('Name', 'Norway');

  await press(/Summer holiday/, 'checkbox');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Norway');
});

test('combines templates without duplicates', async () => {
  const services = await renderTab('Lists');
  await press('New list');

  await press(/Summer holiday/, 'checkbox');
  await press(/Winter camping/, 'checkbox');
  await press(/Create list with/);

  const names = Object.values((await readStoredData(services)).itemsByListId)[0].map(
    (item) => item.name,
  );
  expect(names).toEqual(expect.arrayContaining(['Swimwear', 'Snow chains']));
  expect(new Set(names).size).toBe(names.length);
});

test('previews the chosen templates', async () => {
  await renderTab('Lists');
  await press('New list');
  await press(/Winter camping/, 'checkbox');

  await press('Preview');

  expect(screen.getByText(/Snow chains/)).toBeOnTheScreen();
});

test('adds to an existing list only what it lacks', async () => {
  const services = await renderListDetail(['snow chains']);
  await pressInOrder('List menu', 'Add from a template');

  await press(/Winter camping/, 'checkbox');
  await press(/^Add \d+ items/);

  const items = (await readStoredData(services)).itemsByListId.trip;
  expect(items.length).toBeGreaterThan(50);
  expect(items.filter((item) => /^snow chains$/i.test(item.name))).toHaveLength(1);
});
