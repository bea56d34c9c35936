import { fireEvent, screen } from '@testing-library/react-native';

import {
  emitEvent,
  fillField,
  getButton,
  getStatusLabels,
  press,
  pressInOrder,
  renderApp,
  renderListDetail,
  renderTab,
} from '../support/renderApp';
import { buildList, readStoredData } from '../support/seedData';

function runSwipeAction(cardName, actionName) {
  const card = getButton(cardName);
  return emitEvent(() => fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } }));
}

test('shows "0 items" for a new empty list', async () => {
  await renderTab('Lists');

  await press('New list');
  await fillField('Name', 'Norway');
  await pressInOrder('Create list', 'Back');

  expect(getButton(/Norway/)).toHaveTextContent(/Packing · changed today.*0 items/);
});

test('duplicates a list with every item open', async () => {
  await renderTab('Lists', {
    lists: [buildList({ items: [{ name: 'Kettle', status: 'packed' }] })],
  });

  await runSwipeAction(/Trip/, 'duplicate');
  await press(/Trip \(copy\)/);

  expect(getStatusLabels()).toEqual(['Kettle: Open']);
});

test('keeps the photo of the original when its copy is deleted', async () => {
  const services = await renderTab('Lists', {
    lists: [buildList({ items: [{ name: 'Kettle', photoFileName: 'kettle.jpg' }] })],
  });
  await runSwipeAction(/Trip/, 'duplicate');

  await runSwipeAction(/Trip \(copy\)/, 'delete');
  await press('Delete list');

  expect((await readStoredData(services)).lists).toHaveLength(1);
  expect(await services.photos.listFileNames()).toEqual(['kettle.jpg']);
});

test('keeps a list whose deletion is cancelled', async () => {
  await renderTab('Lists', { lists: [buildList()] });

  await runSwipeAction(/Trip/, 'delete');
  await press('Cancel');

  expect(getButton(/Trip/)).toBeOnTheScreen();
});

test('returns to the lists after the open list is deleted', async () => {
  await renderListDetail(['Kettle']);

  await pressInOrder('List menu', 'Delete list', 'Delete list');

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});

test('renames a list', async () => {
  await renderListDetail([]);

  await pressInOrder('List menu', 'Rename');
  await fillField('Name', 'Brittany');
  await press('Save');

  expect(screen.getByRole('heading', { name: 'Brittany' })).toBeOnTheScreen();
});

test('moves an archived list to its own view', async () => {
  await renderListDetail([]);

  await pressInOrder('List menu', 'Archive');

  expect(screen.queryByText('Trip')).toBeNull();
  expect(getButton(/Archived/)).toHaveTextContent(/1 list/);
});

test('unarchives a list', async () => {
  await renderTab('Lists', { lists: [buildList({ archived: true })] });

  await pressInOrder(/Archived/, 'Unarchive', 'Back');

  expect(getButton(/Trip/)).toBeOnTheScreen();
});

describe('the missing items of all lists', () => {
  const lists = [
    buildList({ name: 'Alps', items: [{ name: 'Gloves', status: 'missing' }, 'Skis'] }),
    buildList({ name: 'Coast', items: [{ name: 'Sun cream', status: 'missing' }] }),
  ];

  test('keep a ticked item on screen', async () => {
    await renderApp({ lists });
    await press('Missing: 2');

    await press('Gloves', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Gloves' })).toBeChecked();
  });

  test('drop a ticked item when the filter is chosen again', async () => {
    await renderApp({ lists });
    await press('Missing: 2');
    await press('Gloves', 'checkbox');

    await press('Missing items', 'radio');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Sun cream/);
  });

  test('are shared as text on the free tier', async () => {
    const { sharing } = await renderApp({ lists });

    await pressInOrder('Missing: 2', 'Share as text');

    const [text] = sharing.shareText.mock.lastCall;
    expect(text.match(/Gloves|Skis|Sun cream/g)).toEqual(['Sun cream', 'Gloves']);
  });
});
