import { screen } from '@testing-library/react-native';

import { getDateFromToday, getReminderTime } from '../support/clock';
import { getScheduledDates } from '../support/createTestServices';
import {
  emitEvent,
  getButton,
  openTab,
  pickDate,
  pickOption,
  press,
  renderApp,
  renderTab,
  restartApp,
} from '../support/renderApp';
import { buildDocument } from '../support/seedData';

test('check 5: a premium user adds an insurance due in 20 days and gets two reminders', async () => {
  const services = await renderTab('Documents', { billing: 'premium' });

  await press('New document');
  await pickOption('Type', 'insurance');
  await pickDate(services, 'Expires', getDateFromToday(20));
  await press('30 days', 'checkbox');
  await press('14 days', 'checkbox');
  await press('Save');

  expect(getScheduledDates(services)).toEqual([getReminderTime(6), getReminderTime(20)]);
  expect(getButton(/Until/)).toHaveTextContent(/Insurance.*Due soon/);
});

test('check 6: moving the expiry to 90 days ahead replaces the reminders and makes it valid', async () => {
  const services = await renderTab('Documents', {
    billing: 'premium',
    documents: [buildDocument({ expiresInDays: 20 })],
  });

  await press(/Until/);
  await pickDate(services, 'Expires', getDateFromToday(90));
  await press('Save');

  expect(getScheduledDates(services)).toEqual([getReminderTime(76), getReminderTime(90)]);
  expect(screen.getByText('Valid')).toBeOnTheScreen();
});

test('check 7: a document that expired yesterday is expired and in the Travel mode banner', async () => {
  await renderTab('Documents', {
    documents: [buildDocument({ title: 'Gas check', expiresInDays: -1 })],
  });
  expect(screen.getByText('Expired')).toBeOnTheScreen();

  await openTab('Cockpit');
  await press('Travel mode');

  expect(screen.getByText('Gas check has expired')).toBeOnTheScreen();
});

test('check 10: offline with a cached entitlement, every tab works and reminders stay', async () => {
  const services = await renderApp({
    billing: 'premium',
    documents: [buildDocument({ expiresInDays: 20 })],
  });
  await emitEvent(() => services.billing.setMode('offline'));

  await restartApp(services);

  for (const name of ['Lists', 'Documents', 'Service', 'Settings']) {
    await openTab(name);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
  expect(screen.getByText('Roadstow Premium')).toBeOnTheScreen();
  expect(getScheduledDates(services)).toEqual([getReminderTime(6), getReminderTime(20)]);
});
