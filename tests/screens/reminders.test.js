import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getScheduledDates } from '../support/createTestServices';
import {
  emitEvent,
  getTexts,
  launchApp,
  openTab,
  press,
  pressInOrder,
  renderApp,
  renderTab,
  restartApp,
} from '../support/renderApp';
import { buildDocument, createSeededServices, readStoredData } from '../support/seedData';

const PREMIUM_SEED = { billing: 'premium', documents: [buildDocument({ expiresInDays: 20 })] };

async function renderWithoutPermission(seed) {
  const services = await createSeededServices(seed);
  services.notifications.permission = { granted: false, canAskAgain: false };
  await launchApp(services);
  await openTab('Documents');
  return services;
}

test('the card names the next reminder', async () => {
  await renderTab('Documents', PREMIUM_SEED);

  expect(screen.getByText('Next reminder 18 May')).toBeOnTheScreen();
});

test('the editor says when it will remind', async () => {
  await renderTab('Documents', PREMIUM_SEED);

  await press(/Until/);

  expect(screen.getByText('At 09:00 on 18 May, 1 Jun')).toBeOnTheScreen();
});

test('a new document starts with the default leads from Settings', async () => {
  await renderTab('Settings');
  await press(/Default reminder/);
  await press('60 days', 'checkbox');
  await press('Done');

  await openTab('Documents');
  await press('New document');

  expect(screen.getByRole('checkbox', { name: '60 days' })).toBeChecked();
});

test('the free tier shows the upsell instead of the permission banner', async () => {
  await renderWithoutPermission({ documents: PREMIUM_SEED.documents });

  expect(getTexts(/Get reminded in time|Notifications are off/)).toEqual(['Get reminded in time']);
});

test('starting the trial from the upsell schedules the reminders', async () => {
  const services = await renderTab('Documents', { documents: PREMIUM_SEED.documents });
  expect(getScheduledDates(services)).toHaveLength(0);

  await pressInOrder(/Get reminded in time/, 'Start 7-day free trial');

  expect(getScheduledDates(services)).toHaveLength(2);
});

test('the permission banner leads to the system settings', async () => {
  const { device } = await renderWithoutPermission(PREMIUM_SEED);

  await press('Allow notifications');

  expect(device.openSettings).toHaveBeenCalledTimes(1);
});

test('schedules on return from the settings with the permission granted', async () => {
  const services = await renderWithoutPermission(PREMIUM_SEED);

  services.notifications.permission = { granted: true };
  await emitEvent(services.device.events.foreground.emit);

  expect(getScheduledDates(services)).toHaveLength(2);
});

test('only Android gets the hint about paused apps', async () => {
  await renderTab('Documents', { ...PREMIUM_SEED, settings: { hasSeenAppPauseHint: false } });

  expect(getTexts(/Pause app activity/)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('saves the document and tells the user when scheduling fails', async () => {
  const services = await renderTab('Documents', PREMIUM_SEED);
  jest
    .spyOn(services.notifications, 'scheduleReminder')
    .mockRejectedValue(new Error('Alarm limit reached'));

  await pressInOrder('Renew: Insurance', /\+1 year/, 'Save');

  expect(screen.getByText(/the reminders could not be set/)).toBeOnTheScreen();
  expect((await readStoredData(services)).documents[0].expiryDate).toBe('2028-06-01');
});

test('the Cockpit reports a lapse until it is dismissed', async () => {
  const services = await renderApp(PREMIUM_SEED);
  await emitEvent(() => services.billing.setMode('lapsed'));
  await restartApp(services);
  expect(screen.getByText('Premium has ended')).toBeOnTheScreen();

  await press('Close');
  await restartApp(services);

  expect(screen.queryByText('Premium has ended')).toBeNull();
});
