import { screen } from '@testing-library/react-native';

import {
  fillField,
  getButton,
  getStatusLabels,
  press,
  pressInOrder,
  renderListDetail,
  typeAndSubmit,
} from '../support/renderApp';
import { readStoredData } from '../support/seedData';

async function renderCategories() {
  const services = await renderListDetail([
    { name: 'Kettle', categoryName: 'Kitchen' },
    { name: 'Chairs', categoryName: 'Outdoor' },
  ]);
  await pressInOrder('List menu', 'Edit categories');
  return services;
}

test('saves a new name and icon', async () => {
  const services = await renderCategories();

  await press(/^Kitchen/);
  await fillField('Name', 'Galley');
  await press('Boat', 'radio');
  await press('Save');

  expect((await readStoredData(services)).categoriesByListId.trip[0]).toMatchObject({
    name: 'Galley',
    icon: 'boat',
  });
});

test('refuses a name that another category has', async () => {
  await renderCategories();

  await press('New category');
  await typeAndSubmit('Name', 'kitchen');

  expect(screen.getByRole('alert')).toHaveTextContent(/already has a category/);
});

test('reorders the categories of the list', async () => {
  await renderCategories();

  await pressInOrder('Move Outdoor up', 'Back');

  expect(getStatusLabels()).toEqual(['Chairs: Open', 'Kettle: Open']);
});

test('moves the items of a deleted category to "Uncategorised"', async () => {
  await renderCategories();

  await pressInOrder(/^Kitchen/, 'Delete category', 'Delete category', 'Back');

  expect(getButton('Uncategorised, 0 of 1 packed')).toBeOnTheScreen();
});
