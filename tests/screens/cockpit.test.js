import { screen } from '@testing-library/react-native';

import { getDateFromToday, getReminderTime } from '../support/clock';
import {
  advanceTime,
  emitEvent,
  getButton,
  getTexts,
  press,
  pressInOrder,
  renderApp,
} from '../support/renderApp';
import { buildDocument, buildList, buildNextService } from '../support/seedData';

const PACKED_ITEM = { name: 'Kettle', status: 'packed' };

test('leaves archived lists out of the counters', async () => {
  await renderApp({
    lists: [
      buildList({ items: ['Kettle'] }),
      buildList({ name: 'Old', items: ['Mugs'], archived: true }),
    ],
  });

  expect(getButton('Open: 1')).toBeOnTheScreen();
});

test('the open counter shows only the lists with open items', async () => {
  await renderApp({
    lists: [buildList({ items: ['Mugs'] }), buildList({ name: 'Finished', items: [PACKED_ITEM] })],
  });

  await press('Open: 1');

  expect(screen.getByText('Trip')).toBeOnTheScreen();
  expect(screen.queryByText('Finished')).toBeNull();
});

test('the deadline counter and its view agree on 30 days, whatever the lead', async () => {
  await renderApp({
    documents: [
      buildDocument({ title: 'Near', expiresInDays: 30 }),
      buildDocument({ title: 'Far', expiresInDays: 31, reminderLeadDays: [60] }),
    ],
  });

  await press('Deadlines: 1');

  expect(screen.getByText('Near')).toBeOnTheScreen();
  expect(screen.queryByText('Far')).toBeNull();
});

test('lists the next three deadlines, the service among them', async () => {
  await renderApp({
    documents: [10, 30, 40].map((expiresInDays) =>
      buildDocument({ title: `Paper ${expiresInDays}`, expiresInDays }),
    ),
    nextService: buildNextService({ dueDate: getDateFromToday(20) }),
  });

  expect(getTexts(/^Paper|^Next service/)).toEqual(['Paper 10', 'Next service', 'Paper 30']);
});

test('shows a document as expired once midnight passes', async () => {
  await renderApp({ documents: [buildDocument({ expiresInDays: 0 })] });
  expect(screen.getByText('Today')).toBeOnTheScreen();

  await advanceTime(14 * 60 * 60 * 1000);

  expect(screen.getByText('1 day ago')).toBeOnTheScreen();
});

test('updates the deadlines on return to the foreground', async () => {
  const { device } = await renderApp({ documents: [buildDocument({ expiresInDays: 0 })] });

  jest.setSystemTime(getReminderTime(3));
  await emitEvent(device.events.foreground.emit);

  expect(screen.getByText('3 days ago')).toBeOnTheScreen();
});

test('asks which list to pack when several qualify', async () => {
  await renderApp({
    lists: [
      buildList({ name: 'Alps', items: ['Skis'] }),
      buildList({ name: 'Coast', items: ['Towel'] }),
    ],
  });

  await pressInOrder('Pack mode', /Alps/);

  expect(screen.getByRole('heading', { name: 'Skis' })).toBeOnTheScreen();
});

test('offers to reset a list when everything is packed', async () => {
  await renderApp({ lists: [buildList({ items: [PACKED_ITEM] })] });

  await pressInOrder('Pack mode', /Trip/, 'Reset all to open');

  expect(screen.getByRole('heading', { name: 'Kettle' })).toBeOnTheScreen();
});

test.each([
  [89, 0],
  [90, 1],
])('%d days after the last backup, mentions it %d times', async (dayCount, expectedCount) => {
  await renderApp({
    documents: [buildDocument()],
    settings: { lastBackupAt: getReminderTime(-dayCount).toISOString() },
  });

  expect(screen.queryAllByText('Time for a backup')).toHaveLength(expectedCount);
});
