import { screen } from '@testing-library/react-native';

import { pressInOrder, renderTab } from '../support/renderApp';
import { buildDocument, buildList } from '../support/seedData';

test('check 12: deleting all data returns to onboarding and empties the widgets', async () => {
  const services = await renderTab('Settings', {
    lists: [buildList({ items: ['Kettle'] })],
    documents: [buildDocument()],
  });
  expect(services.widgets.snapshots.at(-1).openCount).toBe(1);

  await pressInOrder('Delete all data', 'Delete all data');

  expect(screen.getByText('Welcome to Roadstow')).toBeOnTheScreen();
  expect(services.widgets.snapshots.at(-1)).toMatchObject({
    openCount: 0,
    missingCount: 0,
    nextDeadlines: [],
  });
});
